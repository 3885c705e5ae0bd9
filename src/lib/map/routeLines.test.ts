import { buildForecast } from '../../../test/builders';
import { buildRouteLines } from './routeLines';

function buildLines(options) {
  return buildRouteLines(buildForecast(options).days[0].segments);
}

it('has one line for each run of a condition', () => {
  expect(
    buildLines({ routes: [120], weather: ['clear', 'snow', 'snow'] }).map((line) => line.condition),
  ).toEqual(['clear', 'snow', 'clear']);
});

it('changes colour halfway between two sample points', () => {
  const [first, second] = buildLines({ routes: [30], weather: ['clear', 'snow'] });

  expect([first.positions.at(-1).lon, second.positions[0].lon]).toEqual([
    expect.closeTo(-105.6823, 3),
    expect.closeTo(-105.6823, 3),
  ]);
});

it('joins the stops directly when the route is missing', () => {
  expect(buildLines({ routes: [null] })).toMatchObject([
    { condition: null, positions: [{ name: 'Denver' }, { name: 'Vail' }] },
  ]);
});
