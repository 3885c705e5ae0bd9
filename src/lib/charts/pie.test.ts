import { buildArcPath, findConditionAt, layOutSlices } from './pie';

const RING = { size: 100, thickness: 20, gap: 0 };
const SHARES = [
  { condition: 'clear', seconds: 300, percent: 75 },
  { condition: 'snow', seconds: 100, percent: 25 },
] as const;

it('lays slices out clockwise in proportion to driving time', () => {
  expect(layOutSlices(SHARES)).toEqual([
    { condition: 'clear', startTurn: 0, endTurn: 0.75 },
    { condition: 'snow', startTurn: 0.75, endTurn: 1 },
  ]);
});

it('keeps a share under 1% visible', () => {
  const [, snow] = layOutSlices([{ ...SHARES[0], seconds: 100_000 }, SHARES[1]]);

  expect(snow.endTurn - snow.startTurn).toBeCloseTo(0.024, 3);
});

it('draws a 100% slice as a full ring without a gap', () => {
  expect(buildArcPath({ ...RING, gap: 4 }, 0, 1)).toBe(
    'M 50.00 10.00 A 40 40 0 0 1 50.00 90.00 A 40 40 0 0 1 50.00 10.00',
  );
});

it.each([
  [90, 50, 'clear'],
  [20, 20, 'snow'],
  [50, 55, null],
])('finds the condition at %i, %i to be %s', (x, y, expected) => {
  expect(findConditionAt(layOutSlices(SHARES), RING, x, y)).toBe(expected);
});
