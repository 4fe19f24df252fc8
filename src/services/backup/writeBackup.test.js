import * as fc from 'fast-check';
import { shiftWithin } from '../../../test/arbitraries';
import { asBackedUp, HEADER, previewOf } from '../../../test/backups';
import { buildNightShift, buildShift } from '../../../test/builders';
import { oldestFirst } from '../../domain/timeline';
import { writeBackup } from './writeBackup';

const anyShifts = fc.array(shiftWithin(400));

test('a backup is a byte-order mark, the header and a row for each shift', () => {
  expect(writeBackup([buildNightShift({ id: 'a' })])).toBe(
    `\uFEFF${HEADER}\r\na,2027-01-11,22:00,06:00,true,Night,0,false,,480,0,12,15,1,1,15,96.00\r\n`,
  );
});

test.each(['=1+1', '+34 600', '-2 h', '@sam', "'=quoted"])(
  'the note %s stays text in a spreadsheet',
  (notes) => {
    expect(writeBackup([buildShift({ notes })])).toContain(`,'${notes},`);
  },
);

test('a type name stays text in a spreadsheet', () => {
  expect(writeBackup([buildShift({ shiftTypeName: '=A1' })])).toContain(",'=A1,");
});

test('export then import returns every shift unchanged, whatever its notes', () => {
  fc.assert(
    fc.property(anyShifts, (shifts) => {
      const { newRows } = previewOf(writeBackup(shifts));

      expect(newRows.map(asBackedUp)).toEqual(oldestFirst(shifts).map(asBackedUp));
    }),
  );
});

test('the standard hours that import infers reproduce every shift’s pay', () => {
  fc.assert(
    fc.property(anyShifts, (shifts) => {
      expect(previewOf(writeBackup(shifts)).mismatchedLines).toEqual([]);
    }),
  );
});
