import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { limits } from '../core/fields';
import { lineCost, MOST_ON_HAND } from './quantities';
import type { PartRequest, StockItem, StockMove } from './records';

export interface Entry extends Pick<
  StockMove,
  'kind' | 'qty' | 'counted' | 'laterCountAt'
> {
  /** The item's own cost, unless the entry has another. */
  unitCost?: number;
  note?: string;
  request?: PartRequest;
}

export const moveId = (itemId: string, seq: number) => `${itemId}_${seq}`;

/** The one way to change an item's quantity or cost: saves it together with its ledger entries. */
export function post(scene: Scene, item: StockItem, ...entries: Entry[]) {
  let { onHand, moveSeq } = item;
  for (const { request, ...entry } of entries) {
    onHand += entry.qty;
    moveSeq += 1;
    scene.save('stockMoves', {
      unitCost: item.unitCost,
      note: '',
      ...entry,
      id: moveId(item.id, moveSeq),
      companyId: item.companyId,
      itemId: item.id,
      seq: moveSeq,
      balance: onHand,
      partRequestId: request?.id ?? null,
      orderNumber: request?.orderNumber ?? null,
      userId: scene.actor.id,
      userName: scene.actor.name,
      at: scene.at,
      recordedAt: scene.now,
    });
  }
  if (onHand > MOST_ON_HAND || lineCost(onHand, item.unitCost) > limits.money)
    refuse('stock.overLimit');

  scene.save('stockItems', {
    ...item,
    onHand,
    moveSeq,
    // Stock that turns up brings an archived item back into the list.
    archived: item.archived && onHand === 0,
    movedAt: Math.max(item.movedAt, scene.at),
    everIssued: item.everIssued || entries.some(({ kind }) => kind === 'issue'),
  });
}
