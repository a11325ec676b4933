import { uniqBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import type { OrderSummary } from '@models/orders/records';
import { UNIT } from '@models/stock/quantities';
import type { Profile } from '../register/register';
import { paragraphs, sentences, type Outcome, type Turn } from '../turn';
import { notYours } from './assetFacts';
import { similarRepairs } from './similarRepairs';
import { assetLabel, naming, orderSource } from './sources';
import { stockOf } from './stock';

const NOTES_QUOTED = { length: 240, separator: ' ', omission: '…' };

const partsOf = (orders: OrderSummary[]) =>
  uniqBy(
    orders.flatMap(({ parts }) => parts).filter(({ qty }) => qty > 0),
    ({ itemId }) => itemId,
  );

const partList = ({ format }: Turn, orders: OrderSummary[]) =>
  partsOf(orders)
    .map(
      ({ itemName, qty, unit }) =>
        `${itemName} (${format.number(qty / UNIT)} ${unit})`,
    )
    .join(', ');

async function withStock(turn: Turn, text: string, orders: OrderSummary[]) {
  const ids = partsOf(orders).map(({ itemId }) => itemId);
  const stock = await stockOf(turn, ids);
  return {
    text: paragraphs(text, stock.text),
    sources: [...orders.map(orderSource), ...stock.sources],
  };
}

export async function pastRepairs(
  turn: Turn,
  asset: Profile | undefined,
): Promise<Outcome> {
  if (!readsAll(turn.actor, 'orderSummaries')) return notYours();
  const { kind, orders } = await similarRepairs(turn, asset);
  if (orders.length === 0) return { text: t('assistant.says.repairs.none') };
  const lines = orders.map(order => {
    const parts = partList(turn, [order]);
    return sentences(
      t('assistant.says.repairs.line', {
        ...naming(order),
        when: dotted(
          kind === 'elsewhere' && order.assetTag,
          turn.format.date(order.endedAt ?? order.createdAt),
        ),
        notes: truncate(order.notes, NOTES_QUOTED),
      }),
      parts && t('assistant.says.repairs.parts', { parts }),
    );
  });
  const heading = t(`assistant.says.repairs.${kind}`, {
    asset: asset && assetLabel(asset),
  });
  return withStock(turn, paragraphs(heading, ...lines), orders);
}

export async function whatToBring(
  turn: Turn,
  asset: Profile | undefined,
): Promise<Outcome> {
  if (!readsAll(turn.actor, 'orderSummaries')) return notYours();
  const orders = (await similarRepairs(turn, asset)).orders.filter(
    order => partsOf([order]).length > 0,
  );
  if (orders.length === 0) return { text: t('assistant.says.repairs.noParts') };
  const parts = partList(turn, orders);
  return withStock(turn, t('assistant.says.repairs.bring', { parts }), orders);
}
