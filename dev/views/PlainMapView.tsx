import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';

import type { MapMarker, MapViewProps } from '../../src/components/map/types';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import { projectCoordinates, unprojectOffset, type ScreenOffset } from '../../src/lib/map/camera';
import { getFault } from '../devSettings';
import { PlainMapBackground } from './PlainMapBackground';

const ZOOM_PER_WHEEL_PIXEL = -1 / 300;
const [MIN_ZOOM, MAX_ZOOM] = [2, 18];

function PlainMarker({
  marker,
  offset,
}: {
  marker: MapMarker;
  offset: ScreenOffset;
}): ReactElement {
  const { size, anchor, zIndex, label, content, onPress } = marker;
  const position = {
    left: offset.x - anchor.x * size.width,
    top: offset.y - anchor.y * size.height,
  };
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      style={[styles.marker, size, position, { zIndex }]}
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}

/** Draws the real map's lines and markers without tiles. Drag to pan; pinch or scroll to zoom. */
export function PlainMapView({
  camera,
  padding,
  lines,
  markers,
  onCameraChange,
  onPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [moved, setMoved] = useState({ from: camera, to: camera });
  const current = moved.from === camera ? moved.to : camera;
  const hasTiles = getFault('map') === 'none';

  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (!hasTiles) reportUnavailable();
  }, [hasTiles]);

  function moveCamera(offset: ScreenOffset, zoomChange: number): void {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current.zoom + zoomChange));
    const next = { center: unprojectOffset(offset, current), zoom };
    setMoved({ from: camera, to: next });
    onCameraChange(next);
  }

  function toScreen(position: Coordinates): ScreenOffset {
    const { x, y } = projectCoordinates(position, current);
    return { x: x + width / 2, y: y + (height + padding.top - padding.bottom) / 2 };
  }

  const zoomCamera = (zoomChange: number): void => moveCamera({ x: 0, y: 0 }, zoomChange);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => moveCamera({ x: -changeX, y: -changeY }, 0)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomCamera(Math.log2(scaleChange))),
  );
  const browserProps = {
    onWheel: ({ deltaY }: WheelEvent) => zoomCamera(deltaY * ZOOM_PER_WHEEL_PIXEL),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="map" style={[StyleSheet.absoluteFill, styles.map]} {...browserProps}>
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onPress}
        >
          {hasTiles && <PlainMapBackground />}
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {lines.map((line) => (
              <Polyline
                key={line.id}
                testID={`line/${line.id}`}
                points={line.positions
                  .map(toScreen)
                  .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
                  .join(' ')}
                fill="none"
                stroke={line.color}
                strokeWidth={line.width}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </Pressable>
        {markers.map((marker) => (
          <PlainMarker key={marker.key} marker={marker} offset={toScreen(marker.position)} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute' },
});
