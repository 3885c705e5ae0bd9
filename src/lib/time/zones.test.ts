import { getZoneAbbreviation, resolveTimeZone, toTimestamp } from './zones';

test('a time that the clocks repeat means its first instance', () => {
  const timestamp = toTimestamp('2027-11-07', '01:30', 'America/Denver');

  expect(timestamp).toBe(Date.parse('2027-11-07T07:30Z'));
});

test('a midnight that the clocks skip stays on its date', () => {
  const timestamp = toTimestamp('2027-09-05', '00:00', 'America/Santiago');

  expect(timestamp).toBe(Date.parse('2027-09-05T04:00Z'));
});

test('an unknown zone is rejected by name', () => {
  expect(() => toTimestamp('2027-01-15', '08:00', 'Mars/Olympus')).toThrow('"Mars/Olympus"');
});

test('a zone without letters is abbreviated by its offset', () => {
  expect(getZoneAbbreviation(Date.parse('2027-01-15'), 'America/Sao_Paulo')).toBe('UTC-03');
});

test.each([
  [-105, '2027-01-15T15:00Z'],
  [0, '2027-01-15T08:00Z'],
  [180, '2027-01-14T20:00Z'],
  [-180, '2027-01-15T20:00Z'],
])('an unknown zone at longitude %d falls back to its solar offset', (lon, expected) => {
  const timeZone = resolveTimeZone('Mars/Olympus', lon);

  expect(toTimestamp('2027-01-15', '08:00', timeZone)).toBe(Date.parse(expected));
});
