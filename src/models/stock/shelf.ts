// On hand is the latest count plus what has moved since, in whatever order the changes arrive.
import { z } from 'zod';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { sumOf } from '../core/numbers';
import { costHadItArrived, entriesAfter, MOST_ENTRIES_READ } from './hindsight';
import { post, type Entry } from './ledger';
import { averageCost } from './quantities';
import type { StockItem } from './records';

/** The latest ledger entry that the device had from the server. Those came first, whatever the clocks say. */
export const seenSeqField = z.number().int().min(0).default(0);

/** Whether the item has been counted since this change happened. */
export const countedSince = (
  scene: Scene,
  { countedAt, moveSeq, countSeq = moveSeq }: StockItem,
  seenSeq: number,
) => countedAt > scene.at && countSeq > seenSeq;

/**
 * Books goods coming in or going out. If a later count has seen the shelf as they left it, that
 * count's difference holds them already, and a correction takes them out of it.
 */
export function moveStock(
  scene: Scene,
  item: StockItem,
  { seenSeq, ...move }: Entry & { seenSeq: number },
) {
  const { qty, unitCost = item.unitCost } = move;
  if (!countedSince(scene, item, seenSeq)) {
    const average = qty > 0 ? averageCost(item, qty, unitCost) : item.unitCost;
    return post(scene, { ...item, unitCost: average }, move);
  }

  const correction: Entry = {
    kind: 'correction',
    qty: -qty,
    unitCost: item.unitCost,
    laterCountAt: item.countedAt,
  };
  // The entry that adds goes first, so that no balance is negative.
  if (qty < 0) return post(scene, item, correction, move);
  const average = costHadItArrived(scene, item, {
    ...move,
    unitCost,
    at: scene.at,
  });
  post(scene, { ...item, unitCost: average }, move, correction);
}

/** What has come in, less what has gone out, since this change happened. */
function movedSince(scene: Scene, item: StockItem, seenSeq: number) {
  if (item.movedAt <= scene.at) return 0;
  if (item.moveSeq - seenSeq > MOST_ENTRIES_READ) refuse('stock.countTooOld');
  const unseen = entriesAfter(scene, item, seenSeq);
  return sumOf(
    unseen.filter(({ kind, at }) => kind !== 'count' && at > scene.at),
    move => move.qty,
  );
}

export function countStock(
  scene: Scene,
  item: StockItem,
  { seenSeq, ...count }: { counted: number; note: string; seenSeq: number },
) {
  if (countedSince(scene, item, seenSeq)) {
    return post(scene, item, {
      ...count,
      kind: 'count',
      qty: 0,
      laterCountAt: item.countedAt,
    });
  }
  const onHand = count.counted + movedSince(scene, item, seenSeq);
  if (onHand < 0) refuse('stock.movedSinceCount');
  post(
    scene,
    { ...item, countedAt: scene.at, countSeq: item.moveSeq + 1 },
    { ...count, kind: 'count', qty: onHand - item.onHand },
  );
}
