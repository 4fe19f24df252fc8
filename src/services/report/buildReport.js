import { payslipFor } from '../../domain/payslip';
import { shiftsInRange } from '../../domain/timeline';
import { totalsOf } from '../../domain/totals';
import { paperFor } from './paper';
import { reportHtml } from './reportHtml';
import { payslipTable, shiftsTable, typesTable } from './reportTables';

function overviewOf(payslip, totals, { t, format }) {
  return [
    [t('payslip.total'), format.money(payslip.total)],
    [t('figures.shifts'), format.number(totals.shiftCount)],
    [t('figures.regularHours'), format.hours(totals.regularMinutes)],
    [t('figures.overtimeHours'), format.hours(totals.overtimeMinutes)],
    [t('figures.totalHours'), format.hours(totals.workedMinutes)],
    [t('figures.sundayOrHolidayHours'), format.hours(totals.sundayOrHolidayMinutes)],
  ];
}

export function buildReport({ range, shifts, settings }, locale) {
  const { t, format, regionCode } = locale;
  const inRange = shiftsInRange(shifts, range);
  const payslip = payslipFor(range, shifts, settings);
  const paper = paperFor(regionCode);
  const content = {
    header: { appName: t('appName'), title: t('report.title'), range: format.range(range) },
    overview: overviewOf(payslip, totalsOf(inRange), locale),
    tables: [
      payslipTable(payslip, locale),
      typesTable(inRange, locale),
      shiftsTable(inRange, locale),
    ],
  };
  return { html: reportHtml(content, paper, locale), paper };
}
