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

/** A catalogue's records in the order in which they were last written. */
export const catalogueChanges = (collection: Catalogue): Query => ({
  collection,
  where: [],
  orderBy: ['syncedAt', 'asc'],
  limit: CATALOGUE_PAGE,
});
