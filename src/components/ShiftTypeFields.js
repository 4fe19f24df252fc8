// The fields of a shift type, which First launch and Settings share. Where several types are on
// one screen, `typeName` tells a screen reader which one a field belongs to.
import { useLocale } from '../contexts/LocaleContext';
import { STANDARD_HOURS } from '../domain/validation/limits';
import { HoursField, RateField, WholeNumberField } from './NumberFields';
import { SideBySide } from './SideBySide';
import { TextField } from './TextField';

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
      <RateField
        {...labelled(t('fields.baseRate'), typeName)}
        placeholder={ratePlaceholder}
        {...field('baseRate')}
      />
      <HoursField
        limits={STANDARD_HOURS}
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

export function OwnOvertimeRateField({ field, typeName, generalRate }) {
  const { t } = useLocale();

  return (
    <RateField
      {...labelled(t('fields.overtimeRate'), typeName)}
      hint={t('shiftType.overtimeRateHint')}
      placeholder={generalRate}
      {...field('overtimeRate')}
    />
  );
}
