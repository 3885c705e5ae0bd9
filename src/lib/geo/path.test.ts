import { encode } from '@googlemaps/polyline-codec';

import { decodePath, getPositionAt, slicePath, type Path } from './path';

function buildPath(...vertices: [lat: number, lon: number][]): Path {
  return decodePath(encode(vertices));
}

test('a polyline is decoded at precision 5', () => {
  expect(decodePath('_p~iF~ps|U_ulLnnqC')).toMatchObject([
    { lat: 38.5, lon: -120.2 },
    { lat: 40.7, lon: -120.95 },
  ]);
});

test('a position is found by distance, however the vertices are spaced', () => {
  const path = buildPath([0, 0], [0.1, 0], [0.2, 0], [4, 0]);

  expect(getPositionAt(path, 0.5).lat).toBeCloseTo(2);
});

test('a position follows a bend in the road', () => {
  const path = buildPath([1, 0], [0, 0], [0, 1]);

  expect(getPositionAt(path, 0.75)).toEqual({ lat: 0, lon: expect.closeTo(0.5) });
});

test('a path of zero length has its one position everywhere', () => {
  expect(getPositionAt(buildPath([5, 6], [5, 6]), 0.5)).toEqual({ lat: 5, lon: 6 });
});

test('a path takes the short way across the antimeridian', () => {
  expect(getPositionAt(buildPath([0, 179], [0, -179]), 0.75).lon).toBeCloseTo(-179.5);
});

test('a slice keeps the vertices between its ends', () => {
  const slice = slicePath(buildPath([0, 0], [1, 0], [2, 0], [4, 0]), 0.125, 0.75);

  expect(slice.map(({ lat }) => lat.toFixed(2))).toEqual(['0.50', '1.00', '2.00', '3.00']);
});
