import { formatFor, type Format } from '@i18n/format';
import type { Company } from '@models/admin/records';

/** A reply is kept, so its dates are written in full: "today" would be wrong tomorrow. */
export function datedFormat(company: Company, now: number): Format {
  const { day, date, dateTime } = formatFor(company, 0);
  return { ...formatFor(company, now), day, date, dateTime };
}
