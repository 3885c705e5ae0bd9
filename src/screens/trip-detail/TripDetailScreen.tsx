import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { PencilIcon } from '../../components/icons';
import { Column } from '../../components/layout';
import { Screen, useListStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { formatCount } from '../../lib/format/text';
import { findDayOverlaps } from '../../lib/schedule/tripSchedule';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline, useStores, useTripForecast } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { StatusBanner } from '../shared/StatusBanner';
import { TripScope } from '../shared/TripScope';
import { useOpenEditor } from '../shared/useOpenEditor';
import { DayCard } from './DayCard';
import { HazardCard } from './HazardCard';
import { RefreshButton, useManualRefresh } from './RefreshButton';
import { SummaryCard } from './SummaryCard';
import { TripHeading } from './TripHeading';

/** The scroll offset at which the heading is gone and the header takes over the trip's name. */
const HEADING_SCROLL_OFFSET = 44;

function TripDetail({ record }: { record: TripRecord }): ReactElement {
  const tripId = record.trip.id;
  const { refresh } = useStores();
  const { accent, surface } = useTheme();
  const forecast = useTripForecast(record);
  const overlaps = useMemo(() => findDayOverlaps(record.schedule.days), [record]);
  const openEditor = useOpenEditor();
  const refreshManually = useManualRefresh(tripId);
  const [isPulling, setIsPulling] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  // The day cards, which are mostly below the screen, and the refresh wait for the first frame.
  const hasDrawn = useDeferredValue(true, false);
  const hiddenDayCount = showsEarlierDays ? 0 : (forecast.currentDayIndex ?? 0);

  useEffect(() => {
    if (hasDrawn) void refresh.getState().refreshTrip(tripId);
  }, [hasDrawn, refresh, tripId]);

  async function handlePull(): Promise<void> {
    setIsPulling(true);
    await refreshManually();
    setIsPulling(false);
  }

  return (
    <Screen sky={forecast.hasForecast ? forecast.summary.dominant?.condition : undefined}>
      <ScreenHeader
        title={isScrolled ? record.trip.name : undefined}
        actions={
          <>
            <RefreshButton tripId={tripId} />
            <IconButton icon={PencilIcon} label="Edit" onPress={() => openEditor(tripId)} />
          </>
        }
      />
      <StatusBanner forecast={forecast} onRetry={refreshManually} />
      <FlatList
        data={hasDrawn ? forecast.days.slice(hiddenDayCount) : []}
        keyExtractor={(day) => String(day.schedule.dayIndex)}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={useListStyle()}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADING_SCROLL_OFFSET)
        }
        refreshControl={
          <RefreshControl
            enabled={!useIsOffline()}
            refreshing={isPulling}
            tintColor={accent}
            colors={[accent]}
            progressBackgroundColor={surface}
            onRefresh={handlePull}
          />
        }
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            <TripHeading forecast={forecast} />
            <SummaryCard forecast={forecast} />
            <HazardCard forecast={forecast} />
            {hiddenDayCount > 0 && (
              <Button
                tone="raised"
                label={`Show ${formatCount(hiddenDayCount, 'earlier day')}`}
                onPress={() => setShowsEarlierDays(true)}
              />
            )}
          </Column>
        }
        renderItem={({ item: day }) => (
          <Column style={{ paddingBottom: SPACING.md }}>
            <DayCard
              tripId={tripId}
              day={day}
              isCurrent={day.schedule.dayIndex === forecast.currentDayIndex}
              overlap={overlaps.get(day.schedule.dayIndex)}
            />
          </Column>
        )}
        ListFooterComponent={hasDrawn ? WeatherAttribution : null}
      />
    </Screen>
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  return (
    <TripScope tripId={route.params.tripId}>{(record) => <TripDetail record={record} />}</TripScope>
  );
}
