import { z } from 'zod';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  idField,
  instantField,
  optionalId,
  optionalText,
  requiredText,
} from '../core/fields';
import { assetCommand, onAsset, whileInService } from './assetCommand';
import {
  appendEntry,
  entryId,
  namesOf,
  placeRefs,
  standingOf,
  type Place,
} from './log';
import { openOrderRefs, saveWithOpenWork } from './openWork';
import { openPlace } from './places';
import type { Asset, Transfer } from './records';

export const ASSETS_PER_BATCH = 200;

const permission = ['asset.transfer'] as const;

const onSeenAsset = onAsset.extend({
  seenSeq: z.number().int().min(1),
  /** An entry that is still waiting may lose its number to someone else's, so its change is named too. */
  seenChangeId: optionalId,
});

/** When a move happened, if not now, and why. */
export const moveFields = {
  at: instantField.nullable().default(null),
  note: optionalText(),
};
const move = onSeenAsset.extend(moveFields);

/** What a move says of the asset as its user saw it. */
export const asSeen = (asset: Asset) => ({
  assetId: asset.id,
  seenSeq: asset.logSeq,
  seenChangeId: asset.lastEntry.changeId,
});

export const isMove = ({ kind }: Pick<Transfer, 'kind'>) =>
  kind === 'transferred' || kind === 'moved';

function checkSeen(
  scene: Scene,
  asset: Asset,
  { seenSeq, seenChangeId }: z.output<typeof onSeenAsset>,
) {
  const { changeId, kind, userName } = asset.lastEntry;
  if (seenSeq === asset.logSeq && (seenChangeId ?? changeId) === changeId)
    return;
  refuse('assets.movedMeanwhile', {
    values: { ...namesOf(scene, asset), name: userName, context: kind },
  });
}

function relocate(
  scene: Scene,
  asset: Asset,
  to: Place,
  { at, note }: z.output<typeof move>,
) {
  scene.prefetch([...[asset, to].flatMap(placeRefs), ...openOrderRefs(asset)]);
  const kind = to.departmentId === asset.departmentId ? 'moved' : 'transferred';
  if (kind === 'transferred')
    openPlace(scene, 'departments', to.departmentId, 'toDeptId');
  if (to.locationId !== asset.locationId)
    openPlace(scene, 'locations', to.locationId, 'toLocationId');
  if (at !== null && at > scene.now) refuse('assets.inFuture', { field: 'at' });
  if (at !== null && at <= asset.standing.at)
    refuse('assets.beforeLastEntry', { field: 'at' });
  saveWithOpenWork(scene, {
    ...asset,
    ...appendEntry(scene, asset, asset, { kind, to, at, note }),
  });
}

export const movingCommands = {
  'asset.transfer': assetCommand({
    permission,
    guard: whileInService,
    input: move.extend({ toDeptId: idField, toLocationId: optionalId }),
    decide(asset, input, scene) {
      checkSeen(scene, asset, input);
      if (input.toDeptId === asset.departmentId) {
        refuse('assets.sameDepartment', {
          field: 'toDeptId',
          values: namesOf(scene, asset),
        });
      }
      const to = {
        departmentId: input.toDeptId,
        locationId: input.toLocationId ?? asset.locationId,
      };
      relocate(scene, asset, to, input);
    },
  }),

  'asset.move': assetCommand({
    permission,
    guard: whileInService,
    input: move.extend({ toLocationId: idField }),
    decide(asset, input, scene) {
      checkSeen(scene, asset, input);
      if (input.toLocationId === asset.locationId) {
        refuse('assets.sameLocation', {
          field: 'toLocationId',
          values: namesOf(scene, asset),
        });
      }
      const to = { ...asset, locationId: input.toLocationId };
      relocate(scene, asset, to, input);
    },
  }),

  'asset.undoMove': assetCommand({
    permission,
    guard: asset => (isMove(asset.standing) ? null : 'assets.nothingToUndo'),
    input: onSeenAsset.extend({ reason: requiredText() }),
    decide(asset, input, scene) {
      checkSeen(scene, asset, input);
      const undone = scene.get(
        'transfers',
        entryId(asset.id, asset.standing.seq),
      );
      const seq = undone.followsSeq ?? 1;
      const restored = scene.find('transfers', entryId(asset.id, seq));
      saveWithOpenWork(scene, {
        ...asset,
        ...appendEntry(scene, asset, asset, {
          kind: 'voided',
          to: {
            departmentId: undone.fromDeptId ?? undone.toDeptId,
            locationId: undone.fromLocationId ?? undone.toLocationId,
          },
          voidsSeq: undone.seq,
          note: input.reason,
        }),
        // A device that lacks the earlier entry shows this undo, and offers no further one.
        standing: restored
          ? standingOf(restored)
          : { seq, kind: 'registered', at: asset.createdAt },
      });
    },
  }),
};
