import { Divider } from 'react-native-paper';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { KindIcon } from '../../components/KindIcon';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { totalBeforeTax } from '../../domain/payslip';
import { kindOf } from '../../domain/shiftTypes';
import { shiftsInRange } from '../../domain/timeline';
import { totalsByType, totalsOf } from '../../domain/totals';
import { weeklyOvertimeIn } from '../../domain/weeklyOvertime';
import { weeklyOvertimeRow } from '../../utils/payslipRows';
import { PeriodActions } from './PeriodActions';

export function PeriodCard({ period, mode }) {
  const { format } = useLocale();
  const shifts = shiftsInRange(useSavedData().shifts, period);
  const totals = totalsOf(shifts);
  const title =
    mode === 'monthly' ? format.date(period.from, 'monthAndYear') : format.range(period);

  return (
    <Card isDense title={title} subtitle={format.count('figures.shiftCount', shifts.length)}>
      <Hours totals={totals} />
      <Divider />
      <PayByType shifts={shifts} />
      <Pay period={period} shiftsPay={totals.pay} />
      <PeriodActions period={period} title={title} shiftCount={shifts.length} />
    </Card>
  );
}

function Hours({ totals }) {
  const { t, format } = useLocale();

  return (
    <>
      <FigureRow
        label={t('figures.regularHours')}
        value={format.hours(totals.regularMinutes)}
        tone="hours"
      />
      <FigureRow
        label={t('figures.overtimeHours')}
        value={format.hours(totals.overtimeMinutes)}
        tone="overtime"
      />
      <FigureRow label={t('figures.totalHours')} value={format.hours(totals.workedMinutes)} />
      <FigureRow
        label={t('figures.sundayOrHolidayHours')}
        value={format.hours(totals.sundayOrHolidayMinutes)}
      />
    </>
  );
}

function PayByType({ shifts }) {
  const { format } = useLocale();
  const { shiftTypes } = useSavedData();

  return totalsByType(shifts).map((type) => (
    <FigureRow
      key={type.shiftTypeId}
      leading={<KindIcon kind={kindOf(type, shiftTypes)} />}
      label={format.typeName(type.shiftTypeName)}
      detail={format.hours(type.workedMinutes)}
      value={format.money(type.pay)}
    />
  ));
}

function Pay({ period, shiftsPay }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { settings, shifts } = useSavedData();
  const weeklyOvertime = weeklyOvertimeIn(period, shifts, settings);
  const total = totalBeforeTax(shiftsPay, weeklyOvertime);
  if (!weeklyOvertime) {
    return <FigureRow isTotal label={t('figures.pay')} value={format.money(total)} tone="pay" />;
  }

  const weekly = weeklyOvertimeRow(weeklyOvertime, locale);
  return (
    <>
      <Divider />
      <FigureRow label={t('payslip.shiftsPay')} value={format.money(shiftsPay)} />
      <FigureRow label={weekly.label} detail={weekly.hours} value={weekly.amount} tone="overtime" />
      <FigureRow isTotal label={t('payslip.total')} value={format.money(total)} tone="pay" />
    </>
  );
}
