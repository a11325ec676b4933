import { HOUR } from '../core/time';
import { correctedTime } from './protocol';

const now = Date.UTC(2027, 5, 1);

test.each([
  ['a right clock is believed', now - HOUR, now - 2000, now - HOUR],
  ['a fast clock is set back', now + 2 * HOUR, now + 3 * HOUR, now - HOUR],
  ['nothing happens in the future', now + HOUR, now, now],
  ['a clock that had been reset gives the time of arrival', HOUR, now, now],
])('%s', (_, at, sentAt, expected) => {
  expect(correctedTime(at, sentAt, now)).toBe(expected);
});
