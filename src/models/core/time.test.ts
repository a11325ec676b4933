import { dayOf, endOfDay, HOUR, startOfDay } from './time';

test.each([
  ['2027-03-14', 23],
  ['2027-06-01', 24],
  ['2027-11-07', 25],
])('%s lasts %d hours in New York', (day, hours) => {
  const zone = 'America/New_York';
  expect(endOfDay(day, zone) + 1 - startOfDay(day, zone)).toBe(hours * HOUR);
  expect(dayOf(endOfDay(day, zone), zone)).toBe(day);
});
