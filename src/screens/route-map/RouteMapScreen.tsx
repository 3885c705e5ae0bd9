import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/Button';
import { playSelectionHaptic } from '../../components/haptics';
import { ScanIcon } from '../../components/icons';
import { useNativeViews } from '../../components/nativeViews';
import { CONTENT_WIDTH_STYLE } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toast';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import { getElement } from '../../lib/collections';
import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { listMarkerPoints } from '../../lib/map/markerLayout';
import { buildRouteLines } from '../../lib/map/routeLines';
import type { RouteParameters, ScreenProps } from '../../navigation/routes';
import { useLocale, useTripForecast } from '../../stores/hooks';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { TripScope } from '../shared/TripScope';
import { MapPanel } from './MapPanel';
import { buildMapLines, buildMapMarkers } from './overlay';
import { useMapCamera } from './useMapCamera';

const HEADER_HEIGHT = 60;
const ESTIMATED_PANEL_HEIGHT = 220;
const SCOPE_LABELS = { segment: 'Segment', day: 'Whole day' };

type Scope = keyof typeof SCOPE_LABELS;

function RouteMap({
  record,
  ...params
}: RouteParameters['RouteMap'] & { record: TripRecord }): ReactElement {
  const { MapView } = useNativeViews();
  const palette = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [scope, setScope] = useState<Scope>(params.segmentId ? 'segment' : 'day');
  const [segmentId, setSegmentId] = useState(params.segmentId);
  const [selectedId, setSelectedId] = useState(params.pointId ?? null);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  const { days } = useTripForecast(record);
  const day = getElement(
    days,
    record.trip.days.findIndex(({ id }) => id === params.dayId),
  );
  const segment =
    day.segments.find((item) => item.segment.id === segmentId) ?? getElement(day.segments, 0);
  const segments = useMemo(
    () => (scope === 'day' ? day.segments : [segment]),
    [scope, day, segment],
  );
  const routeLines = useMemo(() => buildRouteLines(segments), [segments]);
  const lines = useMemo(() => buildMapLines(routeLines, palette), [routeLines, palette]);

  const padding = { top: insets.top + HEADER_HEIGHT, bottom: panelHeight };
  const camera = useMapCamera(routeLines, { width, height: height - padding.top - padding.bottom });

  function selectPoint(point: ForecastPoint): void {
    playSelectionHaptic();
    setSelectedId(point.id);
    setSegmentId(point.segment.id);
    camera.revealPosition(point);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: palette.background }]}>
      <MapView
        camera={camera.requested}
        padding={padding}
        lines={lines}
        markers={buildMapMarkers({
          segments,
          camera: camera.forLayout,
          selectedId,
          palette,
          locale,
          onSelect: selectPoint,
        })}
        onCameraChange={camera.reportChange}
        onPress={() => setSelectedId(null)}
        onUnavailable={() =>
          showToast('The map is unavailable. Your route and forecast still show.', {
            bottomOffset: panelHeight + TOUCH_TARGET,
          })
        }
      />
      <ScreenHeader
        title={
          <SegmentedControl<Scope>
            isFloating
            label="Show"
            options={SCOPE_LABELS}
            value={scope}
            onChange={setScope}
          />
        }
        actions={<IconButton icon={ScanIcon} label="Fit the route" onPress={camera.fitRoute} />}
      />
      <View style={[CONTENT_WIDTH_STYLE, styles.attribution]}>
        <WeatherAttribution />
      </View>
      <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
        <MapPanel
          day={day}
          segments={segments}
          points={listMarkerPoints(day.segments, selectedId)}
          selectedId={selectedId}
          onSelect={selectPoint}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  attribution: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
});

export function RouteMapScreen({ route: { params } }: ScreenProps<'RouteMap'>): ReactElement {
  return (
    <TripScope tripId={params.tripId}>
      {(record) => <RouteMap record={record} {...params} />}
    </TripScope>
  );
}
