export const priorities = ['low', 'medium', 'high', 'critical'] as const;
export type Priority = (typeof priorities)[number];

export const orderTypes = ['corrective', 'preventive'] as const;
export type OrderType = (typeof orderTypes)[number];

export const openStatuses = [
  'pending',
  'scheduled',
  'inProgress',
  'paused',
] as const;
export const orderStatuses = [...openStatuses, 'closed', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Enough of the asset and place for a request or an order to be read alone. */
export interface WorkSite {
  assetId: string | null;
  assetTag: string | null;
  assetName: string | null;
  locationId: string | null;
  locationName: string | null;
  departmentId: string | null;
  departmentName: string | null;
}

export interface LaborEntry {
  id: string;
  userId: string;
  userName: string;
  start: number;
  /** Null while the clock runs. */
  end: number | null;
  /** The hourly costing rate of that day. */
  rate: number;
}

export interface Step {
  id: string;
  text: string;
  done: boolean;
}

/** A quantity is in thousandths of its unit. */
export interface PartLine {
  itemId: string;
  itemName: string;
  unit: string;
  qty: number;
  cost: number;
}
