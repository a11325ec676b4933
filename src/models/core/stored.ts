/** What every record carries. Times are epoch milliseconds and money is in minor units. */
export interface Stored {
  id: string;
  companyId: string;
  /** Rises with every server write, so an older copy never replaces a newer one. */
  rev?: number;
  /** Commit time in microseconds: the cursor that catalogues sync by. */
  syncedAt?: number;
  /** The latest changes applied, so a device never replays one over its own result. */
  changeIds?: string[];
}

/** The last record read from a catalogue, in commit order. */
export interface Cursor {
  syncedAt: number;
  id: string;
}
