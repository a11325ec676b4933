import type { Cursor, Stored } from '../core/stored';
import type { Bookmark } from '../queries/bookmark';

/** The collections that figures are made from. None of them ever loses a record. */
export type Source =
  'assets' | 'transfers' | 'downtimes' | 'orders' | 'requests' | 'consumptions';

/** A company's facts: how far each source has been read, and the pages of each book. */
export interface KpiDigest extends Stored {
  format: number;
  cursors: Partial<Record<Source, Cursor & Bookmark>>;
  books: Record<string, string[]>;
}

/** Part of a compressed book. A page is never changed, only replaced by one with a new id. */
interface KpiPage extends Stored {
  packed: string;
}

/** The compressed sums of one month, or of each of its days. */
interface KpiSummary extends KpiPage {
  /** A hash of all that it was made from. */
  basis: string;
}

export interface KpiRecords {
  kpiDigests: KpiDigest;
  kpiPages: KpiPage;
  kpiSummaries: KpiSummary;
}
