import * as fc from 'fast-check';
import { plusDays } from '../src/domain/dates';
import { spanMinutes } from '../src/domain/duration';
import { INTERVALS } from '../src/domain/settings';
import { buildShift, DAY, MONDAY, NIGHT } from './builders';

// The same cases on every run.
fc.configureGlobal({ seed: 20270111 });

const twoDigits = (number) => String(number).padStart(2, '0');
const withFourDecimals = (max) => fc.nat(max * 10000).map((number) => number / 10000);

const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(([hours, minutes]) => `${twoDigits(hours)}:${twoDigits(minutes)}`);

const awkwardCharacter = fc.constantFrom(...'",;\t\r\n \'=+-@a');

export const awkwardText = fc.string({
  unit: fc.oneof(awkwardCharacter, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});

export const dateWithin = (days) => fc.nat(days - 1).map((offset) => plusDays(MONDAY, offset));

export function shiftWithin(days) {
  return fc
    .record({
      date: dateWithin(days),
      startTime: anyTime,
      endTime: anyTime,
      rest: fc.nat(90),
      shiftType: fc.constantFrom(DAY, NIGHT),
      isHoliday: fc.boolean(),
      notes: awkwardText,
      baseRateSnap: fc.oneof(fc.constant(17.15), withFourDecimals(100000)),
      overtimeRateSnap: fc.oneof(fc.constant(25.73), withFourDecimals(100000)),
      sundayMultSnap: withFourDecimals(10),
      holidayMultSnap: withFourDecimals(10),
      intervalSnap: fc.constantFrom(...INTERVALS),
      standardMinutesSnap: fc.nat(1440),
    })
    .map(({ rest, shiftType, ...fields }) =>
      buildShift({
        ...fields,
        restMinutes: Math.min(rest, spanMinutes(fields) - 1),
        shiftTypeId: shiftType.id,
        shiftTypeName: shiftType.name,
      }),
    );
}
