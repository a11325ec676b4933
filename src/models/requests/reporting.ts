import { z } from 'zod';
import type { Actor } from '../access/permissions';
import { trackOpenWork } from '../assets/saveAsset';
import { defineCommand, type Scene } from '../changes/command';
import { refuse, type RefusalCode } from '../changes/refusal';
import { idField, optionalId } from '../core/fields';
import { notify } from '../notifications/notify';
import { workFields } from '../orders/editing';
import { siteFor } from '../orders/site';
import type { WorkSite } from '../orders/terms';
import { requestSources, type ServiceRequest } from './records';

export const onRequest = ['requests', 'requestId'] as const;

export const reportFields = z.object({
  requestId: idField,
  ...workFields,
  assetId: optionalId,
  locationId: optionalId,
});

export const whileUndecided = ({
  status,
}: ServiceRequest): RefusalCode | null =>
  status === 'open' ? null : `requests.${status}`;

const byAuthor = (request: ServiceRequest, actor: Actor) =>
  request.createdBy === actor.id
    ? whileUndecided(request)
    : 'requests.notAuthor';

export function requiredSite(
  scene: Scene,
  chosen: Pick<WorkSite, 'assetId' | 'locationId'>,
) {
  if (!chosen.assetId && !chosen.locationId)
    refuse('requests.siteNeeded', { field: 'assetId' });
  return siteFor(scene, chosen);
}

/** Only a draft from the assistant may name neither an asset nor a place. */
const reportedSite = (
  scene: Scene,
  report: Pick<ServiceRequest, 'source' | 'assetId' | 'locationId'>,
) =>
  report.source === 'ai' ? siteFor(scene, report) : requiredSite(scene, report);

export function saveRequest(scene: Scene, request: ServiceRequest) {
  const before = scene.find('requests', request.id);
  if (before && before.assetId !== request.assetId)
    trackOpenWork(scene, 'openRequestIds', before, false);
  trackOpenWork(scene, 'openRequestIds', request, request.status === 'open');
  scene.save('requests', request);
  return request;
}

type Report = WorkSite &
  Pick<ServiceRequest, 'id' | 'title' | 'description' | 'priority'> &
  Partial<
    Pick<ServiceRequest, 'source' | 'followUpOf' | 'heldLabor' | 'heldSteps'>
  >;

export const openRequest = (scene: Scene, report: Report) =>
  saveRequest(scene, {
    companyId: scene.actor.companyId,
    version: 1,
    status: 'open',
    source: 'form',
    createdBy: scene.actor.id,
    createdByName: scene.actor.name,
    createdAt: scene.at,
    decidedAt: null,
    decidedByName: null,
    reason: null,
    orderId: null,
    progress: null,
    followUpOf: null,
    heldLabor: [],
    heldSteps: [],
    ...report,
  });

export const tellApprovers = (scene: Scene, request: ServiceRequest) =>
  notify(scene, {
    kind: 'requests.opened',
    values: { title: request.title, name: request.createdByName },
    topic: { kind: 'request', id: request.id },
    to: { permission: 'request.decide', departmentId: request.departmentId },
  });

export const reportingCommands = {
  'request.create': defineCommand({
    subject: onRequest,
    creates: true,
    permission: ['request.create'],
    input: reportFields.extend({
      source: z.enum(requestSources).default('form'),
      followUpOrderId: optionalId,
    }),
    decide({ requestId, followUpOrderId: orderId, ...report }, scene) {
      const site = reportedSite(scene, report);
      // A requester's device lacks the order, and must still show the request at once.
      const earlier = orderId ? scene.find('orders', orderId) : undefined;
      const followUpOf = earlier
        ? { orderId: earlier.id, number: earlier.number }
        : null;
      tellApprovers(
        scene,
        openRequest(scene, { ...report, ...site, id: requestId, followUpOf }),
      );
    },
  }),

  'request.edit': defineCommand({
    subject: onRequest,
    permission: 'member',
    version: 'raise',
    guard: byAuthor,
    input: reportFields,
    decide({ requestId, ...report }, scene) {
      const edited = { ...scene.get('requests', requestId), ...report };
      saveRequest(scene, { ...edited, ...reportedSite(scene, edited) });
    },
  }),

  'request.withdraw': defineCommand({
    subject: onRequest,
    permission: 'member',
    version: 'check',
    guard: byAuthor,
    input: z.object({ requestId: idField }),
    decide({ requestId }, scene) {
      const request = scene.get('requests', requestId);
      saveRequest(scene, {
        ...request,
        ...decision(scene, request),
        status: 'withdrawn',
      });
    },
  }),
};

export function decision(scene: Scene, request: ServiceRequest) {
  return {
    decidedAt: Math.max(scene.at, request.createdAt),
    decidedByName: scene.actor.name,
  };
}
