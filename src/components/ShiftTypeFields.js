// The fields of a shift type, which First launch and Settings share. Where several types are on
// one screen, `typeName` tells a screen reader which one a field belongs to.
import { useLocale } from '../contexts/LocaleContext';
import { SideBySide } from './SideBySide';
import { DecimalField, TextField, WholeNumberField } from './TextField';

function labelled(label, typeName) {
  return { label, accessibilityLabel: typeName ? `${typeName}: ${label}` : label };
}

export function TypeNameField({ field }) {
  const { t } = useLocale();
  return <TextField label={t('fields.typeName')} {...field('name')} />;
}

export function RateAndHoursFields({ field, typeName, ratePlaceholder }) {
  const { t } = useLocale();

  return (
    <SideBySide>
      <DecimalField
        {...labelled(t('fields.baseRate'), typeName)}
        placeholder={ratePlaceholder ?? t('fields.perHour')}
        {...field('baseRate')}
      />
      <DecimalField
        {...labelled(t('fields.standardHours'), typeName)}
        {...field('standardHours')}
      />
    </SideBySide>
  );
}

export function UsualRestField({ field, typeName }) {
  const { t } = useLocale();
  return (
    <WholeNumberField
      {...labelled(t('fields.defaultRest'), typeName)}
      placeholder="0"
      {...field('defaultRestMinutes')}
    />
  );
}
