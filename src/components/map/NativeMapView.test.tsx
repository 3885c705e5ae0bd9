import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palettes';
import { ThemeContext } from '../../theme/useTheme';
import { DARK_MAP_STYLE } from './mapStyles';
import { NativeMapView } from './NativeMapView';

const VAIL = { lat: 39.64, lon: -106.37 };

function renderMap(palette = LIGHT_PALETTE) {
  const marker = {
    key: 'vail',
    position: VAIL,
    size: { width: 98, height: 56 },
    anchor: { x: 0.5, y: 1 },
    zIndex: 4,
    label: 'Snow',
    content: <Text>19°</Text>,
    onPress: jest.fn(),
  };
  const props = {
    camera: { center: VAIL, zoom: 7 },
    padding: { top: 100, bottom: 240 },
    lines: [
      {
        id: 'snow',
        positions: [{ lat: 39.74, lon: -104.99 }, VAIL],
        color: '#5CD0F2',
        width: 5,
      },
    ],
    markers: [marker],
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(
    <ThemeContext value={palette}>
      <NativeMapView {...props} />
    </ThemeContext>,
  );
  return { ...props, marker, map: screen.UNSAFE_getByType(MapView) };
}

function renderReadyMap() {
  const result = renderMap();
  fireEvent(screen.root, 'mapReady');
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

describe('the map', () => {
  it('uses the Google provider', () => {
    expect(renderMap().map.props.provider).toBe('google');
  });

  it('uses the dark style with the dark palette', () => {
    expect(renderMap(DARK_PALETTE).map.props.customMapStyle).toBe(DARK_MAP_STYLE);
  });

  it('has no padding until it is ready', () => {
    expect(renderMap().map.props.mapPadding).toBeUndefined();
  });

  it('is padded clear of the legend once ready', () => {
    expect(renderReadyMap().map.props.mapPadding).toEqual({
      top: 100,
      bottom: 240,
      left: 0,
      right: 0,
    });
  });

  it('draws each line in its colour', () => {
    renderReadyMap();

    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      strokeColor: '#5CD0F2',
      coordinates: [
        { latitude: 39.74, longitude: -104.99 },
        { latitude: 39.64, longitude: -106.37 },
      ],
    });
  });

  it('does not report a marker press as a map press', () => {
    const { map, onPress } = renderReadyMap();

    fireEvent.press(map, { nativeEvent: { action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  it('does not move before the map is ready', () => {
    renderMap();

    expect(MapView.prototype.animateCamera).not.toHaveBeenCalled();
  });

  it('moves to the requested position once the map is ready', () => {
    renderReadyMap();

    expect(MapView.prototype.animateCamera).toHaveBeenCalledWith(
      { center: { latitude: 39.64, longitude: -106.37 }, zoom: 7, heading: 0, pitch: 0 },
      { duration: 300 },
    );
  });

  it('is reported after the user moves it', async () => {
    jest.spyOn(MapView.prototype, 'getCamera').mockResolvedValue({
      center: { latitude: 40, longitude: -105 },
      zoom: 9,
      heading: 0,
      pitch: 0,
    });
    const { map, onCameraChange } = renderReadyMap();

    await act(() => map.props.onRegionChangeComplete());

    expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 40, lon: -105 }, zoom: 9 });
  });
});

describe('a marker', () => {
  it('reports a press', () => {
    const { marker } = renderReadyMap();

    fireEvent.press(screen.UNSAFE_getByType(Marker));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it('tracks view changes until it has a layout', () => {
    renderReadyMap();

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
  });

  it('stops tracking view changes 500 ms after its layout', () => {
    renderReadyMap();

    fireEvent(screen.getByText('19°'), 'layout');
    act(() => jest.advanceTimersByTime(500));

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });
});

describe('tiles', () => {
  it('are reported unavailable after 10 s without loading', () => {
    const { onUnavailable } = renderReadyMap();

    act(() => jest.advanceTimersByTime(10_000));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('are not reported once they have loaded', () => {
    const { map, onUnavailable } = renderReadyMap();

    fireEvent(map, 'mapLoaded');
    act(() => jest.advanceTimersByTime(10_000));

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
