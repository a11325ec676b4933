import { uniqBy } from 'es-toolkit';
import { assistantQueries } from '@models/assistant/queries';
import type { OrderSummary } from '@models/orders/records';
import { searchKeyFor } from '@models/orders/search';
import {
  isFiller,
  isNumber,
  termsOf,
  tokensOf,
  workTerms,
  type Token,
} from '../language/terms';
import type { Profile } from '../register/register';
import type { Turn } from '../turn';

const SHOWN = 3;
const KEYS_ASKED = 2;
const ASKING = new Set(
  termsOf(`time previous previously past history similar happen happened seen show list earlier bring
    part tool solve solved cause problem issue fault order usually wrong`),
);

const tellingWords = (tokens: Token[], known: string[]) =>
  uniqBy(tokens, ({ term }) => term).filter(
    token =>
      token.word.length > 2 &&
      !isFiller(token) &&
      !isNumber(token.term) &&
      !workTerms.has(token.term) &&
      !ASKING.has(token.term) &&
      !known.includes(token.term),
  );

/** A stem may end in a letter that its word lacks, as "noisi" does. */
const keyOf = ({ word, term }: Token) =>
  searchKeyFor(word.startsWith(term) ? term : term.slice(0, -1)) ?? word;

function mostAlike(orders: OrderSummary[], words: Token[], least: number) {
  const scored = uniqBy(orders, ({ id }) => id).map(order => {
    const terms = termsOf(
      [order.title, order.description, order.notes, order.assetName].join(' '),
    );
    const shared = words.filter(({ term }) => terms.includes(term)).length;
    return { order, shared };
  });
  return scored
    .filter(({ shared }) => shared >= least)
    .sort((a, b) => b.shared - a.shared)
    .slice(0, SHOWN)
    .map(({ order }) => order);
}

/** Repairs like the fault in hand: on the same asset if there are any, otherwise anywhere in the company. */
export async function similarRepairs(turn: Turn, asset: Profile | undefined) {
  const { finding, memory, order, lookUp } = turn;
  const known = asset ? termsOf(`${asset.tag} ${asset.name}`) : [];
  const asked = tellingWords(finding.tokens, known);
  const inHand = [
    (memory.assetId ?? undefined) === asset?.id && memory.symptom,
    (order?.assetId ?? undefined) === asset?.id && order?.title,
  ].find(Boolean);
  const words =
    asked.length > 0 ? asked : tellingWords(tokensOf(inHand || ''), known);
  const others = (orders: OrderSummary[]) =>
    orders.filter(({ id }) => id !== order?.id);

  const own = asset
    ? others(
        await lookUp.ask(assistantQueries.closedOn(asset.id, 'corrective')),
      )
    : [];
  const similar = mostAlike(own, words, 1);
  if (similar.length > 0) return { kind: 'similar' as const, orders: similar };

  const worded = await Promise.all(
    words
      .slice(0, KEYS_ASKED)
      .map(word => lookUp.ask(assistantQueries.repairsWorded(keyOf(word)))),
  );
  const sought = [...words, ...tokensOf(asset?.name ?? '').slice(-1)];
  const elsewhere = mostAlike(
    others(worded.flat()),
    sought,
    Math.min(2, sought.length),
  );
  return elsewhere.length > 0
    ? { kind: 'elsewhere' as const, orders: elsewhere }
    : { kind: 'latest' as const, orders: own.slice(0, SHOWN) };
}
