import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { SectionLabel } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PlusIcon, SettingsIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { CONTENT_WIDTH_STYLE, Screen, ScreenContent, useListStyle } from '../../components/Screen';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { groupByStatus } from '../../lib/schedule/status';
import type { Timestamp } from '../../lib/time/units';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline, useNow, useStores } from '../../stores/hooks';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { getShadow, useTheme } from '../../theme/useTheme';
import { OFFLINE_BANNER, PinnedBanner } from '../shared/StatusBanner';
import { useOpenEditor } from '../shared/useOpenEditor';
import { RoadIllustration } from './RoadIllustration';
import { TripActionsSheet } from './TripActionsSheet';
import { TripCard } from './TripCard';

const NEW_TRIP_BUTTON_HEIGHT = 54;

interface ListItem {
  record: TripRecord;
  /** Set on the first trip of each section. */
  sectionTitle: string | null;
  isNextTrip: boolean;
}

function buildListItems(records: TripRecord[], now: Timestamp): ListItem[] {
  const { upcoming, future, past } = groupByStatus(records, now);
  return Object.entries({ Upcoming: upcoming, Future: future, Past: past }).flatMap(
    ([title, section]) =>
      section.map((record, index) => ({
        record,
        sectionTitle: index === 0 ? title : null,
        isNextTrip: record === upcoming[0],
      })),
  );
}

function ListFooter(): ReactElement {
  return (
    <Column style={styles.footer}>
      <AppText variant="footnote" color="secondaryText" align="center">
        Press and hold a trip to copy, reverse or delete it.
      </AppText>
      <WeatherAttribution />
    </Column>
  );
}

export function TripListScreen({ navigation }: ScreenProps<'TripList'>): ReactElement {
  const records = useStore(useStores().trips, (state) => state.records);
  const now = useNow();
  const isOffline = useIsOffline();
  const openEditor = useOpenEditor();
  const listStyle = useListStyle();
  const buttonStyle = {
    bottom: useSafeAreaInsets().bottom + SPACING.lg,
    boxShadow: getShadow(useTheme()),
  };
  const items = useMemo(() => buildListItems([...records.values()], now), [records, now]);
  const [menuTripId, setMenuTripId] = useState('');
  const menuRecord = records.get(menuTripId);
  const newTripAction = { label: 'New Trip', icon: PlusIcon, onPress: () => openEditor() };

  return (
    <Screen>
      <Row style={[CONTENT_WIDTH_STYLE, styles.header]}>
        <AppText role="heading" variant="display">
          Trips
        </AppText>
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {isOffline && items.length > 0 && (
        <PinnedBanner {...OFFLINE_BANNER} message="Showing saved forecasts." />
      )}

      {items.length === 0 ? (
        <ScreenContent>
          <EmptyState
            illustration={<RoadIllustration />}
            title="No trips yet"
            message="Plan a drive and see the weather you’ll meet on every stretch of it."
            action={newTripAction}
          />
        </ScreenContent>
      ) : (
        <>
          <FlatList
            data={items}
            keyExtractor={({ record }) => record.trip.id}
            initialNumToRender={7}
            windowSize={7}
            contentContainerStyle={listStyle}
            renderItem={({ item: { sectionTitle, ...cardProps } }) => (
              <Column gap="md" style={styles.item}>
                {sectionTitle !== null && <SectionLabel>{sectionTitle}</SectionLabel>}
                <TripCard {...cardProps} onOpenMenu={setMenuTripId} />
              </Column>
            )}
            ListFooterComponent={ListFooter}
          />
          <Button {...newTripAction} style={[styles.newTripButton, buttonStyle]} />
        </>
      )}
      {menuRecord && <TripActionsSheet record={menuRecord} onClose={() => setMenuTripId('')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingVertical: SPACING.sm },
  item: { paddingBottom: SPACING.md },
  footer: { marginTop: SPACING.xs, paddingBottom: NEW_TRIP_BUTTON_HEIGHT },
  newTripButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    minHeight: NEW_TRIP_BUTTON_HEIGHT,
    borderRadius: RADIUS.full,
  },
});
