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
  openDowntime: Pick<Downtime, 'id' | 'orderId' | 'start'> | null;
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
  /** On a void: the entry that it undoes. */
  voidsSeq: number | null;
  at: number;
  recordedAt: number;
  userId: string;
  userName: string;
  note: string;
}

export interface Downtime extends Stored {
  assetId: string;
  orderId: string | null;
  kind: 'breakdown' | 'planned';
  start: number;
  end: number | null;
  cause: string;
  /** The asset's hourly cost on that day. */
  costPerHour: number;
}

export interface AssetRecords {
  departments: Department;
  locations: Location;
  assets: Asset;
  assetCards: AssetCard;
  transfers: Transfer;
  downtimes: Downtime;
}
