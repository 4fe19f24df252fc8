import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/ChipChoice';
import { FormPage } from '../../components/FormPage';
import { MultipliersCard, OvertimeAndCurrencyFields } from '../../components/RateFields';
import { RateAndHoursFields, UsualRestField } from '../../components/ShiftTypeFields';
import { UsageStatisticsRow } from '../../components/UsageStatisticsRow';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData, useStore } from '../../contexts/SavedDataContext';
import { findDayForm } from '../../domain/forms/setupForm';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { OtherTypesCard } from './OtherTypesCard';
import { RestoreOffer } from './RestoreOffer';
import { useRestore } from './useRestore';
import { useSetupForm } from './useSetupForm';
import { Welcome } from './Welcome';

export function SetupScreen({ onImportPending }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { shifts } = useSavedData();
  const store = useStore();
  const form = useSetupForm();
  const choices = useSettingChoices(form.typed);
  const { backup, picking, importFor } = useRestore(form.fillFromBackup);
  const dayForm = findDayForm(form.typed.typeForms);
  const dayField = (name) => form.typeField(dayForm, name);

  async function save(setup) {
    onImportPending(importFor(setup.shiftTypes));
    await store.finishSetup(setup);
  }

  return (
    <SafeAreaView edges={['top']} style={[styles.screen, { backgroundColor: colors.background }]}>
      <FormPage form={form} onSave={save}>
        <Welcome />
        {/* Restoring replaces the types, which any stored shifts still need. */}
        {shifts.length === 0 && <RestoreOffer backup={backup} picking={picking} />}
        <Card title={t('setup.dayPay', { type: dayForm.name })} subtitle={t('setup.dayPayHint')}>
          <RateAndHoursFields typeName={dayForm.name} field={dayField} />
          <OvertimeAndCurrencyFields field={form.field} />
          <UsualRestField typeName={dayForm.name} field={dayField} />
        </Card>
        <OtherTypesCard form={form} dayForm={dayForm} isRestoring={Boolean(backup)} />
        <MultipliersCard field={form.field} />
        <Card title={t('settings.hoursAndPeriods')}>
          <ChipChoice {...choices.intervalMinutes} {...form.field('intervalMinutes')} />
          <ChipChoice {...choices.homePeriod} {...form.field('homePeriod')} />
          {backup && <ChipChoice {...choices.weekStart} {...form.field('weekStart')} />}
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
