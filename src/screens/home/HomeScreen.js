import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { FLOATING_BUTTON_ROOM, RADIUS, SHADOW, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useToday } from '../../hooks/useToday';
import { CurrentPeriod } from './CurrentPeriod';
import { MonthComparisonCard } from './MonthComparisonCard';
import { ThisWeek } from './ThisWeek';
import { UsualShifts } from './UsualShifts';

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const { shifts } = useSavedData();
  const today = useToday();

  return (
    <View style={styles.screen}>
      <Page style={styles.page}>
        <CurrentPeriod today={today} />
        {shifts.length === 0 && <EmptyState icon="clock-plus-outline" text={t('home.empty')} />}
        <UsualShifts />
        <ThisWeek today={today} />
        <MonthComparisonCard today={today} />
      </Page>
      <View style={styles.floating}>
        <ActionButton
          mode="contained"
          icon="plus"
          label={t('actions.addShift')}
          onPress={() => navigation.navigate('ShiftEditor')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { paddingBottom: FLOATING_BUTTON_ROOM },
  floating: {
    position: 'absolute',
    right: SPACE.medium,
    bottom: SPACE.medium,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
