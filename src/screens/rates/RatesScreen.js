import { Card } from '../../components/Card';
import { FormPage } from '../../components/FormPage';
import { MultipliersCard, OvertimeAndCurrencyFields } from '../../components/RateFields';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { useToast } from '../../contexts/ToastContext';
import { fillRatesForm, validateRatesForm } from '../../domain/forms/ratesForm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

export function RatesScreen() {
  const { t, decimalMark } = useLocale();
  const { settings } = useSavedData();
  const store = useStore();
  const toast = useToast();

  const form = useForm({
    fill: () => fillRatesForm(settings, decimalMark),
    validate: (typed) => validateRatesForm(typed, decimalMark),
  });
  const leave = useLeaveGuard(form.isChanged);

  async function save(rates) {
    await store.updateSettings(rates);
    toast.success(t('rates.saved'));
    leave();
  }

  return (
    <FormPage form={form} onSave={save}>
      <Card title={t('rates.overtimeAndCurrency')} subtitle={t('rates.newShiftsOnly')}>
        <OvertimeAndCurrencyFields field={form.field} />
      </Card>
      <MultipliersCard field={form.field} />
    </FormPage>
  );
}
