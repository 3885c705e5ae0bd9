import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { formatDateRange, formatRepeatDays } from '../../lib/format/dates';
import { joinParts } from '../../lib/format/text';
import { formatFetchTime } from '../../lib/format/times';
import { isRepeating } from '../../lib/trip/model';
import { useLocale, useNow, useStores, useToday } from '../../stores/hooks';
import type { RefreshProgress } from '../../stores/refresh/progress';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** Longer names use the smaller title size. */
const MAX_DISPLAY_NAME_LENGTH = 32;

function formatProgress({ stage, completedCount, totalCount }: RefreshProgress): string {
  return `Loading ${stage}${totalCount > 1 ? `, ${completedCount} of ${totalCount}` : '…'}`;
}

function ProgressBar({ progress }: { progress: RefreshProgress }): ReactElement {
  const { accent, surface } = useTheme();
  // The request in flight counts as half done, so the bar is never empty.
  const percent = Math.min(
    100,
    Math.round(((progress.completedCount + 0.5) / progress.totalCount) * 100),
  );
  return (
    <View
      role="progressbar"
      aria-label={formatProgress(progress)}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: surface }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

export function TripHeading({ forecast }: { forecast: TripForecast }): ReactElement {
  const { trip, schedule, lastUpdatedAt } = forecast;
  const now = useNow();
  const locale = useLocale();
  const progress = useStore(useStores().refresh, (state) => state.progress.get(trip.id));
  const updateText =
    lastUpdatedAt !== null && `Last updated ${formatFetchTime(lastUpdatedAt, now, locale)}`;
  return (
    <Column gap="xs">
      <AppText
        role="heading"
        variant={trip.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
      >
        {trip.name}
      </AppText>
      <Row gap="sm">
        <Caption>
          {joinParts(
            formatDateRange(schedule, useToday()),
            isRepeating(trip) && formatRepeatDays(trip.repeatDays, locale.firstWeekday),
            progress ? formatProgress(progress) : updateText,
          )}
        </Caption>
        {progress && <ProgressBar progress={progress} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { width: 64, borderRadius: RADIUS.full },
  bar: { height: 5, borderRadius: RADIUS.full },
});
