import { StyleSheet, View } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { FLOATING_BUTTON_ROOM, ONE_LINE_FONT_SCALE, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useToday } from '../../hooks/useToday';
import { CurrentPeriod } from './CurrentPeriod';
import { MonthComparisonCard } from './MonthComparisonCard';
import { ThisWeek } from './ThisWeek';
import { UsualShifts } from './UsualShifts';

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const { colors } = useTheme();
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
      <FAB
        icon="plus"
        label={t('actions.addShift')}
        color={colors.onPrimary}
        labelMaxFontSizeMultiplier={ONE_LINE_FONT_SCALE}
        onPress={() => navigation.navigate('ShiftEditor')}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { paddingBottom: FLOATING_BUTTON_ROOM },
  addButton: { position: 'absolute', right: SPACE.medium, bottom: SPACE.medium },
});
