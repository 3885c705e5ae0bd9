import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { STOP_NODE_SIZE, StopNode } from '../../components/StopNode';
import { ConditionStrip } from '../../components/weather/ConditionStrip';
import { getElement } from '../../lib/collections';
import type { DayForecast } from '../../lib/forecast/dayForecast';
import { formatDayTime } from '../../lib/format/times';
import { formatDuration } from '../../lib/format/units';
import type { DayTime, Segment } from '../../lib/schedule/daySchedule';
import type { Locale } from '../../lib/settings/settings';
import type { Stop } from '../../lib/trip/model';
import { useLocale } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { LeavingNowControl } from './LeavingNowControl';
import { SegmentCard } from './SegmentCard';

interface TimelineRowProps {
  time?: string;
  rail: ReactNode;
  children: ReactNode;
}

/** On a narrow screen, the time moves from its own column to above the content. */
function TimelineRow({ time, rail, children }: TimelineRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const timeText = time !== undefined && (
    <AppText
      variant="caption"
      weight="semibold"
      align={isNarrow ? 'left' : 'right'}
      style={styles.time}
    >
      {time}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {!isNarrow && <View style={styles.timeColumn}>{timeText}</View>}
      <View style={styles.rail}>{rail}</View>
      <Column fills>
        {isNarrow && timeText}
        {children}
      </Column>
    </View>
  );
}

function StopRow({
  stop,
  time,
  note,
}: {
  stop: Stop;
  time: DayTime | null;
  note?: string;
}): ReactElement {
  const locale = useLocale();
  return (
    <TimelineRow
      time={time ? formatDayTime(time, locale) : undefined}
      rail={<StopNode kind={stop.kind} />}
    >
      <Row wraps style={styles.stop}>
        <AppText weight="semibold">{stop.name}</AppText>
        {note !== undefined && <Caption>{note}</Caption>}
      </Row>
    </TimelineRow>
  );
}

/** Returns the time to show at the start of `segment`. The planned time of a driven one is void. */
function getStopTime(segment: Segment, previousSegment: Segment | undefined): DayTime | null {
  if (segment.isRescheduled) return segment.departure;
  if (segment.isDriven) return null;
  return previousSegment?.arrival ?? segment.departure;
}

function formatDwell(
  { from, departure, isRescheduled, isDriven }: Segment,
  locale: Locale,
): string | undefined {
  if (from.dwellMinutes === 0 || isRescheduled || isDriven) return undefined;
  return `${formatDuration(from.dwellMinutes * 60)} stop, leave ${formatDayTime(departure, locale)}`;
}

interface DayTimelineProps {
  tripId: string;
  day: DayForecast;
  isCurrent: boolean;
}

export function DayTimeline({ tripId, day, isCurrent }: DayTimelineProps): ReactElement {
  const locale = useLocale();
  const lastSegment = getElement(day.schedule.segments, -1);
  return (
    <View style={styles.timeline}>
      {day.segments.map((forecast, index) => {
        const { segment, summary } = forecast;
        const runs = summary.dominant && !segment.isDriven ? summary.runs : [];
        return (
          <Fragment key={segment.id}>
            <StopRow
              stop={segment.from}
              time={getStopTime(segment, day.schedule.segments[index - 1])}
              note={formatDwell(segment, locale)}
            />
            <TimelineRow rail={<ConditionStrip isVertical runs={runs} />}>
              {isCurrent && <LeavingNowControl tripId={tripId} segment={segment} />}
              <SegmentCard tripId={tripId} forecast={forecast} />
            </TimelineRow>
          </Fragment>
        );
      })}
      <StopRow stop={lastSegment.to} time={lastSegment.arrival} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 2, marginTop: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  timeColumn: { width: 66 },
  time: { paddingTop: 1 },
  rail: { width: STOP_NODE_SIZE, alignItems: 'center' },
  stop: { justifyContent: 'space-between', columnGap: SPACING.sm },
});
