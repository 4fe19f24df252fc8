import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { TypingPage } from '../../components/TypingPage';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { payslipFor } from '../../domain/payslip';
import { GrossPayCard } from './GrossPayCard';
import { LinesCard } from './LinesCard';

const ROOM_FOR_VERDICT = 96;

export function PayslipCheckScreen({ navigation, route }) {
  const { period } = route.params;
  const { t, format } = useLocale();
  const { settings, shifts } = useSavedData();
  const insets = useSafeAreaInsets();
  const payslip = payslipFor(period, shifts, settings);

  return (
    <TypingPage clearance={ROOM_FOR_VERDICT} style={{ marginBottom: insets.bottom }}>
      <Banner
        title={t('payslip.expected')}
        subtitle={format.range(period)}
        amount={format.money(payslip.total)}
      />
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
