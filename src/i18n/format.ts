import moment from 'moment-timezone';
import { t } from './translate';

const LOCALE = 'en-US';
const NEAR_DAYS = { '-1': 'yesterday', '0': 'today', '1': 'tomorrow' } as const;

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts of a line of facts, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const minorDigits = (currency: string) =>
  new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
  }).resolvedOptions().maximumFractionDigits ?? 2;

/** "55 min", "2 h 10", "3 days 4 h". Work is counted in hours however long it runs. */
export function durationText(
  milliseconds: number,
  largest: 'days' | 'hours' = 'days',
) {
  const minutes = Math.round(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t('common.time.minutes', { minutes });
  if (hours < 48 || largest === 'hours') {
    const rest = minutes % 60;
    return t(rest ? 'common.time.hoursMinutes' : 'common.time.hours', {
      hours,
      minutes: String(rest).padStart(2, '0'),
    });
  }
  const days = t('common.time.days', { count: Math.floor(hours / 24) });
  return hours % 24 && hours < 240
    ? `${days} ${t('common.time.hours', { hours: hours % 24 })}`
    : days;
}

/** One rounded unit: "12 min", "3 h", "1 day". */
export function roughDuration(milliseconds: number) {
  const minutes = Math.max(1, Math.floor(milliseconds / 60_000));
  if (minutes < 60) return t('common.time.minutes', { minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('common.time.hours', { hours })
    : t('common.time.days', { count: Math.floor(hours / 24) });
}

/** Dates in the company's zone and money in its currency, as of one moment. */
export function formatFor(
  { timeZone, currency }: { timeZone: string; currency: string },
  now: number,
) {
  const local = (at: number) => moment.tz(at, timeZone);
  const today = local(now).format('YYYY-MM-DD');
  const moneyDigits = minorDigits(currency);
  const amounts = new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
  });
  const numbers = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 3 });

  /** A plain date, for the middle of a sentence: "today", "Mon 11 Jan", "3 Mar 2024". */
  function day(plain: string) {
    const date = moment.utc(plain);
    const away = String(date.diff(moment.utc(today), 'days'));
    if (away in NEAR_DAYS)
      return t(`common.time.${NEAR_DAYS[away as keyof typeof NEAR_DAYS]}`);
    return date.format(
      plain.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'D MMM YYYY',
    );
  }
  const date = (at: number) => day(local(at).format('YYYY-MM-DD'));
  const time = (at: number) => local(at).format('HH:mm');
  const dateTime = (at: number) => `${date(at)}, ${time(at)}`;

  return {
    now,
    today,
    timeZone,
    currency,
    moneyDigits,
    day,
    date,
    time,
    dateTime,
    /** The time alone if it is today. */
    stamp: (at: number) =>
      local(at).format('YYYY-MM-DD') === today ? time(at) : dateTime(at),
    pattern: (at: number, momentPattern: string) =>
      local(at).format(momentPattern),
    ago(at: number) {
      if (now - at < 60_000) return t('common.time.justNow');
      return now - at < 7 * 86_400_000
        ? t('common.time.ago', { length: roughDuration(now - at) })
        : date(at);
    },
    money: (minorUnits: number) =>
      amounts.format(minorUnits / 10 ** moneyDigits),
    number: (value: number) => numbers.format(value),
  };
}

export type Format = ReturnType<typeof formatFor>;
