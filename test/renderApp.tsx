import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';

import { App } from '../src/App';
import type { MapViewProps } from '../src/components/map/types';
import type { DateTimePickerProps } from '../src/components/pickers/types';
import type { Trip } from '../src/lib/trip/model';
import type { FakeWeatherApi } from './fakes/weatherApi';
import {
  createLoadedStores,
  createTestServices,
  waitUntilIdle,
  type LoadedStoreOptions,
  type TestServices,
} from './testServices';

function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Picker" onChangeText={onConfirm} />;
}

interface RenderOptions extends LoadedStoreOptions {
  weather?: FakeWeatherApi['model'];
  findRoute?: TestServices['routingApi']['findRoute'];
  initialUrl?: string;
}

beforeEach(() => jest.useFakeTimers());

/** Runs `action`, then the background work and the timers of the next half second. */
export async function runAndSettle(action: () => void = () => {}) {
  await act(async () => {
    action();
    await waitUntilIdle();
  });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Renders the whole app on fake services. */
export async function renderApp({
  weather,
  findRoute,
  initialUrl,
  ...options
}: RenderOptions = {}) {
  const services = options.services ?? (await createTestServices(options));
  if (weather) services.weatherApi.model = weather;
  if (findRoute) services.routingApi.findRoute = findRoute;
  const loadedStores = await createLoadedStores({ ...options, services });
  const links = {
    getInitialURL: async () => initialUrl,
    addEventListener: () => ({ remove() {} }),
  };
  render(
    <App
      stores={loadedStores.stores}
      views={{ MapView: FakeMapView, DateTimePicker: FakeDateTimePicker }}
      links={links}
    />,
  );
  await runAndSettle();
  return {
    ...loadedStores,
    listTrips: () =>
      [...loadedStores.stores.trips.getState().records.values()].map(({ trip }) => trip),
  };
}

export function renderTripDetail(trip: Trip, options: RenderOptions = {}) {
  return renderApp({ trips: [trip], initialUrl: `fairmile://trips/${trip.id}`, ...options });
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

export function pressControl(role: string, name: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export function typeText(label: string, text: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
