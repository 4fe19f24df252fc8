import { DAY, NIGHT } from '../../../test/builders';
import { fillShiftTypeForm, validateShiftTypeForm } from './shiftTypeForm';

function nameProblem(name, otherTypes = []) {
  const form = fillShiftTypeForm({ ...DAY, name }, '.');
  return validateShiftTypeForm(form, otherTypes, '.').problems.name?.code;
}

test('a name is taken whatever its case, spacing and Unicode form', () => {
  expect(nameProblem(' DI\u0301A ', [{ ...NIGHT, name: 'Día' }])).toBe('nameTaken');
});

test('an archived type keeps its name', () => {
  expect(nameProblem('Night', [{ ...NIGHT, archived: true }])).toBe('nameArchived');
});

test('thirty emoji fit in a name', () => {
  expect(nameProblem('😀'.repeat(30))).toBeUndefined();
});

test('thirty-one letters do not fit in a name', () => {
  expect(nameProblem('x'.repeat(31))).toBe('tooLong');
});
