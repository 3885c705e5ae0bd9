import { memoizeByObject } from './memoize';

const multiplyAll = memoizeByObject((values: number[], factor: number) =>
  values.map((value) => value * factor),
);

test('the same arguments return the same result object', () => {
  const values = [1, 2];
  const firstResult = multiplyAll(values, 2);
  multiplyAll([5], 2);

  expect(multiplyAll(values, 2)).toBe(firstResult);
});

test('a changed argument computes a new result', () => {
  const values = [1, 2];
  multiplyAll(values, 2);

  expect(multiplyAll(values, 3)).toEqual([3, 6]);
});
