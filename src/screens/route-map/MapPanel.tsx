import type { ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Divider } from '../../components/Card';
import {
  CalendarClockIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  CloudOffIcon,
} from '../../components/icons';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { ScreenFooter } from '../../components/Screen';
import { StatRow } from '../../components/StatRow';
import { ConditionIcon } from '../../components/weather/ConditionIcon';
import { ConditionLegend } from '../../components/weather/ConditionLegend';
import { PieChart } from '../../components/weather/PieChart';
import { PiePlaceholder } from '../../components/weather/PiePlaceholder';
import { getElement } from '../../lib/collections';
import type { DayForecast, SegmentForecast } from '../../lib/forecast/dayForecast';
import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import {
  CONDITION_LABELS,
  LESS_CERTAIN_LABEL,
  NOT_YET_AVAILABLE_LABEL,
} from '../../lib/format/conditions';
import { formatHazardName, formatPointPosition } from '../../lib/format/hazards';
import { joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import { getDriveTotals } from '../../lib/schedule/tripSchedule';
import type { Locale } from '../../lib/settings/settings';
import { useLocale } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { formatDriveStats, formatRouteEndpoints } from '../shared/tripText';
import { useRouteStatus } from '../shared/useRouteStatus';
import { formatPointStats, formatPointWeather } from './pointText';

const ICON_SIZE = 44;
/** Room for a title and two lines of detail, so that selecting a point does not resize the map. */
const HEADING_HEIGHT = 60;

interface MapPanelProps {
  day: DayForecast;
  /** The segments on the map. */
  segments: SegmentForecast[];
  /** The whole day's points, so that the arrows lead on into the next segment. */
  points: ForecastPoint[];
  selectedId: string | null;
  onSelect(point: ForecastPoint): void;
}

interface PanelContent {
  icon: ReactElement;
  title: string;
  detail: string;
  stats: Record<string, string>;
}

function describePoint(point: ForecastPoint, locale: Locale): PanelContent {
  return {
    icon: (
      <ConditionIcon
        condition={point.weather.condition}
        isNight={point.weather.isNight}
        size={ICON_SIZE}
      />
    ),
    title: formatPointWeather(point, locale),
    detail: joinParts(formatDayTime(point.time, locale), formatPointPosition(point, locale)),
    stats: formatPointStats(point, locale),
  };
}

function useDriveDescription(
  { day, segments: forecasts }: MapPanelProps,
  locale: Locale,
): PanelContent {
  const segments = forecasts.map((forecast) => forecast.segment);
  const { summary, hazards } = forecasts.length === 1 ? getElement(forecasts, 0) : day;
  const unroutedSegment = segments.find((segment) => !segment.route);
  const routeStatus = useRouteStatus(unroutedSegment ?? getElement(segments, 0));
  const weatherStatus = day.isBeyondHorizon
    ? { icon: CalendarClockIcon, label: NOT_YET_AVAILABLE_LABEL }
    : { icon: CloudOffIcon, label: 'No forecast' };
  const status = unroutedSegment ? routeStatus : weatherStatus;
  const weatherText = joinParts(
    summary.dominant && CONDITION_LABELS[summary.dominant.condition],
    hazards[0] && formatHazardName(hazards[0]),
    unroutedSegment && 'Part of the route is missing',
  );
  return {
    icon: summary.dominant ? (
      <PieChart shares={summary.shares} size={ICON_SIZE} />
    ) : (
      <PiePlaceholder icon={status.icon} size={ICON_SIZE} />
    ),
    title: formatRouteEndpoints(segments),
    detail: summary.dominant ? weatherText : status.label,
    stats: formatDriveStats(getDriveTotals(segments), summary, locale),
  };
}

/** The selected point's details, or the drive's summary, above the legend. */
export function MapPanel(props: MapPanelProps): ReactElement {
  const { day, segments, points, selectedId, onSelect } = props;
  const locale = useLocale();
  const driveContent = useDriveDescription(props, locale);
  const selectedIndex = points.findIndex((point) => point.id === selectedId);
  const selectedPoint = points[selectedIndex];
  const { icon, title, detail, stats } = selectedPoint
    ? describePoint(selectedPoint, locale)
    : driveContent;
  const previousPoint = points[selectedIndex - 1];
  const nextPoint = selectedPoint
    ? points[selectedIndex + 1]
    : segments.flatMap((segment) => segment.points)[0];

  return (
    <ScreenFooter isRaised style={{ gap: 10, paddingTop: SPACING.sm }}>
      <Row gap="sm" style={{ minHeight: HEADING_HEIGHT, marginBottom: -6 }}>
        {!useIsNarrow() && icon}
        <Column fills testID="map-details" aria-live="polite" style={{ marginLeft: SPACING.xs }}>
          <AppText variant="subtitle" numberOfLines={1} isCompact>
            {title}
          </AppText>
          <Caption numberOfLines={2} isCompact>
            {joinParts(day.isLessCertain && !day.isBeyondHorizon && LESS_CERTAIN_LABEL, detail)}
          </Caption>
        </Column>
        <IconButton
          tone="neutral"
          icon={ChevronLeftIcon}
          label="Previous point"
          disabled={!previousPoint}
          onPress={() => previousPoint && onSelect(previousPoint)}
        />
        <IconButton
          tone="neutral"
          icon={ChevronRightIcon}
          label="Next point"
          disabled={!nextPoint}
          onPress={() => nextPoint && onSelect(nextPoint)}
        />
      </Row>
      <Divider />
      <StatRow stats={stats} />
      <Divider />
      <ConditionLegend />
    </ScreenFooter>
  );
}
