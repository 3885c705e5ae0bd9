import { buildPlan, buildTrip, parseDenverTime, PLACES } from '../../test/builders';
import { createFakeWidget } from '../../test/fakes/device';
import { advanceTime, createTestServices } from '../../test/testServices';
import { getElement } from '../lib/collections';
import type { Trip } from '../lib/trip/model';
import type { WidgetTimeline } from '../lib/widget/model';
import { getCurrentContent } from '../lib/widget/timeline';
import { createSettingsStore } from './settingsStore';
import { createTripStore } from './tripStore';
import { createWidgetPublisher } from './widgetPublisher';

/** Stores `trip` with a 30-minute route, whose only sample points are Denver and Vail. */
async function createPublisher(trip: Trip = buildTrip({ id: 'ski' })) {
  const services = { ...(await createTestServices()), widget: createFakeWidget<WidgetTimeline>() };
  const settings = createSettingsStore(services);
  const trips = createTripStore(services, settings);
  await trips.getState().loadTrips();
  await trips.getState().saveTrip(trip, buildPlan({ trip, routes: [30] }).routes);

  async function loadForecasts() {
    const result = await services.weather.fetchForecasts([PLACES.denver, PLACES.vail]);
    if (result.ok) await trips.getState().addForecasts(result.value);
  }
  const { timelines } = services.widget;
  const getPublishedTrips = (time = services.clock.getNow()) =>
    getCurrentContent(getElement(timelines, -1), time).trips;
  const publisher = createWidgetPublisher(services, { trips, settings });
  return { services, settings, trips, publisher, timelines, loadForecasts, getPublishedTrips };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('publishTimeline', () => {
  it.each(['loading', 'failed'] as const)(
    'leaves the widgets unchanged while loadState is %s',
    async (loadState) => {
      const { trips, publisher, timelines } = await createPublisher();
      trips.setState({ loadState });

      await publisher.publishTimeline();

      expect(timelines).toEqual([]);
    },
  );

  it('gives a later occurrence its own forecast from the cache', async () => {
    const { services, publisher, loadForecasts, getPublishedTrips } = await createPublisher(
      buildTrip({ repeatDays: [1, 3] }),
    );
    const tuesday = parseDenverTime('2027-01-19 12:00');
    services.weatherApi.model = (_, hour) => ({ weather_code: hour < tuesday ? 71 : 45 });
    await loadForecasts();

    await publisher.publishTimeline();

    expect(getPublishedTrips()).toMatchObject([{ summary: 'Mon 8:00 AM · Snow' }]);
    expect(getPublishedTrips(tuesday)).toMatchObject([{ summary: 'Tomorrow 8:00 AM · Fog' }]);
  });

  it('resolves when the widget service rejects, and publishes on the next call', async () => {
    const { services, publisher, timelines } = await createPublisher();
    jest.spyOn(services.widget, 'publishTimeline').mockRejectedValueOnce(new Error('disk full'));

    await publisher.publishTimeline();
    await publisher.publishTimeline();

    expect(timelines).toHaveLength(1);
  });
});

describe('startPublishing', () => {
  it('publishes after a trip is deleted', async () => {
    const { services, trips, publisher, getPublishedTrips } = await createPublisher();
    publisher.startPublishing();

    await trips.getState().deleteTrip('ski');
    await advanceTime(services, 300);

    expect(getPublishedTrips()).toEqual([]);
  });

  it('publishes after forecasts arrive', async () => {
    const { services, publisher, loadForecasts, getPublishedTrips } = await createPublisher();
    publisher.startPublishing();

    await loadForecasts();
    await advanceTime(services, 300);

    expect(getPublishedTrips()).toMatchObject([{ conditionLabel: 'Clear' }]);
  });

  it('publishes once for several quick changes of settings', async () => {
    const { services, settings, publisher, timelines, loadForecasts, getPublishedTrips } =
      await createPublisher();
    await loadForecasts();
    publisher.startPublishing();

    await settings.getState().updateSettings({ appearance: 'dark' });
    await settings.getState().updateSettings({ tempUnit: 'F' });
    await advanceTime(services, 300);

    expect(timelines).toMatchObject([{ appearance: 'dark' }]);
    expect(getPublishedTrips()).toMatchObject([{ temperatures: '50°' }]);
  });

  it('publishes nothing once it is stopped', async () => {
    const { services, settings, trips, publisher, timelines } = await createPublisher();
    const stopPublishing = publisher.startPublishing();
    await settings.getState().updateSettings({ tempUnit: 'F' });

    stopPublishing();
    await trips.getState().deleteTrip('ski');
    await advanceTime(services, 300);

    expect(timelines).toEqual([]);
  });
});
