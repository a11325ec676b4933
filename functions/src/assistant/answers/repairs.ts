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
import { endedOn, naming, orderSource } from './sources';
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
  const repairs = orders.map(order => {
    const notes = truncate(order.notes, NOTES_QUOTED);
    const detail = dotted(
      order.assetTag,
      endedOn(order, turn.format),
      !text.includes(notes) && notes,
    );
    return { ...orderSource(order), detail };
  });
  return {
    text: paragraphs(text, stock.text),
    sources: [...repairs, ...stock.sources],
  };
}

export async function pastRepairs(
  turn: Turn,
  asset: Profile | undefined,
): Promise<Outcome> {
  if (!readsAll(turn.actor, 'orderSummaries')) return notYours();
  const { kind, orders } = await similarRepairs(turn, asset);
  const [best] = orders;
  if (!best) return { text: t('assistant.says.repairs.none') };
  const parts = partList(turn, [best]);
  const text = sentences(
    t(`assistant.says.repairs.${kind}`, {
      ...naming(best),
      site: best.assetTag ?? best.locationName,
    }),
    `“${truncate(best.notes, NOTES_QUOTED)}”`,
    parts && t('assistant.says.repairs.parts', { parts }),
  );
  return withStock(turn, text, orders);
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
