import type { FormerCost } from '../core/formerCosts';
import type { Stored } from '../core/stored';
import type { Day } from '../core/time';

export interface Department extends Stored {
  name: string;
  archived: boolean;
}

export interface Location extends Stored {
  name: string;
  parentId: string | null;
  qrCode: string;
  archived: boolean;
  /** How many places lie one level inside it, two levels inside it, and so on. */
  innerCounts?: number[];
}

export const lifecycles = ['active', 'down', 'inRepair', 'retired'] as const;
export type Lifecycle = (typeof lifecycles)[number];

/** What a requester may know of an asset: no costs. */
export interface AssetCard extends Stored {
  tag: string;
  name: string;
  category: string;
  departmentId: string;
  locationId: string;
  lifecycle: Lifecycle;
  qrCode: string;
  /** What a sticker that was already on the machine reads as. */
  stickerCode: string | null;
  openRequestIds: string[];
  openOrderIds: string[];
}

export interface Asset extends AssetCard {
  manufacturer: string;
  serial: string;
  installDate: Day | null;
  downtimeCostPerHour: number;
  createdAt: number;
  /** The number of the latest entry in its log. */
  logSeq: number;
  /** Who wrote that entry, and by which change. */
  lastEntry: Pick<Transfer, 'kind' | 'userName'> & { changeId: string };
  /** The latest entry that still counts: neither undone nor an undoing. */
  standing: Pick<Transfer, 'seq' | 'kind' | 'at'>;
  openDowntime: Pick<
    Downtime,
    'id' | 'orderId' | 'orderNumber' | 'start'
  > | null;
  planIds: string[];
}

/** One entry of an asset's append-only log, with the names as they were then. */
export interface Transfer extends Stored {
  assetId: string;
  assetTag: string;
  assetName: string;
  seq: number;
  kind:
    | 'registered'
    | 'transferred'
    | 'moved'
    | 'voided'
    | 'retired'
    | 'reinstated';
  fromDeptId: string | null;
  fromDeptName: string | null;
  fromLocationId: string | null;
  fromLocationName: string | null;
  toDeptId: string;
  toDeptName: string;
  toLocationId: string;
  toLocationName: string;
  /** Both departments, so that one query finds what came and what left. */
  deptIds: string[];
  /** The entry that stood before this one, which an undo returns to. */
  followsSeq: number | null;
  /** On a void: the entry that it undoes. */
  voidsSeq: number | null;
  at: number;
  recordedAt: number;
  userId: string;
  userName: string;
  note: string;
}

export const downtimeKinds = ['breakdown', 'planned'] as const;

export interface Downtime extends Stored {
  assetId: string;
  orderId: string | null;
  orderNumber: number | null;
  kind: (typeof downtimeKinds)[number];
  start: number;
  end: number | null;
  cause: string;
  /** The asset's hourly cost on that day. */
  costPerHour: number;
  /** When it was first entered, and by whom. No correction changes these. */
  recordedAt: number;
  userName: string;
  /** Entered by mistake: it stays on show, and counts in no figure. */
  voided: boolean;
  corrections: Correction[];
}

export interface Correction {
  at: number;
  userName: string;
  reason: string;
  before: Pick<Downtime, 'kind' | 'start' | 'end' | 'cause'>;
}

export type Span = Pick<Downtime, 'id' | 'start' | 'end'>;

/** What the server needs to place a new downtime without a query. Its id is the asset's. */
export interface DowntimeBook extends Stored {
  spans: Span[];
  /** Oldest first: each cost held on the days before `until`. */
  formerCosts: FormerCost[];
}

export interface AssetRecords {
  departments: Department;
  locations: Location;
  assets: Asset;
  assetCards: AssetCard;
  transfers: Transfer;
  downtimes: Downtime;
  downtimeBooks: DowntimeBook;
}
