import { totalsOf } from '../../domain/totals';
import { paperFor } from './paper';
import { reportHtml } from './reportHtml';
import { shiftsTable, typesTable } from './reportTables';

function overviewOf(totals, { t, format }) {
  return [
    [t('figures.payBeforeTax'), format.money(totals.pay)],
    [t('figures.shifts'), format.number(totals.shiftCount)],
    [t('figures.regularHours'), format.hours(totals.regularMinutes)],
    [t('figures.overtimeHours'), format.hours(totals.overtimeMinutes)],
    [t('figures.totalHours'), format.hours(totals.workedMinutes)],
    [t('figures.sundayOrHolidayHours'), format.hours(totals.sundayOrHolidayMinutes)],
  ];
}

// Takes a range and the shifts in it, newest first.
export function buildReport({ range, shifts }, locale) {
  const { t, format, regionCode } = locale;
  const paper = paperFor(regionCode);
  const content = {
    header: { appName: t('appName'), title: t('report.title'), range: format.range(range) },
    overview: overviewOf(totalsOf(shifts), locale),
    tables: [typesTable(shifts, locale), shiftsTable(shifts, locale)],
  };
  return { html: reportHtml(content, paper, locale), paper };
}
