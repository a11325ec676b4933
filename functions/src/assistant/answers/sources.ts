import type { Format } from '@i18n/format';
import { orderNumber } from '@i18n/orderWords';
import type { Source } from '@models/assistant/records';
import type { OrderSummary } from '@models/orders/records';
import type { AssetEntry } from '../register/entries';

export const assetLabel = ({ tag, name }: AssetEntry) => `${tag} ${name}`;

export const assetSource = (asset: AssetEntry): Source => ({
  kind: 'asset',
  id: asset.id,
  label: assetLabel(asset),
});

export const orderSource = (order: OrderSummary): Source => ({
  kind: 'order',
  id: order.id,
  label: `${orderNumber(order)} ${order.title}`,
});

export const titledSource =
  (kind: Source['kind']) =>
  ({ id, title }: { id: string; title: string }): Source => ({
    kind,
    id,
    label: title,
  });

export const endedOn = (order: OrderSummary, format: Format) =>
  format.date(order.endedAt ?? order.createdAt);

/** The values by which a sentence names an order. */
export const naming = (order: OrderSummary) => ({
  order: orderNumber(order),
  title: order.title,
});
