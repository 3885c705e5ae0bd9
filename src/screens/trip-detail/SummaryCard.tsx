import type { ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { CalendarClockIcon, RouteOffIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { StatRow } from '../../components/StatRow';
import { PiePlaceholder } from '../../components/weather/PiePlaceholder';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatCount } from '../../lib/format/text';
import { useLocale } from '../../stores/hooks';
import { formatDriveStats, formatPartialForecast } from '../shared/tripText';
import { FORECAST_GAPS, useForecastGap, type ForecastGap } from '../shared/useForecastGap';
import { ShareBreakdown } from './ShareBreakdown';

const GAP_MESSAGES: Record<Exclude<ForecastGap, 'loading'>, string> = {
  'beyond-horizon': 'It will appear about two weeks before you leave.',
  past: 'Pick a new start date to drive it again.',
  'route-offline': 'The forecast will follow by itself.',
  'weather-offline': 'Your routes and times are below.',
  'route-failed': 'The forecast follows the road. See why it’s missing below.',
  'no-data': 'The weather service has nothing for these roads right now.',
  'weather-failed': 'We’ll keep trying. Your routes and times are below.',
};

export function SummaryCard({ forecast }: { forecast: TripForecast }): ReactElement {
  const { summary, totals, coverage, hasForecast } = forecast;
  const gap = useForecastGap(forecast);
  const partialLabel = formatPartialForecast(forecast);
  return (
    <Card testID="trip-summary">
      {hasForecast || gap === 'loading' ? (
        <ShareBreakdown shares={hasForecast ? summary.shares : []} coverage={coverage} />
      ) : (
        <Row gap="lg">
          <PiePlaceholder icon={FORECAST_GAPS[gap].icon} size={64} />
          <Column fills>
            <AppText variant="subtitle">{FORECAST_GAPS[gap].label}</AppText>
            <Caption>{GAP_MESSAGES[gap]}</Caption>
          </Column>
        </Row>
      )}
      {partialLabel !== null && <Badge icon={CalendarClockIcon} label={partialLabel} />}
      {hasForecast && forecast.isLessCertain && (
        <Badge label={`${LESS_CERTAIN_LABEL}: more than a week ahead`} />
      )}
      {hasForecast && totals.missingRouteCount > 0 && (
        <Badge
          icon={RouteOffIcon}
          label={`${formatCount(totals.missingRouteCount, 'segment')} not included`}
        />
      )}
      <Divider />
      <StatRow stats={formatDriveStats(totals, summary, useLocale())} />
    </Card>
  );
}
