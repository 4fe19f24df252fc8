// The fields of the rates form, which First launch and Settings share.
import { useLocale } from '../contexts/LocaleContext';
import { Card } from './Card';
import { DecimalField, RateField } from './NumberFields';
import { SideBySide } from './SideBySide';
import { TextField } from './TextField';

export function OvertimeAndCurrencyFields({ field }) {
  const { t } = useLocale();

  return (
    <SideBySide>
      <RateField label={t('fields.overtimeRate')} {...field('overtimeRate')} />
      <TextField
        label={t('fields.currencySymbol')}
        autoCapitalize="none"
        autoCorrect={false}
        {...field('currencySymbol')}
      />
    </SideBySide>
  );
}

export function MultipliersCard({ field }) {
  const { t } = useLocale();

  return (
    <Card title={t('rates.multipliers')} subtitle={t('rates.multipliersHint')}>
      <SideBySide>
        <DecimalField
          label={t('days.sunday')}
          accessibilityLabel={t('fields.sundayMultiplier')}
          placeholder="1"
          {...field('sundayMultiplier')}
        />
        <DecimalField
          label={t('days.holiday')}
          accessibilityLabel={t('fields.holidayMultiplier')}
          placeholder="1"
          {...field('holidayMultiplier')}
        />
      </SideBySide>
    </Card>
  );
}
