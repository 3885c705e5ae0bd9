import type { MapStyleElement } from 'react-native-maps';

import { DARK_PALETTE } from '../../theme/palettes';

const HIDDEN_FEATURES: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

/** Desaturated, so that the only strong colours are the weather's. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  { stylers: [{ saturation: -45 }] },
  ...HIDDEN_FEATURES,
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: '#1A1F3A' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: DARK_PALETTE.secondaryText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: DARK_PALETTE.background }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#1B2E3B' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: DARK_PALETTE.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#0C1024' }] },
  ...HIDDEN_FEATURES,
];
