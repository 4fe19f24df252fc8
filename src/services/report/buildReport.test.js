import { buildSettings, buildShift, buildShifts, SUNDAY, US_PHONE } from '../../../test/builders';
import { createLocale } from '../../utils/locale';
import { buildReport } from './buildReport';

function reportOf(shifts, { currencySymbol = '$', regionCode = 'US' } = {}) {
  const phoneLocale = { ...US_PHONE, regionCode };
  const locale = createLocale({ phoneLocale, language: 'en', currencySymbol });
  const range = { from: '2027-01-01', to: '2027-01-31' };
  return buildReport({ range, shifts, settings: buildSettings() }, locale);
}

const countOf = (part, html) => html.split(part).length - 1;

test('a type’s name stays text', () => {
  const { html } = reportOf([buildShift({ shiftTypeName: '<b>A&B</b>' })]);

  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('the currency symbol stays text', () => {
  expect(reportOf([buildShift()], { currencySymbol: '<s>' }).html).not.toContain('<s>');
});

test('notes are left out', () => {
  expect(reportOf([buildShift({ notes: 'Private' })]).html).not.toContain('Private');
});

test('a holiday on a Sunday carries both flags', () => {
  const { html } = reportOf([buildShift({ date: SUNDAY, isHoliday: true })]);

  expect(html).toContain('>Sunday, Holiday<');
});

test('a long report lists every shift once', () => {
  expect(countOf('08:00–16:00', reportOf(buildShifts(100)).html)).toBe(100);
});

test('every page has the header', () => {
  const { html } = reportOf(buildShifts(100));

  expect(countOf('>Clockpenny<', html)).toBe(countOf('<section>', html));
});

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['CO', 'A4'],
])('the paper in %s is %s', (regionCode, name) => {
  expect(reportOf([buildShift()], { regionCode }).paper.name).toBe(name);
});
