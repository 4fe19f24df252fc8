// A payslip in words, the same on the screen and in the PDF. A row is { key, label, amount }, and
// may have the `sum` behind its amount or be marked `isTotal`.
import { withSign } from './numberFormats';

function lineRow(
  { key, shiftTypeName, isOvertime, minutes, rate, multiplier, pay },
  { t, format },
) {
  const names = [
    format.typeName(shiftTypeName),
    t(isOvertime ? 'payslip.overtime' : 'payslip.regular'),
  ];
  const factors = [format.exactHours(minutes), format.rate(rate)];
  if (multiplier !== 1) {
    names.push(t('payslip.sundayOrHoliday'));
    factors.push(format.number(multiplier));
  }
  return { key, label: names.join(', '), sum: factors.join(' × '), amount: format.money(pay) };
}

export function weeklyOvertimeRow({ limitMinutes, minutes, pay }, { t, format }) {
  const hours = format.exactHours(minutes);
  return {
    key: 'weeklyOvertime',
    label: t('payslip.weeklyOvertime', { limit: format.hours(limitMinutes) }),
    hours,
    sum: t('payslip.weeklyOvertimeSum', { hours }),
    amount: format.money(pay),
  };
}

export function payslipRows({ lines, remainder, shiftsPay, weeklyOvertime, total }, locale) {
  const { t, format } = locale;
  const totalRow = (key, pay) => ({ key, label: t(key), amount: format.money(pay), isTotal: true });

  const rows = lines.map((line) => lineRow(line, locale));
  if (remainder !== 0) {
    const amount = withSign(remainder, format.money);
    rows.push({ key: 'remainder', label: t('payslip.remainder'), amount });
  }
  if (weeklyOvertime) {
    rows.push(totalRow('payslip.shiftsPay', shiftsPay), weeklyOvertimeRow(weeklyOvertime, locale));
  }
  return [...rows, totalRow('payslip.total', total)];
}
