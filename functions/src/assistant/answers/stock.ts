import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import type { Source } from '@models/assistant/records';
import { UNIT } from '@models/stock/quantities';
import { anyOf } from '../language/lists';
import { isNumber } from '../language/terms';
import type { Outcome, Turn } from '../turn';
import { notYours } from './assetFacts';

const SHOWN = 4;
const ASKING = anyOf(
  'stock~, stores?, storeroom, spares?, parts?, on hand, left, available, inventory, shelf, check, level',
  'g',
);

/** What is on hand now, for those who may read stock. */
export async function stockOf({ lookUp, format }: Turn, itemIds: string[]) {
  const items = await lookUp.read('stockItems', itemIds.slice(0, SHOWN));
  const lines = items.map(({ name, onHand, unit, shelf }) =>
    t(`assistant.says.stock.${onHand > 0 ? 'onHand' : 'out'}`, {
      name,
      unit,
      shelf,
      quantity: format.number(onHand / UNIT),
      context: shelf ? 'shelved' : null,
    }),
  );
  return {
    text: lines.join('\n'),
    sources: items.map(({ id, name }): Source => ({
      kind: 'item',
      id,
      label: name,
    })),
  };
}

export async function stockLevel(turn: Turn): Promise<Outcome> {
  if (!readsAll(turn.actor, 'stockItems')) return notYours();
  const found = (await turn.searchItems())
    .search(turn.text.replace(ASKING, ''))
    .filter(({ queryTerms }) =>
      queryTerms.some(term => term.length > (isNumber(term) ? 3 : 1)),
    );
  const most = Math.max(0, ...found.map(({ queryTerms }) => queryTerms.length));
  const best = found.filter(({ queryTerms }) => queryTerms.length === most);
  if (best.length === 0) return { text: t('assistant.says.stock.noMatch') };
  return stockOf(
    turn,
    best.map(({ id }) => String(id)),
  );
}
