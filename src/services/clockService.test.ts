import { systemClockService } from './clockService';

test('a listener is called once a minute until it unsubscribes', () => {
  jest.useFakeTimers({ now: 0 });
  const times: number[] = [];
  const unsubscribe = systemClockService.subscribe(() => times.push(systemClockService.getNow()));

  jest.advanceTimersByTime(120_000);
  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(times).toEqual([60_000, 120_000]);
});
