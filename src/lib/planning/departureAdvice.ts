import { listAdjacentPairs, sortBy } from '../collections';
import { findAvoidedHazard, scoreHazards, type Hazard } from '../forecast/hazards';
import type { DepartureOption } from './departureHours';

/** Leaving at `option` avoids `hazard`. */
export interface DepartureAdvice {
  /** `latest`: leave at `option` or before. `earliest`: wait until `option`. */
  bound: 'latest' | 'earliest';
  option: DepartureOption;
  hazard: Hazard;
}

/** Returns the planned option, or the first when the planned time has passed. */
export function findBaselineOption(options: DepartureOption[]): DepartureOption | undefined {
  return options.find((option) => option.isPlanned) ?? options[0];
}

/** Finds the option with the fewest hazards that avoids the baseline's worst; nearest wins ties. */
function findBetterDeparture(
  options: DepartureOption[],
  baseline: DepartureOption,
): DepartureAdvice | null {
  const getDelay = (option: DepartureOption): number =>
    option.departure.timestamp - baseline.departure.timestamp;
  const betterOptions = sortBy(
    options.filter(
      ({ summary, hazards }) =>
        summary.isComplete && scoreHazards(hazards) < scoreHazards(baseline.hazards),
    ),
    (option) => scoreHazards(option.hazards),
    (option) => Math.abs(getDelay(option)),
  );
  for (const option of betterOptions) {
    const hazard = findAvoidedHazard(baseline.hazards, option.hazards);
    if (hazard) return { bound: getDelay(option) < 0 ? 'latest' : 'earliest', option, hazard };
  }
  return null;
}

/** For a baseline without hazards, finds how long the driver can delay before one appears. */
function findLatestDeparture(
  options: DepartureOption[],
  baseline: DepartureOption,
): DepartureAdvice | null {
  for (const [option, nextOption] of listAdjacentPairs(options.slice(options.indexOf(baseline)))) {
    if (!option.summary.isComplete) return null;
    const [hazard] = nextOption.hazards;
    if (hazard) return { bound: 'latest', option, hazard };
  }
  return null;
}

export function findDepartureAdvice(options: DepartureOption[]): DepartureAdvice | null {
  const baseline = findBaselineOption(options);
  if (!baseline) return null;
  return baseline.hazards.length > 0
    ? findBetterDeparture(options, baseline)
    : findLatestDeparture(options, baseline);
}
