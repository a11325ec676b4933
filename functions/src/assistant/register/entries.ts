import type { Bookmark } from '@models/queries/bookmark';

export interface AssetEntry {
  id: string;
  tag: string;
  name: string;
  category: string;
  locationId: string;
  departmentId: string;
}

export interface PlaceEntry {
  id: string;
  name: string;
  parentId: string | null;
}

export interface RepairEntry {
  assetId: string | null;
  title: string;
  endedAt: number;
}

/** The names by which a company's records are found. It holds no costs or quantities. */
export interface Entries {
  assets: Map<string, AssetEntry>;
  locations: Map<string, PlaceEntry>;
  departments: Map<string, PlaceEntry>;
  items: Map<string, { id: string; sku: string; name: string }>;
  repairs: Map<string, RepairEntry>;
}

export type Shelf = keyof Entries;

export interface Summary {
  entries: Entries;
  bookmarks: Partial<Record<Shelf, Bookmark>>;
}

export const emptySummary = (): Summary => ({
  entries: {
    assets: new Map(),
    locations: new Map(),
    departments: new Map(),
    items: new Map(),
    repairs: new Map(),
  },
  bookmarks: {},
});
