import { sortBy, sumBy } from '../collections';
import { CONDITIONS, type Condition } from '../weather/condition';

/** An uninterrupted stretch of driving in one condition. */
export interface ConditionRun {
  condition: Condition;
  seconds: number;
}

/** A condition's total driving time. `percent` is 0 for a share that rounds to nothing. */
export interface ConditionShare extends ConditionRun {
  percent: number;
}

interface WeightedPoint {
  weather: { condition: Condition };
  shareSeconds: number;
}

/** Returns the conditions in driving order, with equal neighbours merged. */
export function buildConditionRuns(points: readonly WeightedPoint[]): ConditionRun[] {
  const runs: ConditionRun[] = [];
  for (const { weather, shareSeconds } of points) {
    const lastRun = runs.at(-1);
    if (lastRun?.condition === weather.condition) lastRun.seconds += shareSeconds;
    else if (shareSeconds > 0) runs.push({ condition: weather.condition, seconds: shareSeconds });
  }
  return runs;
}

/**
 * Returns whole percentages that total 100, by the largest remainder method. The order is largest
 * first, then most severe first, with unknown last.
 */
export function computeShares(runs: readonly ConditionRun[]): ConditionShare[] {
  const totalSeconds = sumBy(runs, (run) => run.seconds);
  const secondsByCondition = new Map<Condition, number>();
  for (const { condition, seconds } of runs) {
    secondsByCondition.set(condition, (secondsByCondition.get(condition) ?? 0) + seconds);
  }

  const shares = sortBy(
    [...secondsByCondition].map(([condition, seconds]) => ({
      condition,
      seconds,
      percent: Math.floor((seconds * 100) / totalSeconds),
    })),
    (share) => Number(share.condition === 'unknown'),
    (share) => -share.seconds,
    (share) => CONDITIONS.indexOf(share.condition),
  );

  const missingPercent = 100 - sumBy(shares, (share) => share.percent);
  const byRemainder = sortBy(shares, (share) => -((share.seconds * 100) % totalSeconds));
  for (const share of byRemainder.slice(0, missingPercent)) share.percent += 1;
  return shares;
}

export function getShare(shares: readonly ConditionShare[], condition: Condition): ConditionShare {
  return (
    shares.find((share) => share.condition === condition) ?? { condition, seconds: 0, percent: 0 }
  );
}
