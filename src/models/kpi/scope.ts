import { z } from 'zod';
import type { Refusal } from '../changes/refusal';
import { instantField, optionalId } from '../core/fields';
import { DAY } from '../core/time';
import type { Span } from './periods';
import type { Share } from './tally';

/** Stands for a department id, to ask for the work that has none. */
export const NO_DEPARTMENT = 'none';
const LONGEST_YEARS = 5;

export const rangeSchema = z.object({ from: instantField, to: instantField });

export const scopeSchema = rangeSchema.extend({
  departmentId: optionalId,
  assetId: optionalId,
});

export type Scope = z.output<typeof scopeSchema>;

export function faultIn({ from, to }: Span, now: number): Refusal | null {
  if (to <= from) return { code: 'kpi.backwards', field: 'to' };
  if (from > now) return { code: 'kpi.future', field: 'from' };
  return to - from > LONGEST_YEARS * 366 * DAY
    ? { code: 'kpi.tooLong', field: 'from', values: { years: LONGEST_YEARS } }
    : null;
}

export const departmentOf = (share: Share) =>
  share.departmentId ?? NO_DEPARTMENT;

export const inScope =
  ({ departmentId, assetId }: Scope) =>
  (share: Share) =>
    (!departmentId || departmentOf(share) === departmentId) &&
    (!assetId || share.assetId === assetId);
