import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, limits, optionalText, requiredText } from '../core/fields';
import { notify } from '../notifications/notify';
import type { Notice } from '../notifications/records';
import { onOrder, orderCommand } from '../orders/orderCommand';
import type { ServiceOrder } from '../orders/records';
import { saveOrder } from '../orders/saveOrder';
import { byWorker } from '../orders/states';
import { openStatuses } from '../orders/terms';
import type { StockNotice } from './codes';
import { quantityField, UNIT } from './quantities';
import { waitingStatuses, type PartRequest } from './records';
import { decidedAs, orderFreedOf, whilePart } from './waitingParts';

export const REQUESTS_PER_ORDER = 200;

export const onPartRequest = z.object({ partRequestId: idField });

/** What the store's answers share. Its devices hold no orders, so the server has the last word. */
export const byStore = {
  subject: ['partRequests', 'partRequestId'],
  permission: ['part.issue'],
  serverDecides: true,
} as const;

export const whileWaiting = whilePart(...waitingStatuses);

export function announce(
  scene: Scene,
  kind: StockNotice,
  request: PartRequest,
  to: Notice['to'],
) {
  notify(scene, {
    kind: `stock.${kind}`,
    values: {
      name: scene.actor.name,
      number: request.orderNumber,
      item: request.itemName,
      quantity: (request.issuedQty || request.qty) / UNIT,
      unit: request.unit,
      reason: request.reason ?? '',
    },
    topic: { kind: 'partRequest', id: request.id },
    orderId: request.orderId,
    to,
  });
}

/** Whoever asked, and whoever has the order now. */
const thoseWaiting = (request: PartRequest, order: ServiceOrder) => ({
  userIds: uniq(compact([request.requestedBy, order.assigneeId])),
});

export const requestingCommands = {
  'part.request': orderCommand({
    permission: ['part.request'],
    guard: byWorker(...openStatuses),
    input: onOrder.extend({
      partRequestId: idField,
      itemId: idField,
      qty: quantityField,
      note: optionalText(limits.title),
    }),
    decide(order, { partRequestId: id, ...wanted }, scene) {
      if (order.partRequestIds.includes(id)) refuse('common.idTaken');
      if (order.partRequestIds.length >= REQUESTS_PER_ORDER)
        refuse('stock.tooManyRequests', {
          values: { limit: REQUESTS_PER_ORDER },
        });
      const item = scene.get('stockItems', wanted.itemId);
      const request: PartRequest = {
        ...wanted,
        id,
        companyId: order.companyId,
        orderNumber: order.number,
        orderTitle: order.title,
        orderOpen: true,
        assetTag: order.assetTag,
        itemName: item.name,
        sku: item.sku,
        unit: item.unit,
        status: 'requested',
        requestedBy: scene.actor.id,
        requestedByName: scene.actor.name,
        requestedAt: scene.at,
        decidedBy: null,
        decidedByName: null,
        decidedAt: null,
        reason: null,
        issuedQty: 0,
        returnedQty: 0,
      };
      scene.save('partRequests', request);
      saveOrder(scene, {
        ...order,
        partRequestIds: [...order.partRequestIds, id],
        waitingPartIds: [...order.waitingPartIds, id],
      });
      announce(scene, 'requested', request, {
        permission: 'part.issue',
        departmentId: order.departmentId,
      });
    },
  }),

  'part.withdraw': defineCommand({
    subject: byStore.subject,
    permission: ['part.request'],
    guard: (request, actor) =>
      request.requestedBy === actor.id
        ? whileWaiting(request)
        : 'stock.notAuthor',
    input: onPartRequest,
    decide({ partRequestId }, scene) {
      const request = scene.get('partRequests', partRequestId);
      scene.save('partRequests', {
        ...request,
        ...decidedAs('withdrawn', scene),
      });
      saveOrder(scene, orderFreedOf(scene, request));
    },
  }),

  'part.approve': defineCommand({
    ...byStore,
    guard: whilePart('requested'),
    input: onPartRequest,
    decide({ partRequestId }, scene) {
      const request = {
        ...scene.get('partRequests', partRequestId),
        ...decidedAs('approved', scene),
      };
      const order = scene.get('orders', request.orderId);
      scene.save('partRequests', request);
      announce(scene, 'approved', request, thoseWaiting(request, order));
    },
  }),

  'part.reject': defineCommand({
    ...byStore,
    guard: whileWaiting,
    input: onPartRequest.extend({ reason: requiredText() }),
    decide({ partRequestId, reason }, scene) {
      const request = {
        ...scene.get('partRequests', partRequestId),
        ...decidedAs('rejected', scene),
        reason,
      };
      const order = saveOrder(scene, orderFreedOf(scene, request));
      scene.save('partRequests', request);
      announce(scene, 'rejected', request, thoseWaiting(request, order));
    },
  }),
};
