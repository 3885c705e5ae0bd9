import { buildDay, buildTrip, parseDenverTime, PLACES } from '../../test/builders';
import { createLoadedStores, waitUntilIdle, type LoadedStores } from '../../test/testServices';
import { updateRestStop } from '../lib/draft/draft';
import { hasUnsavedChanges, type DraftState } from './draftStore';

const { aspen, denver, frisco, glenwoodSprings, moab, vail } = PLACES;
let app: LoadedStores;

function getDraftState(): DraftState {
  return app.stores.draft.getState();
}

test.each([
  ['Pacific/Honolulu', '2027-01-14'],
  ['Pacific/Auckland', '2027-01-15'],
])('on a phone in %s a new trip starts tomorrow, on %s', async (timeZone, expected) => {
  app = await createLoadedStores({
    locale: { timeZone },
    now: parseDenverTime('2027-01-13 20:00'),
  });

  getDraftState().openDraft();

  expect(getDraftState().draft.startDate).toBe(expected);
});

describe('a new trip with a name and two picked places', () => {
  beforeEach(async () => {
    app = await createLoadedStores();
    getDraftState().openDraft();
    getDraftState().updateDraft((draft) => ({ ...draft, name: 'Ski day' }));
    getDraftState().setStopPlace(0, { kind: 'start' }, denver);
    getDraftState().setStopPlace(0, { kind: 'end' }, vail);
    await waitUntilIdle();
  });

  test('has its route before Save, and is not stored', async () => {
    expect(getDraftState().routes.size).toBe(1);
    expect(await app.services.database.countRows('trips')).toBe(0);
  });

  test('gets its forecast after Save, without a second route request', async () => {
    const saveState = await getDraftState().saveDraft();
    await waitUntilIdle();

    expect(saveState).toBe('saved');
    expect(app.getForecast(getDraftState().draft.id).summary.isComplete).toBe(true);
    expect(app.services.routingApi.requests).toHaveLength(1);
  });

  test('has unsaved changes until Save', async () => {
    expect(hasUnsavedChanges(getDraftState())).toBe(true);

    await getDraftState().saveDraft();

    expect(hasUnsavedChanges(getDraftState())).toBe(false);
  });

  test('is not stored while a day lacks its end', async () => {
    getDraftState().setDayCount(2);

    expect(await getDraftState().saveDraft()).toBe('invalid');
    expect(await app.services.database.countRows('trips')).toBe(0);
  });

  test('is stored once by a double tap on Save', async () => {
    const saveStates = await Promise.all([
      getDraftState().saveDraft(),
      getDraftState().saveDraft(),
    ]);

    expect(saveStates).toEqual(['saved', 'saving']);
    expect(await app.services.database.countRows('trips')).toBe(1);
  });

  test('is stored once when the second tap follows a finished save', async () => {
    await getDraftState().saveDraft();
    await getDraftState().saveDraft();

    expect(await app.services.database.countRows('trips')).toBe(1);
  });

  test('keeps its draft after a failed save, and can be saved again', async () => {
    app.services.database.failingSql = /INTO stops/;
    expect(await getDraftState().saveDraft()).toBe('failed');
    app.services.database.failingSql = null;

    await getDraftState().saveDraft();

    expect(app.getRecord(getDraftState().draft.id).trip.name).toBe('Ski day');
  });

  test('does not mark another draft as saved that was opened during its save', async () => {
    const save = getDraftState().saveDraft();

    getDraftState().openDraft();
    await save;

    expect(getDraftState().saveState).toBe('unsaved');
  });
});

describe('editing a stored trip of four segments', () => {
  const trip = buildTrip({ days: [buildDay([denver, frisco, vail, glenwoodSprings, moab])] });
  const stopId = trip.days[0]!.stops[2]!.id;

  beforeEach(async () => {
    app = await createLoadedStores({ trips: [trip] });
    getDraftState().openDraft(trip.id);
  });

  test.each([
    ['after they arrive', waitUntilIdle],
    ['while they load', async () => {}],
  ])('moving a rest stop requests 2 routes, with Save tapped %s', async (_, waitBeforeSave) => {
    getDraftState().setStopPlace(0, { kind: 'rest', stopId }, aspen);
    await waitBeforeSave();

    await getDraftState().saveDraft();
    await waitUntilIdle();

    expect(app.services.routingApi.requests).toHaveLength(2);
    expect(app.getForecast(trip.id).totals.missingRouteCount).toBe(0);
  });

  test('changing a dwell time makes no request', async () => {
    getDraftState().updateDay(0, (day) => updateRestStop(day, stopId, { dwellMinutes: 120 }));

    await getDraftState().saveDraft();

    const { services, getForecast } = await createLoadedStores({ services: app.services });
    expect([...services.routingApi.requests, ...services.weatherApi.requests]).toEqual([]);
    expect(getForecast(trip.id).trip.days[0]?.stops[2]?.dwellMinutes).toBe(120);
  });

  test('stops under 100 m apart request no route between them', async () => {
    getDraftState().setStopPlace(0, { kind: 'end' }, glenwoodSprings);
    await waitUntilIdle();

    expect(app.services.routingApi.requests).toEqual([]);
  });

  test('leaving without Save changes nothing', async () => {
    getDraftState().setStopPlace(0, { kind: 'end' }, aspen);
    await waitUntilIdle();

    getDraftState().openDraft(trip.id);

    expect(getDraftState().draft.days[0]?.end?.name).toBe('Moab');
    expect(hasUnsavedChanges(getDraftState())).toBe(false);
  });
});
