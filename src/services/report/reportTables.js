// A table is { title, columns, rows } of plain text. A column's kind is a class in reportStyles.js.
import { fallsOnSunday } from '../../domain/dates';
import { oldestFirst } from '../../domain/timeline';
import { totalsByType, totalsOf } from '../../domain/totals';
import { payslipRows } from '../../utils/payslipRows';

const textColumn = (label) => ({ label });
const nameColumn = (label) => ({ label, kind: 'name' });
const figureColumn = (label) => ({ label, kind: 'figure' });

export function payslipTable(payslip, locale) {
  const { t } = locale;

  return {
    title: t('payslip.lines'),
    columns: [
      nameColumn(t('report.line')),
      textColumn(t('report.sum')),
      figureColumn(t('figures.pay')),
    ],
    rows: payslipRows(payslip, locale).map(({ label, sum = '', amount, isTotal }) => ({
      cells: [label, sum, amount],
      isTotal,
    })),
  };
}

export function typesTable(shifts, { t, format }) {
  const cellsFor = (label, totals) => [
    label,
    format.number(totals.shiftCount),
    format.hours(totals.regularMinutes),
    format.hours(totals.overtimeMinutes),
    format.hours(totals.workedMinutes),
    format.money(totals.pay),
  ];

  return {
    title: t('report.byType'),
    columns: [
      nameColumn(t('report.type')),
      figureColumn(t('figures.shifts')),
      figureColumn(t('figures.regularHours')),
      figureColumn(t('figures.overtimeHours')),
      figureColumn(t('figures.totalHours')),
      figureColumn(t('figures.pay')),
    ],
    rows: [
      ...totalsByType(shifts).map((type) => ({
        cells: cellsFor(format.typeName(type.shiftTypeName), type),
      })),
      { cells: cellsFor(t('report.total'), totalsOf(shifts)), isTotal: true },
    ],
  };
}

function flagsOf(shift, t) {
  const flags = [];
  if (fallsOnSunday(shift.date)) flags.push(t('days.sunday'));
  if (shift.isHoliday) flags.push(t('days.holiday'));
  return flags.join(', ');
}

export function shiftsTable(shifts, { t, format }) {
  const figuresOf = ({ workedMinutes, overtimeMinutes, pay }) => [
    format.hours(workedMinutes),
    format.hours(overtimeMinutes),
    format.money(pay),
  ];
  const cellsFor = (shift) => [
    format.date(shift.date, 'dayAndDate'),
    format.typeName(shift.shiftTypeName),
    format.times(shift),
    flagsOf(shift, t),
    ...figuresOf(shift),
  ];

  return {
    title: t('figures.shifts'),
    columns: [
      textColumn(t('fields.date')),
      nameColumn(t('report.type')),
      textColumn(t('report.times')),
      textColumn(t('report.flags')),
      figureColumn(t('figures.hours')),
      figureColumn(t('figures.overtime')),
      figureColumn(t('figures.pay')),
    ],
    rows: [
      ...oldestFirst(shifts).map((shift) => ({ cells: cellsFor(shift) })),
      { cells: [t('report.total'), '', '', '', ...figuresOf(totalsOf(shifts))], isTotal: true },
    ],
  };
}
