import { buildDay, buildForecast, buildTrip, PLACES } from '../../../test/builders';
import { layOutMarkers, listMarkerPoints } from './markerLayout';

/** Returns the indexes of the points with a pill, on a segment of 20 points. */
function listPillIndexes({ zoom, snowIndex = -1, selectedIndex = -1 }) {
  const { points } = buildForecast({
    routes: [780],
    weather: (_, index) => (index === snowIndex ? 'snow' : 'clear'),
  }).days[0];
  const sides = layOutMarkers(
    points,
    [],
    { center: PLACES.frisco, zoom },
    points[selectedIndex]?.id ?? null,
  );
  return points.flatMap((point, index) => (sides.has(point.id) ? index : []));
}

it('gives every point a pill when zoomed in', () => {
  expect(listPillIndexes({ zoom: 12 })).toHaveLength(20);
});

it('keeps five pills when all points overlap', () => {
  expect(listPillIndexes({ zoom: 3 })).toHaveLength(5);
});

it('keeps the pill of a hazard', () => {
  expect(listPillIndexes({ zoom: 5, snowIndex: 11 })).toContain(11);
});

it('keeps the pill of the selected point', () => {
  expect(listPillIndexes({ zoom: 5, snowIndex: 11, selectedIndex: 12 })).toContain(12);
});

it('marks a rest stop without dwell once', () => {
  const trip = buildTrip({ days: [buildDay([PLACES.denver, PLACES.vail, PLACES.moab])] });

  expect(
    listMarkerPoints(buildForecast({ trip, routes: [30, 30] }).days[0].segments, null),
  ).toHaveLength(3);
});
