import type { ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { Chip } from '../../components/Button';
import { Card } from '../../components/Card';
import { ArrowRightIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { ConditionStrip } from '../../components/weather/ConditionStrip';
import type { DriveForecast } from '../../lib/forecast/dayForecast';
import { summarizeWeather } from '../../lib/forecast/summary';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatDateRange, formatFullDate } from '../../lib/format/dates';
import { formatBestDateReason, formatClearChange } from '../../lib/format/planning';
import { joinParts } from '../../lib/format/text';
import type { IsoDate, Timestamp } from '../../lib/time/units';
import { useNow, useToday } from '../../stores/hooks';
import { DrivePreview } from '../shared/DrivePreview';
import { FORECAST_GAPS, useForecastGap } from '../shared/useForecastGap';

const NO_FORECAST: DriveForecast = { summary: summarizeWeather([]), hazards: [] };

interface PreviewCardProps {
  preview: TripForecast;
  current: TripForecast;
  bestDate: IsoDate | null;
  isLoading: boolean;
  onSelectDate(date: IsoDate): void;
}

function formatComparison(
  preview: TripForecast,
  current: TripForecast,
  now: Timestamp,
): string | null {
  const departsAt = preview.schedule.departure.timestamp;
  if (departsAt === current.schedule.departure.timestamp) return 'Your current plan';
  if (departsAt < now) return 'That departure time has passed';
  if (!preview.summary.isComplete) return 'Part of the drive has no forecast yet';
  return formatClearChange(preview, current);
}

function StripRow({
  label,
  forecast: { summary, hasForecast },
}: {
  label: string;
  forecast: TripForecast;
}): ReactElement {
  return (
    <Row gap="sm">
      <Caption isCompact style={{ width: 54 }}>
        {label}
      </Caption>
      <Column fills>
        <ConditionStrip runs={hasForecast ? summary.runs : []} />
      </Column>
    </Row>
  );
}

/** The selected date's forecast beside the current one. */
export function PreviewCard({
  preview,
  current,
  bestDate,
  isLoading,
  onSelectDate,
}: PreviewCardProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const gap = useForecastGap(preview);
  const detail = preview.hasForecast
    ? joinParts(
        formatComparison(preview, current, now),
        preview.isLessCertain && LESS_CERTAIN_LABEL,
      )
    : FORECAST_GAPS[isLoading ? 'loading' : gap].label;
  const isBest = preview.schedule.startDate === bestDate;
  return (
    <Card testID="date-preview">
      <DrivePreview
        forecast={preview.hasForecast ? preview : NO_FORECAST}
        title={formatDateRange(preview.schedule, today)}
        detail={detail}
        recommendation={isBest ? formatBestDateReason(preview, current) : undefined}
      />
      <Column gap="sm">
        <StripRow label="Current" forecast={current} />
        <StripRow label="New" forecast={preview} />
      </Column>
      {!isBest && bestDate !== null && (
        <Chip
          tone="accent"
          icon={ArrowRightIcon}
          label={`See the best date: ${formatFullDate(bestDate, today)}`}
          onPress={() => onSelectDate(bestDate)}
        />
      )}
    </Card>
  );
}
