import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type LatLng,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '../../lib/geo/coordinates';
import type { Camera } from '../../lib/map/camera';
import { useTheme } from '../../theme/useTheme';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyles';
import type { MapLine, MapMarker, MapViewProps } from './types';

/** Google Maps reports when its tiles have loaded, but not when they fail. */
const TILE_TIMEOUT_MS = 10_000;
/** The time that SVG content gets to draw after its layout. */
const MARKER_DRAW_MS = 500;
const CAMERA_ANIMATION_MS = 300;

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Tracks view changes only until drawn: left on it stutters, and off too early it stays blank. */
function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [phase, setPhase] = useState<'mounted' | 'laid-out' | 'drawn'>('mounted');
  useEffect(() => {
    if (phase !== 'laid-out') return;
    const timer = setTimeout(() => setPhase('drawn'), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={marker.anchor}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={phase !== 'drawn'}
      onPress={marker.onPress}
    >
      <View collapsable={false} style={marker.size} onLayout={() => setPhase('laid-out')}>
        {marker.content}
      </View>
    </Marker>
  );
}

const NativeLine = memo(function NativeLine({
  line,
  zIndex,
}: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  return (
    <Polyline
      coordinates={line.positions.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={zIndex}
    />
  );
});

export function NativeMapView({
  camera,
  padding,
  lines,
  markers,
  onCameraChange,
  onPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const reducesMotion = useReducedMotion();
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    if (reducesMotion) mapRef.current?.setCamera(toGoogleCamera(camera));
    else mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
  }, [isReady, camera, reducesMotion]);

  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (hasTiles) return;
    const timer = setTimeout(() => reportUnavailable(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles]);

  async function reportCamera(): Promise<void> {
    // getCamera rejects if the map unmounts first.
    const current = await mapRef.current?.getCamera().catch(() => null);
    if (current?.zoom === undefined) return;
    onCameraChange({
      center: { lat: current.center.latitude, lon: current.center.longitude },
      zoom: current.zoom,
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      customMapStyle={useTheme().isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // The padding keeps Google's logo uncovered. Android can apply it only to a ready map.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasTiles(true)}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
    >
      {lines.map((line, index) => (
        <NativeLine key={line.id} line={line} zIndex={index} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
