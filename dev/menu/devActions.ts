import type { Stores } from '../../src/stores/createStores';
import { devSettings, type DevSettings } from '../devSettings';
import { createSampleTrips, type SampleSet } from '../sampleTrips';

export async function loadSampleTrips(
  { clock, trips, refresh }: Stores,
  sampleSet: SampleSet,
): Promise<void> {
  for (const trip of createSampleTrips(sampleSet, clock.getState().updateNow()))
    await trips.getState().saveTrip(trip);
  for (const tripId of trips.getState().records.keys()) void refresh.getState().refreshTrip(tripId);
}

/** Stores every trip again without its routes, as needed after importing other roads. */
export async function reloadRoutes({ trips, refresh }: Stores): Promise<void> {
  devSettings.setState({ hasStraightLineRoutes: false });
  for (const { trip } of trips.getState().records.values()) {
    await trips.getState().deleteTrip(trip.id);
    await trips.getState().saveTrip(trip);
    void refresh.getState().refreshTrip(trip.id, { mode: 'manual' });
  }
}

/** Clears the forecasts first, so that sample weather never passes for live weather. */
export async function switchWeatherSource(
  { trips, refresh }: Stores,
  weatherSource: DevSettings['weatherSource'],
): Promise<void> {
  await trips.getState().clearForecasts();
  devSettings.setState({ weatherSource });
  void refresh.getState().refreshAllTrips();
}
