import type { AdminRecords } from './admin/records';
import type { AssetRecords } from './assets/records';
import type { AssistantRecords } from './assistant/records';
import type { ChangeRecords } from './changes/records';
import type { KpiRecords } from './kpi/records';
import type { MediaRecords } from './media/records';
import type { NotificationRecords } from './notifications/records';
import type { OrderRecords } from './orders/records';
import type { PlanningRecords } from './planning/records';
import type { RequestRecords } from './requests/records';
import type { StockRecords } from './stock/records';
import type { SupportRecords } from './support/records';

/** Every Firestore collection, with the record that it holds. */
export interface Records
  extends
    AdminRecords,
    AssetRecords,
    AssistantRecords,
    ChangeRecords,
    KpiRecords,
    MediaRecords,
    NotificationRecords,
    OrderRecords,
    PlanningRecords,
    RequestRecords,
    StockRecords,
    SupportRecords {}

export type Collection = keyof Records;
export type AnyRecord = Records[Collection];

export interface Ref<C extends Collection = Collection> {
  collection: C;
  id: string;
}

/** A record with the collection that it belongs to. */
export interface Filed<C extends Collection = Collection> {
  collection: C;
  record: Records[C];
}

export const refKey = ({ collection, id }: Ref) => `${collection}/${id}`;

/** The shape of stored data, on the server and on devices. Raise it with a migration. */
export const FORMAT_VERSION = 1;
