import { formatCount, formatEndpoints, joinParts } from './text';

test('only a count of 1 is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});

test('absent parts leave no separator', () => {
  expect(joinParts(null, 'Snow', false, '', '5°')).toBe('Snow · 5°');
});

test('a right-to-left name is isolated, so the arrow keeps its direction', () => {
  expect(formatEndpoints({ name: 'دبي' }, { name: 'Muscat' })).toBe(
    '\u200e\u2068دبي\u2069 → Muscat',
  );
});
