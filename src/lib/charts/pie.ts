import { sumBy } from '../collections';
import type { ConditionShare } from '../forecast/shares';
import type { Condition } from '../weather/condition';

/** Keeps a condition that barely occurs visible. */
const MIN_SLICE_TURNS = 0.025;

/** Angles are in turns, clockwise from the top. */
export interface PieSlice {
  condition: Condition;
  startTurn: number;
  endTurn: number;
}

export interface Ring {
  size: number;
  thickness: number;
  /** The space between two slices, in points. */
  gap: number;
}

export function layOutSlices(shares: readonly ConditionShare[]): PieSlice[] {
  const totalSeconds = sumBy(shares, (share) => share.seconds);
  const getWeight = (share: ConditionShare): number =>
    Math.max(MIN_SLICE_TURNS, share.seconds / totalSeconds);
  const totalWeight = sumBy(shares, getWeight);
  let endTurn = 0;
  return shares.map((share) => {
    const startTurn = endTurn;
    endTurn += getWeight(share) / totalWeight;
    return { condition: share.condition, startTurn, endTurn };
  });
}

/** Returns the SVG path along the middle of `ring`. It has two arcs, so it can be a full circle. */
export function buildArcPath(
  { size, thickness, gap }: Ring,
  startTurn: number,
  endTurn: number,
): string {
  'worklet';
  const radius = (size - thickness) / 2;
  const sweep = endTurn - startTurn;
  const inset = sweep > 0.999 ? 0 : Math.min(sweep / 4, gap / (4 * Math.PI * radius));
  const [start, middle, end] = [startTurn + inset, startTurn + sweep / 2, endTurn - inset].map(
    (turn) => {
      const x = size / 2 + radius * Math.sin(2 * Math.PI * turn);
      const y = size / 2 - radius * Math.cos(2 * Math.PI * turn);
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    },
  );
  const arc = `A ${radius} ${radius} 0 0 1`;
  return `M ${start} ${arc} ${middle} ${arc} ${end}`;
}

/** Returns the condition of the slice at a position in the chart's box, or null in its centre. */
export function findConditionAt(
  slices: PieSlice[],
  { size }: Ring,
  x: number,
  y: number,
): Condition | null {
  const [right, up] = [x - size / 2, size / 2 - y];
  if (Math.hypot(right, up) < size / 5) return null;
  const turn = (Math.atan2(right, up) / (2 * Math.PI) + 1) % 1;
  return slices.find((slice) => turn < slice.endTurn)?.condition ?? null;
}
