import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePicker } from '../../components/picker/usePicker';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { ChoiceRow } from './ChoiceRow';
import { useChangeSettings } from './useChangeSettings';

export function PeriodsCard() {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { settings } = useSavedData();
  const choices = useSettingChoices(settings);
  const changeSettings = useChangeSettings();
  const anchorPicker = usePicker({
    mode: 'date',
    label: t('fields.biweeklyAnchor'),
    value: settings.biweeklyAnchor,
    onChange: (biweeklyAnchor) => changeSettings({ biweeklyAnchor }),
  });

  return (
    <Card holdsRows title={t('settings.hoursAndPeriods')}>
      <ChoiceRow icon="timer-outline" name="intervalMinutes" {...choices.intervalMinutes} />
      <ChoiceRow icon="home-clock-outline" name="homePeriod" {...choices.homePeriod} />
      <ChoiceRow icon="calendar-week-begin-outline" name="weekStart" {...choices.weekStart} />
      <ListRow
        icon="calendar-range-outline"
        label={t('fields.biweeklyAnchor')}
        value={format.date(settings.biweeklyAnchor, 'dayAndDate')}
        onPress={anchorPicker.open}
      />
      {anchorPicker.sheet}
      <ListRow
        icon="receipt-text-check-outline"
        label={t('matchPayslip.title')}
        value={t('matchPayslip.summary')}
        onPress={() => navigation.navigate('MatchPayslip')}
      />
    </Card>
  );
}
