import { csvOf, previewOf } from '../../../test/backups';
import { buildShift, TUESDAY } from '../../../test/builders';

test.each([
  [{ id: ' ' }, 'id', 'emptyCell'],
  [{ date: '2026-02-30' }, 'date', 'notADate'],
  [{ start: '25:00' }, 'start', 'notATime'],
  [{ baseRate: '' }, 'baseRate', 'emptyCell'],
  [{ baseRate: '-1' }, 'baseRate', 'outOfRange'],
  [{ pay: '1e3' }, 'pay', 'notANumber'],
  [{ interval: '20' }, 'interval', 'notAnInterval'],
  [{ restMinutes: '480' }, 'restMinutes', 'restTooLong'],
  [{ overtimeMinutes: '481' }, 'overtimeMinutes', 'overtimePastWorked'],
])('a row with %j is invalid in column %s', (cells, column, code) => {
  expect(previewOf(csvOf([cells])).invalidRows).toMatchObject([{ column, problem: { code } }]);
});

test('a row with more cells than the header is invalid', () => {
  const { invalidRows } = previewOf(csvOf([{ pay: '80,50' }]));

  expect(invalidRows[0].problem.code).toBe('strayCells');
});

test('an invalid row is listed by its line, after a note of two lines', () => {
  const { invalidRows } = previewOf(csvOf([{ notes: '"one\ntwo"' }, { date: 'soon' }]));

  expect(invalidRows[0].line).toBe(4);
});

test('a row whose id is saved is a duplicate', () => {
  const preview = previewOf(csvOf([{ id: 'a' }]), { shifts: [buildShift({ id: 'a' })] });

  expect(preview).toMatchObject({ newRows: [], duplicateRows: [{ line: 2 }] });
});

test('an id repeated in the file is a duplicate the second time', () => {
  const preview = previewOf(csvOf([{ id: 'a' }, { id: 'a' }]));

  expect(preview).toMatchObject({ newRows: [{ id: 'a' }], duplicateRows: [{ line: 3 }] });
});

test('pay that disagrees with its rates is kept, and its line is listed', () => {
  const preview = previewOf(csvOf([{}, { pay: '99.00' }]));

  expect(preview).toMatchObject({ newRows: [{ pay: 80 }, { pay: 99 }], mismatchedLines: [3] });
});

test.each([' NIGHT', 'Noche'])('the type %j matches Night', (type) => {
  expect(previewOf(csvOf([{ type }])).newTypes).toEqual([]);
});

test('an unknown type becomes one custom type at its newest row’s rate', () => {
  const rows = [{ type: 'On call', baseRate: '45', date: TUESDAY }, { type: 'on call' }];

  expect(previewOf(csvOf(rows)).newTypes).toMatchObject([
    { name: 'On call', kind: 'custom', baseRate: 45 },
  ]);
});

test('a short shift takes its type’s standard hours', () => {
  const { newRows } = previewOf(csvOf([{ end: '12:00', workedMinutes: '240', pay: '40' }]));

  expect(newRows[0].standardMinutesSnap).toBe(480);
});
