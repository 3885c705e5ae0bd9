import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { DropletsIcon, RepeatIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { WarningBadge } from '../../components/weather/HazardIcon';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { formatPrecipProbability, LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatRepeatDays } from '../../lib/format/dates';
import { formatHazardSummary } from '../../lib/format/hazards';
import { isRepeating } from '../../lib/trip/model';
import { useLocale, useNow } from '../../stores/hooks';
import { formatHazardBadge } from '../shared/tripText';

interface TripBadgesProps {
  forecast: TripForecast;
  /** Adds the hazard's position and time, and the precipitation probability. */
  isDetailed?: boolean;
}

export function TripBadges({ forecast, isDetailed }: TripBadgesProps): ReactElement | null {
  const now = useNow();
  const locale = useLocale();
  const { trip, hasForecast, remainingSummary } = forecast;
  const [hazard] = forecast.hazards;
  const badges: ReactElement[] = [];

  if (hazard) {
    const label = isDetailed
      ? formatHazardSummary(hazard, now, locale)
      : formatHazardBadge(hazard, now);
    badges.push(<WarningBadge key="hazard" label={label} />);
  } else if (forecast.isLessCertain && hasForecast) {
    badges.push(<Badge key="certainty" label={LESS_CERTAIN_LABEL} />);
  }
  if (isDetailed && remainingSummary.precipProbability !== null) {
    badges.push(
      <Badge
        key="probability"
        icon={DropletsIcon}
        label={formatPrecipProbability(remainingSummary.precipProbability)}
      />,
    );
  }
  if (isRepeating(trip)) {
    badges.push(
      <Badge
        key="repeat"
        tone="accent"
        icon={RepeatIcon}
        label={formatRepeatDays(trip.repeatDays, locale.firstWeekday)}
      />,
    );
  }
  return badges.length === 0 ? null : (
    <Row wraps style={{ gap: 6 }}>
      {badges}
    </Row>
  );
}
