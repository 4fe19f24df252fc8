import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/ChipChoice';
import { FormPage } from '../../components/FormPage';
import { HoursField, WholeNumberField } from '../../components/NumberFields';
import { QuietText } from '../../components/QuietText';
import { useLocale } from '../../contexts/LocaleContext';
import {
  fillPayslipOptionsForm,
  validatePayslipOptionsForm,
} from '../../domain/forms/payslipOptionsForm';
import { WEEKLY_HOURS } from '../../domain/validation/limits';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { useSettingsForm } from '../../hooks/useSettingsForm';

export function MatchPayslipScreen() {
  const { t } = useLocale();
  const { form, save } = useSettingsForm({
    fill: fillPayslipOptionsForm,
    validate: validatePayslipOptionsForm,
    savedText: t('matchPayslip.saved'),
  });
  const { homePeriod, intervalMinutes } = useSettingChoices(form.typed, {
    withPayslipChoices: true,
  });

  return (
    <FormPage form={form} onSave={save}>
      <QuietText variant="bodyMedium">{t('matchPayslip.intro')}</QuietText>
      <Card title={t('matchPayslip.weekly')} subtitle={t('matchPayslip.weeklyHint')}>
        <HoursField
          label={t('fields.weeklyLimit')}
          limits={WEEKLY_HOURS}
          placeholder={t('fields.noLimit')}
          {...form.field('weeklyHours')}
        />
        <QuietText>{t('matchPayslip.weeklyOnly')}</QuietText>
      </Card>
      <Card title={t('summaries.payPeriod')} subtitle={homePeriod.hint}>
        <ChipChoice
          hidesLabel
          perRow={3}
          label={homePeriod.label}
          options={homePeriod.options}
          {...form.field('homePeriod')}
        />
        {form.typed.homePeriod === 'payMonth' && (
          <WholeNumberField
            label={t('fields.payMonthStartDay')}
            hint={t('fields.payMonthStartDayHint')}
            {...form.field('payMonthStartDay')}
          />
        )}
      </Card>
      <Card title={intervalMinutes.label} subtitle={t('matchPayslip.byTheMinuteHint')}>
        <ChipChoice
          hidesLabel
          perRow={2}
          label={intervalMinutes.label}
          options={intervalMinutes.options}
          {...form.field('intervalMinutes')}
        />
      </Card>
    </FormPage>
  );
}
