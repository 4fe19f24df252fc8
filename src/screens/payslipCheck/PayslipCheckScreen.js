import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { TypingPage } from '../../components/TypingPage';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { plusDays } from '../../domain/dates';
import { payslipFor } from '../../domain/payslip';
import { periodOf } from '../../domain/periods';
import { GrossPayCard } from './GrossPayCard';
import { LinesCard } from './LinesCard';

const ROOM_FOR_VERDICT = 96;

// Opens on a fixed `range`, or on the home period that holds `date`.
export function PayslipCheckScreen({ navigation, route }) {
  const { range, date } = route.params;
  const { t, format } = useLocale();
  const { settings, shifts } = useSavedData();
  const insets = useSafeAreaInsets();
  const period = range ?? periodOf(date, settings.homePeriod, settings);
  const payslip = payslipFor(period, shifts, settings);
  const moveTo = (day) => navigation.setParams({ date: day });

  return (
    <TypingPage clearance={ROOM_FOR_VERDICT} style={{ marginBottom: insets.bottom }}>
      <Banner
        title={t('payslip.expected')}
        subtitle={format.range(period)}
        amount={format.money(payslip.total)}
      />
      {date && (
        <View style={styles.steps}>
          <ActionButton
            mode="text"
            label={t('payslip.previous')}
            onPress={() => moveTo(plusDays(period.from, -1))}
          />
          <ActionButton
            mode="text"
            label={t('payslip.next')}
            onPress={() => moveTo(plusDays(period.to, 1))}
          />
        </View>
      )}
      <GrossPayCard payslip={payslip} />
      <LinesCard payslip={payslip} />
      <ActionButton
        mode="text"
        icon="tune-variant"
        label={t('matchPayslip.title')}
        onPress={() => navigation.navigate('MatchPayslip')}
      />
    </TypingPage>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACE.medium,
  },
});
