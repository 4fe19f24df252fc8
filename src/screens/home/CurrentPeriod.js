import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Tiles } from '../../components/Tiles';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { periodOf } from '../../domain/periods';
import { shiftsInRange } from '../../domain/timeline';
import { totalsOf } from '../../domain/totals';
import { weeklyOvertimeIn } from '../../domain/weeklyOvertime';
import { weeklyOvertimeRow } from '../../utils/payslipRows';

export function CurrentPeriod({ today }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const { settings, shifts } = useSavedData();
  const period = periodOf(today, settings.homePeriod, settings);
  const totals = totalsOf(shiftsInRange(shifts, period));
  const weeklyOvertime = weeklyOvertimeIn(period, shifts, settings);
  const weekly = weeklyOvertime && weeklyOvertimeRow(weeklyOvertime, locale);

  return (
    <>
      <Banner
        title={t(`home.current.${settings.homePeriod}`)}
        subtitle={format.range(period)}
        amount={format.money(totals.pay)}
        extraLine={weekly && `${weekly.label}: ${weekly.hours}, +${weekly.amount}`}
        action={{
          label: t('payslip.title'),
          onPress: () => navigation.navigate('PayslipCheck', { date: today }),
        }}
      />
      <Tiles
        figures={[
          { label: t('figures.shifts'), value: format.number(totals.shiftCount) },
          { label: t('figures.hours'), value: format.hours(totals.workedMinutes), tone: 'hours' },
          {
            label: t('figures.overtime'),
            value: format.hours(totals.overtimeMinutes),
            tone: 'overtime',
          },
        ]}
      />
    </>
  );
}
