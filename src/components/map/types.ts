import type { ReactElement } from 'react';

import type { Coordinates } from '../../lib/geo/coordinates';
import type { Camera, Size } from '../../lib/map/camera';

export interface MapLine {
  id: string;
  positions: Coordinates[];
  color: string;
  width: number;
}

export interface MapMarker {
  /** Must change whenever `content` does, because the native map draws a marker only once. */
  key: string;
  position: Coordinates;
  /** Android clips whatever `content` draws outside this box. */
  size: Size;
  /** The fractions of `size` that lie on `position`. */
  anchor: { x: number; y: number };
  zIndex: number;
  label: string;
  content: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  /** The map moves to each new object. Between moves, the user controls the camera. */
  camera: Camera;
  /** The heights that other views cover. The camera centres between them. */
  padding: { top: number; bottom: number };
  /** Later lines draw over earlier ones. */
  lines: MapLine[];
  markers: MapMarker[];
  onCameraChange(camera: Camera): void;
  /** A tap that hit no marker. */
  onPress(): void;
  /** The tiles did not load. Lines and markers still draw. */
  onUnavailable(): void;
}
