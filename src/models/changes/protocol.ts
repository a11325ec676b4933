import { z } from 'zod';
import { idField, limits } from '../core/fields';
import { DAY, MINUTE } from '../core/time';
import type { Filed } from '../records';
import type { Refusal } from './refusal';

export const changeSchema = z.object({
  id: idField.max(64),
  name: z.string().max(limits.name),
  input: z.record(z.string(), z.unknown()),
  /** When it happened, by the device's clock. */
  at: z.number().int(),
  /** The version of the subject that the user saw confirmed. */
  version: z.number().int().nullable(),
  /** The change before it on the same subject, whose resulting version it builds on. */
  after: idField.nullable(),
});

export const batchSchema = z.object({
  /** Whose queue this is. A batch sent under anyone else's sign-in is refused. */
  userId: idField,
  companyId: idField,
  sentAt: z.number().int(),
  changes: z.array(changeSchema).min(1).max(limits.changesPerCall),
});

export type Change = z.infer<typeof changeSchema>;
export type Batch = z.infer<typeof batchSchema>;

export type Outcome = { id: string } & (
  | { status: 'applied'; version: number | null; records: Filed[] }
  | {
      status: 'refused';
      refusal: Refusal;
      version: number | null;
      records: Filed[];
    }
  /** The server failed; the same change may be sent again. */
  | { status: 'failed' }
  /** Not tried, because an earlier change did not go through. */
  | { status: 'skipped' }
);

/** A smaller gap between the clocks cannot be told from time spent on the network. */
const CLOCK_TOLERANCE = MINUTE / 2;

/** Anything older was stamped by a clock that had been reset, and has since been put right. */
const LONGEST_OFFLINE = 365 * DAY;

export function correctedTime(
  deviceAt: number,
  deviceNow: number,
  serverNow: number,
) {
  const offset = serverNow - deviceNow;
  const corrected =
    Math.abs(offset) > CLOCK_TOLERANCE ? deviceAt + offset : deviceAt;
  return serverNow - corrected > LONGEST_OFFLINE
    ? serverNow
    : Math.min(corrected, serverNow);
}
