import { z } from 'zod';
import { holds } from '../access/permissions';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  idField,
  instantField,
  limits,
  optionalId,
  requiredText,
} from '../core/fields';
import { notify } from '../notifications/notify';
import { progressOf } from '../orders/copies';
import { estimateField, stepTextField, workFields } from '../orders/editing';
import { openOrder } from '../orders/opening';
import { saveOrder, type NewEvent } from '../orders/saveOrder';
import { scheduleOrder } from '../orders/scheduling';
import { usualDeadline } from '../orders/states';
import type { ServiceRequest } from './records';
import {
  decision,
  onRequest,
  openRequest,
  reportFields,
  requiredSite,
  saveRequest,
  whileUndecided,
} from './reporting';

const approval = z.object({
  requestId: idField,
  orderId: idField,
  /** Given only to set or correct where the work is. */
  assetId: optionalId,
  locationId: optionalId,
  priority: workFields.priority.optional(),
  /** Null takes the usual deadline for the priority. */
  deadline: instantField.nullable().default(null),
  estimatedHours: estimateField.default(1),
  steps: z.array(stepTextField).max(limits.steps).default([]),
  assigneeId: optionalId,
  scheduledStart: instantField.nullable().default(null),
});

function approve(
  scene: Scene,
  request: ServiceRequest,
  input: z.output<typeof approval>,
) {
  const { orderId, assigneeId, scheduledStart } = input;
  if (assigneeId && !holds(scene.actor, 'order.schedule'))
    refuse('common.notAllowed');
  if (assigneeId && scheduledStart === null)
    refuse('requests.startNeeded', { field: 'scheduledStart' });
  const site = requiredSite(
    scene,
    input.assetId || input.locationId ? input : request,
  );
  const priority = input.priority ?? request.priority;
  const decided = decision(scene, request);
  const deadline = input.deadline ?? usualDeadline(priority, decided.decidedAt);

  saveRequest(scene, {
    ...request,
    ...site,
    ...decided,
    status: 'approved',
    orderId,
  });
  const order = openOrder(
    { ...scene, at: decided.decidedAt },
    {
      ...site,
      id: orderId,
      type: 'corrective',
      title: request.title,
      description: request.description,
      priority,
      deadline,
      estimatedHours: input.estimatedHours,
      steps: input.steps,
      plannerId: scene.actor.id,
      requestId: request.id,
      requesterId: request.createdBy,
      requesterName: request.createdByName,
      followers: [{ requestId: request.id, userId: request.createdBy }],
      followUpOf: request.followUpOf,
      labor: request.heldLabor,
    },
    {
      kind: 'created',
      data: { origin: 'request' },
      at: request.createdAt,
      userId: request.createdBy,
      userName: request.createdByName,
    },
    { kind: 'approved', data: { deadline } },
    ...request.heldLabor.map((to): NewEvent => ({
      kind: 'labor',
      data: { from: null, to },
    })),
  );
  if (assigneeId && scheduledStart !== null) {
    scheduleOrder(scene, order, { assigneeId, scheduledStart, reason: '' });
  }
}

// Deciding checks the request's version without raising it, so the slower of two planners
// hears that it is already approved rather than that it changed.
export const decidingCommands = {
  'request.approve': defineCommand({
    subject: onRequest,
    permission: ['request.decide'],
    version: 'check',
    serverDecides: true,
    readsCompany: true,
    guard: whileUndecided,
    input: approval,
    decide: (input, scene) =>
      approve(scene, scene.get('requests', input.requestId), input),
  }),

  'order.create': defineCommand({
    subject: onRequest,
    creates: true,
    permission: ['request.decide'],
    serverDecides: true,
    readsCompany: true,
    input: approval.extend(reportFields.shape),
    decide(input, scene) {
      const { requestId: id, title, description, priority } = input;
      approve(
        scene,
        openRequest(scene, {
          ...requiredSite(scene, input),
          id,
          title,
          description,
          priority,
        }),
        input,
      );
    },
  }),

  'request.reject': defineCommand({
    subject: onRequest,
    permission: ['request.decide'],
    version: 'check',
    guard: whileUndecided,
    input: z.object({
      requestId: idField,
      reason: requiredText(),
      duplicateOfOrderId: optionalId,
    }),
    decide({ requestId, reason, duplicateOfOrderId: orderId }, scene) {
      const request = scene.get('requests', requestId);
      const survivor = orderId ? scene.get('orders', orderId) : null;
      if (survivor?.status === 'cancelled')
        refuse('orders.cancelled', { field: 'duplicateOfOrderId' });
      if (survivor) {
        saveOrder(scene, {
          ...survivor,
          followers: [
            ...survivor.followers,
            { requestId, userId: request.createdBy },
          ],
        });
      }
      saveRequest(scene, {
        ...request,
        ...decision(scene, request),
        status: 'rejected',
        reason,
        orderId,
        progress: survivor && progressOf(survivor),
      });
      notify(scene, {
        kind: 'requests.rejected',
        values: { title: request.title, reason },
        topic: { kind: 'request', id: requestId },
        to: { userIds: [request.createdBy] },
      });
    },
  }),
};
