import { findRangeProblem } from './ranges';

test('a range of 366 days is allowed', () => {
  expect(findRangeProblem({ from: '2028-01-01', to: '2028-12-31' })).toBeNull();
});

test('a range of 367 days is too long', () => {
  expect(findRangeProblem({ from: '2028-01-01', to: '2029-01-01' }).code).toBe('rangeTooLong');
});

test('a range of one day is allowed', () => {
  expect(findRangeProblem({ from: '2028-01-01', to: '2028-01-01' })).toBeNull();
});
