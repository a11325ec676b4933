// A ledger is in the order of arrival. These read it in the order that things happened.
import { dropWhile, range, sortBy } from 'es-toolkit';
import type { Scene } from '../changes/command';
import { moveId } from './ledger';
import { averageCost } from './quantities';
import type { StockItem, StockMove } from './records';

/** How much of a ledger a late change reads in its transaction. */
export const MOST_ENTRIES_READ = 500;

type Books = Pick<StockItem, 'onHand' | 'unitCost'>;
type Happening = Pick<StockMove, 'kind' | 'qty' | 'unitCost' | 'at'> &
  Partial<Pick<StockMove, 'counted' | 'balance'>>;

export const entriesAfter = (scene: Scene, item: StockItem, seq: number) =>
  scene.getAll(
    'stockMoves',
    range(seq + 1, item.moveSeq + 1).map(next => moveId(item.id, next)),
  );

function booked(books: Books, move: Happening): Books {
  const { kind, qty, unitCost, balance = 0, counted = balance } = move;
  if (kind === 'count') return { ...books, onHand: counted };
  if (kind === 'revaluation') return { ...books, unitCost };
  return {
    // Below zero only while a receipt has yet to arrive.
    onHand: Math.max(0, books.onHand + qty),
    unitCost: qty > 0 ? averageCost(books, qty, unitCost) : books.unitCost,
  };
}

/** Goods that join others state their own price, and not the average that they met. */
const hidesAverage = ({ kind, qty, balance }: StockMove) =>
  kind === 'correction'
    ? qty < 0
    : (kind === 'receipt' || kind === 'return') && balance > qty;

function recentHistory(scene: Scene, item: StockItem, ...added: Happening[]) {
  const from = Math.max(0, item.moveSeq - MOST_ENTRIES_READ);
  const entries = dropWhile(entriesAfter(scene, item, from), hidesAverage);
  const [first] = entries;
  const start: Books = first
    ? { onHand: first.balance - first.qty, unitCost: first.unitCost }
    : item;
  return {
    start,
    happenings: sortBy<Happening>(
      [...entries.filter(({ kind }) => kind !== 'correction'), ...added],
      ['at'],
    ),
  };
}

/** The least that the books held between this change and the next count. */
export function spareBeforeCount(scene: Scene, item: StockItem) {
  const { start, happenings } = recentHistory(scene, item);
  let books = start;
  let least = Infinity;
  for (const happening of happenings) {
    if (happening.at > scene.at) {
      least = Math.min(least, books.onHand);
      if (happening.kind === 'count') break;
    }
    books = booked(books, happening);
  }
  return Math.min(least, books.onHand);
}

/** The item's average cost, had this receipt or return arrived on time. */
export function costHadItArrived(
  scene: Scene,
  item: StockItem,
  move: Happening,
) {
  const { start, happenings } = recentHistory(scene, item, move);
  return happenings.reduce(booked, start).unitCost;
}
