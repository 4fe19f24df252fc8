import * as fc from 'fast-check';
import { shiftWithin } from '../../test/arbitraries';
import { buildSettings, MONDAY, SUNDAY, US_PHONE } from '../../test/builders';
import { sumBy } from '../domain/lists';
import { payslipFor } from '../domain/payslip';
import { newestFirst } from '../domain/timeline';
import { createLocale } from './locale';
import { payslipRows } from './payslipRows';

const LOCALE = createLocale({ phoneLocale: US_PHONE, language: 'en', currencySymbol: '$' });
const anyWeek = fc.array(shiftWithin(7));

const centsIn = (row) => Number(row.amount.replace('−', '-').replace(/[$,.]/g, ''));
const centsOfLines = (rows) => sumBy(rows, (row) => (row.isTotal ? 0 : centsIn(row)));

function rowsFor(shifts, settings) {
  const week = { from: MONDAY, to: SUNDAY };
  return payslipRows(payslipFor(week, newestFirst(shifts), buildSettings(settings)), LOCALE);
}

test('the lines shown add up to the shifts’ stored pay', () => {
  fc.assert(
    fc.property(anyWeek, (shifts) => {
      const storedCents = sumBy(shifts, (shift) => Math.round(shift.pay * 100));

      expect(centsOfLines(rowsFor(shifts))).toBe(storedCents);
    }),
  );
});

test('with a weekly limit, the lines shown add up to the total shown', () => {
  fc.assert(
    fc.property(anyWeek, (shifts) => {
      const rows = rowsFor(shifts, { weeklyLimitMinutes: 1200 });

      expect(centsOfLines(rows)).toBe(centsIn(rows.at(-1)));
    }),
  );
});
