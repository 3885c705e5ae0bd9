import { buildLandmark, PLACES } from '../../test/builders';
import { createStaticClient } from '../../test/fakes/staticClient';
import type { Result } from '../lib/result';
import type { Route } from '../lib/trip/route';
import { createRoutingService } from './routingService';

const route: Route = {
  polyline: '_p~iF~ps|U_ulLnnqC',
  distanceMeters: 156_000,
  durationSeconds: 6300,
  landmarks: [
    buildLandmark(),
    buildLandmark({ kind: 'tunnel', name: null, elevationMeters: null }),
  ],
};

function fetchRoute(body: unknown, status?: number): Promise<Result<Route>> {
  return createRoutingService(createStaticClient(body, status).client).fetchRoute(
    PLACES.denver,
    PLACES.vail,
  );
}

test('the request holds the coordinates of both stops and nothing else', async () => {
  const { client, requests } = createStaticClient(route);

  await createRoutingService(client).fetchRoute(PLACES.denver, PLACES.vail);

  expect(requests).toMatchObject([
    {
      method: 'post',
      url: '/route',
      headers: { 'Content-Type': 'application/json' },
      data: '{"from":{"lat":39.7392,"lon":-104.9903},"to":{"lat":39.6403,"lon":-106.3742}}',
    },
  ]);
});

test('a route is returned with its landmarks', async () => {
  expect(await fetchRoute(route)).toEqual({ ok: true, value: route });
});

test.each([
  [422, { code: 'no_road_nearby' }, 'no-road-nearby'],
  [422, { code: 'no_route' }, 'no-route'],
  [429, { code: 'rate_limited' }, 'rate-limited'],
  [500, { code: 'internal_error' }, 'server'],
  [502, null, 'server'],
])('status %d with the body %j is the failure %s', async (status, body, kind) => {
  expect(await fetchRoute(body, status)).toEqual({ ok: false, failure: { kind } });
});

test.each([
  { polyline: '' },
  { polyline: 'not a polyline' },
  { polyline: '_p~iF~ps|U_ul' },
  { durationSeconds: -1 },
  { landmarks: [buildLandmark({ lat: 91 })] },
])('a route with %j is invalid', async (fields) => {
  expect(await fetchRoute({ ...route, ...fields })).toEqual({
    ok: false,
    failure: { kind: 'invalid-response' },
  });
});
