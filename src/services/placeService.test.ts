import { PLACES } from '../../test/builders';
import { createStaticClient } from '../../test/fakes/staticClient';
import type { Result } from '../lib/result';
import type { PlaceSuggestion } from '../lib/trip/model';
import { createPlaceService } from './placeService';

function receivePlace(place: object): Promise<Result<PlaceSuggestion[]>> {
  return createPlaceService(createStaticClient([place]).client).searchPlaces('vail', null);
}

test.each([
  ['B&B Zürich', null, '/places?q=B%26B+Z%C3%BCrich'],
  ['vail', PLACES.denver, '/places?q=vail&lat=39.7392&lon=-104.9903'],
  ['🚗\ud83d', null, '/places?q=%F0%9F%9A%97'],
])('a search for %j encodes its query and origin', async (query, origin, expected) => {
  const { client, requests } = createStaticClient([]);

  await createPlaceService(client).searchPlaces(query, origin);

  expect(client.getUri(requests[0])).toBe(expected);
});

test('a result has its name, coordinates, region, kind and time zone', async () => {
  expect(await receivePlace(PLACES.vail)).toEqual({ ok: true, value: [PLACES.vail] });
});

test('a kind from a newer server takes the default icon', async () => {
  const result = await receivePlace({ ...PLACES.vail, kind: 'charger' });

  expect(result).toMatchObject({ value: [{ kind: 'coordinates' }] });
});

test('a zone that the app does not know is replaced by the offset at its longitude', async () => {
  const result = await receivePlace({ ...PLACES.vail, timeZone: 'America/Vail' });

  expect(result).toMatchObject({ value: [{ timeZone: 'Etc/GMT+7' }] });
});

test('coordinates out of range make the response invalid', async () => {
  const result = await receivePlace({ ...PLACES.vail, lon: 181 });

  expect(result).toEqual({ ok: false, failure: { kind: 'invalid-response' } });
});
