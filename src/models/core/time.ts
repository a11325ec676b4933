import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A plain date, as YYYY-MM-DD. */
export type Day = string;
const DAY_PATTERN = 'YYYY-MM-DD';

export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;

export const dayOf = (at: number, zone: string): Day =>
  moment.tz(at, zone).format(DAY_PATTERN);

export const timeOfDay = (at: number, zone: string) =>
  moment.tz(at, zone).format('HH:mm');

export const instantAt = (day: Day, time: string, zone: string) =>
  moment.tz(`${day} ${time}`, `${DAY_PATTERN} HH:mm`, zone).valueOf();

export const addDays = (day: Day, days: number): Day =>
  moment.utc(day).add(days, 'days').format(DAY_PATTERN);

export const startOfDay = (day: Day, zone: string) =>
  instantAt(day, '00:00', zone);

export const endOfDay = (day: Day, zone: string) =>
  startOfDay(addDays(day, 1), zone) - 1;
