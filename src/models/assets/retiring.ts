import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { requiredText } from '../core/fields';
import { retirePlans } from '../planning/planLog';
import { assetCommand, onAsset, whileInService } from './assetCommand';
import { appendEntry } from './log';
import type { Asset } from './records';
import { saveAsset } from './saveAsset';

const withReason = onAsset.extend({ reason: requiredText() });

/** What must be finished before an asset can be retired. */
export const retiringObstacle = ({ openDowntime, openOrderIds }: Asset) =>
  openDowntime
    ? 'assets.stillDown'
    : openOrderIds.length > 0
      ? 'assets.openOrders'
      : null;

function logService(
  scene: Scene,
  asset: Asset,
  kind: 'retired' | 'reinstated',
  note: string,
) {
  saveAsset(scene, {
    ...asset,
    ...appendEntry(scene, asset, asset, { kind, to: asset, note }),
    lifecycle: kind === 'retired' ? 'retired' : 'active',
  });
}

export const retiringCommands = {
  'asset.retire': assetCommand({
    permission: ['asset.retire'],
    guard: whileInService,
    input: withReason,
    decide(asset, { reason }, scene) {
      const obstacle = retiringObstacle(asset);
      if (obstacle) refuse(obstacle);
      retirePlans(scene, asset.planIds);
      logService(scene, asset, 'retired', reason);
    },
  }),

  'asset.reinstate': assetCommand({
    permission: ['asset.retire'],
    guard: asset =>
      asset.lifecycle === 'retired' ? null : 'assets.notRetired',
    input: withReason,
    decide: (asset, { reason }, scene) =>
      logService(scene, asset, 'reinstated', reason),
  }),
};
