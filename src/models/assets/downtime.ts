import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';
import { companyOf, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  idField,
  instantField,
  limits,
  optionalId,
  requiredText,
} from '../core/fields';
import { dayOf, MINUTE } from '../core/time';
import { assetCommand, onAsset, whileInService } from './assetCommand';
import { bookOf, bookSpan, costOnDayOf, endOpenDowntime } from './downtimeBook';
import { downtimeKinds, type Asset, type Downtime } from './records';
import { saveAsset } from './saveAsset';

const CORRECTABLE = ['kind', 'start', 'end', 'cause'] as const;

const kind = z.enum(downtimeKinds);
const shortText = requiredText(limits.title);
/** Left out, it is the moment of the change. */
const instantOrNow = instantField.nullable().default(null);

const onDowntime = onAsset.extend({ downtimeId: idField });
const newDowntime = onDowntime.extend({
  orderId: optionalId,
  kind: kind.default('breakdown'),
  cause: shortText,
});
const amendment = onDowntime.extend({ reason: shortText });

function checkPast(
  scene: Scene,
  times: { start?: number | null; end?: number | null },
) {
  for (const field of ['start', 'end'] as const)
    if ((times[field] ?? 0) > scene.now) refuse('assets.inFuture', { field });
}

function saveDowntime(scene: Scene, asset: Asset, downtime: Downtime) {
  bookSpan(scene, asset, downtime);
  scene.save('downtimes', downtime);
}

function addDowntime(
  scene: Scene,
  asset: Asset,
  {
    downtimeId: id,
    ...fields
  }: z.output<typeof newDowntime> & Pick<Downtime, 'start' | 'end'>,
) {
  const { orderId } = fields;
  if (scene.find('downtimes', id)) refuse('common.idTaken');
  const order = orderId
    ? (scene.find('orders', orderId) ?? scene.get('orderSummaries', orderId))
    : null;
  if (order && order.assetId !== asset.id) refuse('assets.otherAsset');
  saveDowntime(scene, asset, {
    ...fields,
    id,
    companyId: scene.actor.companyId,
    orderNumber: order?.number ?? null,
    costPerHour: costOnDayOf(scene, asset, fields.start),
    recordedAt: scene.now,
    userName: scene.actor.name,
    voided: false,
    corrections: [],
  });
}

/** Changes a downtime, and keeps what it said before with who changed it and why. */
function amend(
  scene: Scene,
  asset: Asset,
  { downtimeId, reason }: z.output<typeof amendment>,
  change: (downtime: Downtime) => Downtime,
) {
  const downtime = scene.get('downtimes', downtimeId);
  if (downtime.assetId !== asset.id) refuse('assets.otherAsset');
  if (downtime.voided) refuse('assets.struckOut');
  const changed = change(downtime);
  if (isEqual(changed, downtime)) refuse('assets.nothingChanged');
  const correction = {
    at: scene.at,
    userName: scene.actor.name,
    reason,
    before: pick(downtime, CORRECTABLE),
  };
  saveDowntime(scene, asset, {
    ...changed,
    corrections: [...downtime.corrections, correction],
  });
}

/** Now, unless a clock a few seconds ahead of this one has just ended the previous stop. */
const startingNow = (scene: Scene, asset: Asset) =>
  bookOf(scene, asset.id).spans.reduce(
    (start, { end }) =>
      end !== null && end < scene.at + MINUTE ? Math.max(start, end) : start,
    scene.at,
  );

export const downtimeCommands = {
  'downtime.start': assetCommand({
    permission: ['downtime.log'],
    readsCompany: true,
    guard: asset =>
      asset.openDowntime ? 'assets.alreadyDown' : whileInService(asset),
    input: newDowntime.extend({ start: instantOrNow }),
    decide(asset, input, scene) {
      checkPast(scene, input);
      const start = input.start ?? startingNow(scene, asset);
      addDowntime(scene, asset, { ...input, start, end: null });
    },
  }),

  'downtime.end': assetCommand({
    permission: ['downtime.log'],
    guard: asset => (asset.openDowntime ? null : 'assets.alreadyEnded'),
    input: onDowntime.extend({ end: instantOrNow }),
    decide(asset, input, scene) {
      const open = asset.openDowntime;
      if (open?.id !== input.downtimeId) refuse('assets.alreadyEnded');
      checkPast(scene, input);
      const end = input.end ?? Math.max(scene.at, open.start + 1);
      endOpenDowntime(scene, asset, { ...open, end });
    },
  }),

  'downtime.record': assetCommand({
    permission: ['downtime.log'],
    readsCompany: true,
    guard: whileInService,
    input: newDowntime.extend({ start: instantField, end: instantField }),
    decide(asset, input, scene) {
      checkPast(scene, input);
      addDowntime(scene, asset, input);
    },
  }),

  // It holds only what was changed, so it leaves alone an end that someone has logged meanwhile.
  'downtime.correct': assetCommand({
    permission: ['downtime.correct'],
    readsCompany: true,
    input: amendment.extend({
      kind: kind.optional(),
      cause: shortText.optional(),
      start: instantField.optional(),
      end: instantField.optional(),
    }),
    decide(asset, input, scene) {
      checkPast(scene, input);
      const day = (at: number) => dayOf(at, companyOf(scene).timeZone);
      amend(scene, asset, input, downtime => {
        const start = input.start ?? downtime.start;
        return {
          ...downtime,
          start,
          end: input.end ?? downtime.end,
          kind: input.kind ?? downtime.kind,
          cause: input.cause ?? downtime.cause,
          costPerHour:
            day(start) === day(downtime.start)
              ? downtime.costPerHour
              : costOnDayOf(scene, asset, start),
        };
      });
    },
  }),

  'downtime.void': assetCommand({
    permission: ['downtime.correct'],
    input: amendment,
    decide: (asset, input, scene) =>
      amend(scene, asset, input, downtime => ({ ...downtime, voided: true })),
  }),

  'asset.repair': assetCommand({
    permission: ['downtime.log'],
    guard: asset => (asset.openDowntime ? null : 'assets.notDown'),
    input: onAsset.extend({ inRepair: z.boolean() }),
    decide: (asset, { inRepair }, scene) =>
      saveAsset(scene, { ...asset, lifecycle: inRepair ? 'inRepair' : 'down' }),
  }),
};
