import { fitCamera, projectCoordinates } from './camera';

const VIEWPORT = { width: 256, height: 256 };

it('fits 90 degrees of longitude into 256 points at zoom 2', () => {
  expect(
    fitCamera(
      [
        { lat: 0, lon: 0 },
        { lat: 0, lon: 90 },
      ],
      VIEWPORT,
    ).zoom,
  ).toBe(2);
});

it('puts the ends of a north-south route on the edges of the viewport', () => {
  const positions = [
    { lat: 66, lon: -18 },
    { lat: 63, lon: -18 },
  ];

  const camera = fitCamera(positions, VIEWPORT);

  expect(positions.map((position) => Math.round(projectCoordinates(position, camera).y))).toEqual([
    -128, 128,
  ]);
});

it('takes the short way across the antimeridian', () => {
  expect(
    fitCamera(
      [
        { lat: -17, lon: 178 },
        { lat: -17, lon: -179 },
      ],
      VIEWPORT,
    ).center.lon,
  ).toBeCloseTo(179.5);
});

it('limits the zoom for a single position', () => {
  expect(fitCamera([{ lat: 64, lon: -21 }], VIEWPORT).zoom).toBe(15);
});
