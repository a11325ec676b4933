import { compact } from 'es-toolkit';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { limits, optionalText } from '../core/fields';
import { orderAudience } from '../notifications/audience';
import { saveOrder } from '../orders/saveOrder';
import type { PartLine } from '../orders/terms';
import type { StockRefusal } from './codes';
import { spareBeforeCount } from './hindsight';
import { lineCost, quantityField, UNIT } from './quantities';
import type { PartRequest } from './records';
import { announce, byStore, onPartRequest, whileWaiting } from './requesting';
import { countedSince, moveStock, seenSeqField } from './shelf';
import { decidedAs, orderFreedOf, whilePart } from './waitingParts';

/** What was issued and has not come back. */
export const keptQty = ({ issuedQty, returnedQty }: PartRequest) =>
  issuedQty - returnedQty;

/** An order has one line for each item that it still has any of. */
function withLine(parts: PartLine[], line: PartLine, sign: 1 | -1) {
  if (!parts.some(({ itemId }) => itemId === line.itemId))
    return [...parts, line];
  return parts
    .map(part =>
      part.itemId === line.itemId
        ? {
            ...part,
            qty: part.qty + sign * line.qty,
            cost: part.cost + sign * line.cost,
          }
        : part,
    )
    .filter(({ qty }) => qty > 0);
}

const handoverInput = onPartRequest.extend({
  qty: quantityField,
  seenSeq: seenSeqField,
});

/** A quantity of a request's item that is about to cross the store's counter. */
function handover(scene: Scene, partRequestId: string, qty: number) {
  const request = scene.get('partRequests', partRequestId);
  const { itemId, itemName, unit } = request;
  scene.prefetch([
    { collection: 'stockItems', id: itemId },
    { collection: 'orders', id: request.orderId },
  ]);
  return {
    request,
    lineAt: (cost: number): PartLine => ({ itemId, itemName, unit, qty, cost }),
    atMost(most: number, code: StockRefusal) {
      if (qty > most)
        refuse(`stock.${code}`, {
          field: 'qty',
          values: { count: most / UNIT, unit },
        });
    },
  };
}

export const issuingCommands = {
  'part.issue': defineCommand({
    ...byStore,
    guard: whileWaiting,
    input: handoverInput,
    decide({ partRequestId, qty, seenSeq }, scene) {
      // These checks come before the order is read, so that the store's device can make them.
      const { request, lineAt, atMost } = handover(scene, partRequestId, qty);
      atMost(request.qty, 'overRequested');
      const item = scene.get('stockItems', request.itemId);
      if (item.unit !== request.unit)
        refuse('stock.unitChanged', { values: { unit: item.unit } });
      if (!countedSince(scene, item, seenSeq))
        atMost(item.onHand, 'overOnHand');
      // Only the storekeeper knows whether the count saw these parts on the shelf.
      else if (qty > spareBeforeCount(scene, item))
        refuse('stock.shortBeforeCount');

      const line = lineAt(lineCost(qty, item.unitCost));
      const freed = orderFreedOf(scene, request);
      const order = saveOrder(
        scene,
        { ...freed, parts: withLine(freed.parts, line, 1) },
        { kind: 'partUsed', data: line },
      );
      const issued = {
        ...request,
        ...decidedAs('issued', scene),
        issuedQty: qty,
      };
      scene.save('partRequests', issued);
      moveStock(scene, item, { kind: 'issue', qty: -qty, request, seenSeq });
      scene.save('consumptions', {
        ...line,
        id: request.id,
        companyId: order.companyId,
        orderId: order.id,
        orderNumber: order.number,
        orderTitle: order.title,
        assetId: order.assetId,
        departmentId: order.departmentId,
        unitCost: item.unitCost,
        at: scene.at,
      });
      // The order's own notification reaches everyone else who waits for it.
      const told = orderAudience(order, compact([order.plannerId]));
      if (!told.has(request.requestedBy))
        announce(scene, 'issued', issued, { userIds: [request.requestedBy] });
    },
  }),

  'part.return': defineCommand({
    ...byStore,
    guard: whilePart('issued'),
    input: handoverInput.extend({ note: optionalText(limits.title) }),
    decide({ partRequestId, qty, note, seenSeq }, scene) {
      const { request, lineAt, atMost } = handover(scene, partRequestId, qty);
      atMost(keptQty(request), 'overIssued');
      const order = scene.get('orders', request.orderId);
      const used = scene.get('consumptions', request.id);
      const { unitCost } = used;

      // The credit is the difference of two rounded lines, so that returning everything leaves 0.
      const cost = lineCost(used.qty - qty, unitCost);
      const line = lineAt(used.cost - cost);
      scene.save('consumptions', { ...used, qty: used.qty - qty, cost });
      scene.save('partRequests', {
        ...request,
        returnedQty: request.returnedQty + qty,
      });
      moveStock(scene, scene.get('stockItems', request.itemId), {
        kind: 'return',
        qty,
        unitCost,
        note,
        request,
        seenSeq,
      });
      saveOrder(
        scene,
        { ...order, parts: withLine(order.parts, line, -1) },
        { kind: 'partReturned', data: line, reason: note || null },
      );
    },
  }),
};
