import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/ChipChoice';
import { FormPage } from '../../components/FormPage';
import { MultipliersCard, OvertimeAndCurrencyFields } from '../../components/RateFields';
import { RateAndHoursFields } from '../../components/ShiftTypeFields';
import { UsageStatisticsRow } from '../../components/UsageStatisticsRow';
import { useLocale } from '../../contexts/LocaleContext';
import { useStore } from '../../contexts/SavedDataContext';
import { findDayForm } from '../../domain/forms/setupForm';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { OtherTypesCard } from './OtherTypesCard';
import { useSetupForm } from './useSetupForm';
import { Welcome } from './Welcome';

export function SetupScreen() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const store = useStore();
  const choices = useSettingChoices();
  const form = useSetupForm();
  const dayForm = findDayForm(form.typed.typeForms);

  return (
    <SafeAreaView edges={['top']} style={[styles.screen, { backgroundColor: colors.background }]}>
      <FormPage form={form} onSave={store.finishSetup}>
        <Welcome />
        <Card title={t('setup.dayPay', { type: dayForm.name })} subtitle={t('setup.dayPayHint')}>
          <RateAndHoursFields
            typeName={dayForm.name}
            field={(name) => form.typeField(dayForm, name)}
          />
          <OvertimeAndCurrencyFields field={form.field} />
        </Card>
        <OtherTypesCard form={form} dayForm={dayForm} />
        <MultipliersCard field={form.field} />
        <Card title={t('settings.hoursAndPeriods')}>
          <ChipChoice {...choices.intervalMinutes} {...form.field('intervalMinutes')} />
          <ChipChoice {...choices.homePeriod} {...form.field('homePeriod')} />
        </Card>
        <Card holdsRows title={t('settings.yourData')} subtitle={t('settings.storageText')}>
          <UsageStatisticsRow {...form.field('analyticsEnabled')} />
        </Card>
      </FormPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
