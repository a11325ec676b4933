import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { limits } from '../core/fields';
import { averageCost, lineCost, MOST_ON_HAND } from './quantities';
import type { PartRequest, StockItem, StockMove } from './records';

interface Entry extends Pick<StockMove, 'kind' | 'qty'> {
  /** The item's own cost, unless the entry has another. */
  unitCost?: number;
  note?: string;
  request?: PartRequest;
}

/** The one way to change an item's quantity or cost: saves it together with its ledger entry. */
export function postMove(
  scene: Scene,
  item: StockItem,
  { kind, qty, unitCost = item.unitCost, note = '', request }: Entry,
) {
  const moved: StockItem = {
    ...item,
    onHand: item.onHand + qty,
    unitCost: qty > 0 ? averageCost(item, qty, unitCost) : unitCost,
    // Stock that turns up brings an archived item back into the list.
    archived: item.archived && qty === 0,
    moveSeq: item.moveSeq + 1,
    movedAt: Math.max(item.movedAt, scene.at),
    everIssued: item.everIssued || kind === 'issue',
  };
  if (
    moved.onHand > MOST_ON_HAND ||
    lineCost(moved.onHand, moved.unitCost) > limits.money
  )
    refuse('stock.overLimit');

  scene.save('stockItems', moved);
  scene.save('stockMoves', {
    id: `${item.id}_${moved.moveSeq}`,
    companyId: item.companyId,
    itemId: item.id,
    seq: moved.moveSeq,
    kind,
    qty,
    balance: moved.onHand,
    unitCost,
    partRequestId: request?.id ?? null,
    orderNumber: request?.orderNumber ?? null,
    note,
    userId: scene.actor.id,
    userName: scene.actor.name,
    at: scene.at,
    recordedAt: scene.now,
  });
}
