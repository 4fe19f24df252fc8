import { Card } from '../../components/Card';
import { FormPage } from '../../components/FormPage';
import { MultipliersCard, OvertimeAndCurrencyFields } from '../../components/RateFields';
import { useLocale } from '../../contexts/LocaleContext';
import { fillRatesForm, validateRatesForm } from '../../domain/forms/ratesForm';
import { useSettingsForm } from '../../hooks/useSettingsForm';

export function RatesScreen() {
  const { t } = useLocale();
  const { form, save } = useSettingsForm({
    fill: fillRatesForm,
    validate: validateRatesForm,
    savedText: t('rates.saved'),
  });

  return (
    <FormPage form={form} onSave={save}>
      <Card title={t('rates.overtimeAndCurrency')} subtitle={t('rates.newShiftsOnly')}>
        <OvertimeAndCurrencyFields field={form.field} />
      </Card>
      <MultipliersCard field={form.field} />
    </FormPage>
  );
}
