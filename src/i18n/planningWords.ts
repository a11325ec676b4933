import moment from 'moment-timezone';
import type { PlanLogEntry } from '@models/planning/records';
import type { Format } from './format';
import { t } from './translate';

/** A plain date in a fixed pattern, whatever the zone of the device. */
export const plainDay = (day: string, momentPattern = 'D MMM YYYY') =>
  moment.utc(day).format(momentPattern);

export const longDay = (day: string) => plainDay(day, 'dddd D MMMM');

/** "4 – 10 Jan" or "28 Jun – 4 Jul", with the year unless it is this one. */
export function weekText(monday: string, today: string) {
  const first = moment.utc(monday);
  const last = first.clone().add(6, 'days');
  const year = last.isSame(moment.utc(today), 'year') ? '' : ' YYYY';
  const from = first.isSame(last, 'month') ? 'D' : 'D MMM';
  return `${first.format(from)} – ${last.format(`D MMM${year}`)}`;
}

/** "1.5 h": shorter than a duration, and easier to add up by eye. */
export const decimalHours = (hours: number, format: Format) =>
  t('common.time.hours', { hours: format.number(hours) });

export const loadChange = (before: number, added: number, format: Format) => ({
  before: decimalHours(before, format),
  after: decimalHours(before + added, format),
});

export const planLogWords = (entry: PlanLogEntry) => ({
  title: t(`planning.log.${entry.kind}`, {
    count: 'count' in entry ? entry.count : undefined,
    context: 'assetRetired' in entry ? 'retired' : undefined,
  }),
  detail:
    'from' in entry && entry.from !== entry.to
      ? t('planning.log.due', {
          from: plainDay(entry.from),
          to: plainDay(entry.to),
        })
      : null,
});
