import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { buildTrip, parseDenverTime } from '../../test/builders';
import { createLoadedStores, waitUntilIdle, type LoadedStores } from '../../test/testServices';
import { listCacheRanges } from '../lib/forecast/samplePoints';
import {
  StoresContext,
  useForecastCache,
  useIsOffline,
  useToday,
  useTripForecast,
  useTripRecord,
} from './hooks';

const trip = buildTrip();
let app: LoadedStores;

beforeEach(async () => {
  app = await createLoadedStores({ trips: [trip] });
});

function StoresProvider({ children }: { children: ReactNode }): ReactNode {
  return <StoresContext value={app.stores}>{children}</StoresContext>;
}

function renderWithStores<Value>(useValue: () => Value): { current: Value } {
  return renderHook(useValue, { wrapper: StoresProvider }).result;
}

test('today is the date on the phone, unless another zone is given', () => {
  const result = renderWithStores(() => [useToday(), useToday('Pacific/Auckland')]);

  expect(result.current).toEqual(['2027-01-13', '2027-01-14']);
});

test('the status of a trip is recomputed as time passes', async () => {
  const result = renderWithStores(() => useTripForecast(app.getRecord(trip.id)));

  await act(async () => app.services.clock.tickTo(parseDenverTime('2027-01-16 00:00')));

  expect(result.current.status).toBe('past');
});

test('a deleted trip has no record', async () => {
  const result = renderWithStores(() => useTripRecord(trip.id));
  expect(result.current?.trip.name).toBe('Ski weekend');

  await act(() => app.stores.trips.getState().deleteTrip(trip.id));

  expect(result.current).toBeUndefined();
});

test('losing the connection counts as offline', () => {
  const result = renderWithStores(useIsOffline);

  act(() => app.services.network.setConnected(false));

  expect(result.current).toBe(true);
});

test('the forecast cache is read again when it changes', async () => {
  const ranges = listCacheRanges(app.getRecord(trip.id).schedule.segments);
  const result = renderWithStores(() => useForecastCache(ranges));
  await act(waitUntilIdle);
  expect(result.current?.size).toBe(4);

  await act(() => app.stores.trips.getState().clearForecasts());
  await act(waitUntilIdle);

  expect(result.current?.size).toBe(0);
});
