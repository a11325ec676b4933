import type { Cursor } from '../core/stored';
import { MINUTE } from '../core/time';
import type { Query } from './query';

/** The collections that a device keeps whole. Their records are never deleted, so a cursor misses nothing. */
export const catalogues = [
  'colleagues',
  'departments',
  'locations',
  'assets',
  'assetCards',
  'stockItems',
  'plans',
] as const;

export type Catalogue = (typeof catalogues)[number];

export const CATALOGUE_PAGE = 1000;

/**
 * A write is stamped when it arrives, and may commit after one that arrived later. So a kept
 * cursor stays a minute behind a time that the server is known to have reached.
 */
export function settledCursor(reached: Cursor, serverTime: number): Cursor {
  const settled = Math.max(reached.syncedAt, serverTime * 1000) - MINUTE * 1000;
  return reached.syncedAt <= settled
    ? reached
    : { syncedAt: settled, id: reached.id };
}

/** A catalogue's records in the order in which they were last written. */
export const catalogueChanges = (collection: Catalogue): Query => ({
  collection,
  where: [],
  orderBy: ['syncedAt', 'asc'],
  limit: CATALOGUE_PAGE,
});
