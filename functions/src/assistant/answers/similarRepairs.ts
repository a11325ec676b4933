import { countBy, sortBy, uniq, uniqBy } from 'es-toolkit';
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
const LEADING_WORDS = 2;
const READ_FOR_EACH = 20;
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
    .sort(
      (a, b) =>
        b.shared - a.shared || (b.order.endedAt ?? 0) - (a.order.endedAt ?? 0),
    )
    .slice(0, SHOWN)
    .map(({ order }) => order);
}

/** Those whose titles share the most words, and the latest with a leading word, whose notes may hold the rest. */
function indexedRepairs({ register, lookUp }: Turn, words: Token[]) {
  const lists = words.map(({ term }) => register.repairsWith(term));
  const shared = countBy(lists.flat(), id => id);
  const best = sortBy(Object.entries(shared), [([, count]) => -count]);
  const ids = [
    best.map(([id]) => id),
    ...lists.slice(0, LEADING_WORDS),
  ].flatMap(list => list.slice(0, READ_FOR_EACH));
  return lookUp.read('orderSummaries', uniq(ids));
}

/** A word that is rare in the index may be in repairs too old, or too new, to be there. */
function unindexedRepairs({ register, lookUp }: Turn, words: Token[]) {
  const keys = words
    .slice(0, LEADING_WORDS)
    .filter(({ term }) => register.repairsWith(term).length < READ_FOR_EACH)
    .map(keyOf);
  return keys.length > 0
    ? lookUp.ask(assistantQueries.repairsWorded(keys))
    : [];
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

  const latest = { kind: 'latest' as const, orders: own.slice(0, SHOWN) };
  if (words.length === 0) return latest;

  const sought = [...words, ...tokensOf(asset?.name ?? '').slice(-1)];
  const alike = (orders: OrderSummary[]) =>
    mostAlike(others(orders), sought, Math.min(2, sought.length));
  const indexed = alike(await indexedRepairs(turn, sought));
  const orders =
    indexed.length > 0 ? indexed : alike(await unindexedRepairs(turn, words));
  return orders.length > 0 ? { kind: 'elsewhere' as const, orders } : latest;
}
