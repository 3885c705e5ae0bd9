import type { MapLine, MapMarker } from '../../components/map/types';
import { getElement } from '../../lib/collections';
import type { SegmentForecast } from '../../lib/forecast/dayForecast';
import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import { formatPointPosition } from '../../lib/format/hazards';
import { joinParts } from '../../lib/format/text';
import { formatDayTime } from '../../lib/format/times';
import type { Camera, Size } from '../../lib/map/camera';
import {
  layOutMarkers,
  listMarkerPoints,
  MARKER_GAP,
  PILL_SIZE,
  SIDE_DIRECTIONS,
  STOP_LABEL_SIZE,
  type Side,
} from '../../lib/map/markerLayout';
import type { RouteLine } from '../../lib/map/routeLines';
import type { Locale } from '../../lib/settings/settings';
import type { Stop } from '../../lib/trip/model';
import { TOUCH_TARGET } from '../../theme/metrics';
import type { Palette } from '../../theme/palettes';
import { PointDot, PointPill, StopDot, StopLabel } from './markerViews';
import { formatPointWeather } from './pointText';

const DOT_BOX = { size: { width: TOUCH_TARGET, height: TOUCH_TARGET }, anchor: { x: 0.5, y: 0.5 } };
const Z_INDEXES = { stopLabel: 1, stop: 2, dot: 3, pill: 4, selectedPill: 5 };

/** Draws every outline first, so that no outline covers a neighbour's colour. */
export function buildMapLines(routeLines: RouteLine[], palette: Palette): MapLine[] {
  const outlines = routeLines.map(({ id, positions, condition }) => ({
    id: `${id}/outline`,
    positions,
    color: condition ? palette.routeOutline : palette.secondaryText,
    width: condition ? 9 : 3,
  }));
  const fills = routeLines.flatMap(({ id, positions, condition }) =>
    condition ? { id, positions, color: palette.conditions[condition], width: 5 } : [],
  );
  return [...outlines, ...fills];
}

/** Surrounds content with the gap, and anchors the edge that faces its position. */
function getSideBox({ width, height }: Size, side: Side): Pick<MapMarker, 'size' | 'anchor'> {
  const { x, y } = SIDE_DIRECTIONS[side];
  return {
    size: { width: width + 2 * MARKER_GAP, height: height + 2 * MARKER_GAP },
    anchor: { x: (1 - x) / 2, y: (1 - y) / 2 },
  };
}

interface MarkerContext {
  segments: SegmentForecast[];
  camera: Camera;
  selectedId: string | null;
  palette: Palette;
  locale: Locale;
  onSelect(point: ForecastPoint): void;
}

function buildPointMarkers(
  point: ForecastPoint,
  side: Side | undefined,
  { selectedId, locale, onSelect }: MarkerContext,
): MapMarker[] {
  const isSelected = point.id === selectedId;
  const label = joinParts(
    formatPointWeather(point, locale),
    formatDayTime(point.time, locale),
    formatPointPosition(point, locale),
  );
  const common = { position: point, label, onPress: () => onSelect(point) };
  const key = [point.id, label, point.weather.condition, side, isSelected].join();
  const dot = {
    ...common,
    ...DOT_BOX,
    key: `dot,${key}`,
    zIndex: Z_INDEXES.dot,
    content: <PointDot point={point} hasPill={Boolean(side)} />,
  };
  if (!side) return [dot];
  const content = <PointPill point={point} isSelected={isSelected} locale={locale} />;
  const zIndex = isSelected ? Z_INDEXES.selectedPill : Z_INDEXES.pill;
  return [dot, { ...common, ...getSideBox(PILL_SIZE, side), key: `pill,${key}`, zIndex, content }];
}

function buildStopMarkers(stop: Stop, side: Side | undefined): MapMarker[] {
  const common = { position: stop, label: stop.name };
  const dot = {
    ...common,
    ...DOT_BOX,
    key: `stop,${stop.id}`,
    zIndex: Z_INDEXES.stop,
    content: <StopDot />,
  };
  if (!side) return [dot];
  const content = <StopLabel name={stop.name} side={side} />;
  return [
    dot,
    {
      ...common,
      ...getSideBox(STOP_LABEL_SIZE, side),
      key: `label,${stop.id},${side}`,
      zIndex: Z_INDEXES.stopLabel,
      content,
    },
  ];
}

export function buildMapMarkers(context: MarkerContext): MapMarker[] {
  const { segments, camera, selectedId, palette } = context;
  const points = listMarkerPoints(segments, selectedId);
  const stops = [
    getElement(segments, 0).segment.from,
    ...segments.map(({ segment }) => segment.to),
  ];
  const sides = layOutMarkers(points, stops, camera, selectedId);
  return [
    ...stops.flatMap((stop) => buildStopMarkers(stop, sides.get(stop.id))),
    ...points.flatMap((point) => buildPointMarkers(point, sides.get(point.id), context)),
  ].map((marker) => ({ ...marker, key: `${marker.key},${palette.isDark}` }));
}
