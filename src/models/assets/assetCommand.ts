import { z } from 'zod';
import { defineCommand, type Command, type Scene } from '../changes/command';
import { idField } from '../core/fields';
import type { Asset } from './records';

export const onAsset = z.object({ assetId: idField });

export const whileInService = ({ lifecycle }: Asset) =>
  lifecycle === 'retired' ? 'assets.retired' : null;

interface AssetCommand<Schema extends z.ZodType> extends Pick<
  Command<'assets', Schema>,
  'permission' | 'guard' | 'input' | 'readsCompany'
> {
  decide(asset: Asset, input: z.output<Schema>, scene: Scene): void;
}

/** A command on an existing asset, which its decision is handed. */
export const assetCommand = <Schema extends z.ZodType<{ assetId: string }>>(
  command: AssetCommand<Schema>,
) =>
  defineCommand<'assets', Schema>({
    ...command,
    subject: ['assets', 'assetId'],
    decide: (input, scene) =>
      command.decide(scene.get('assets', input.assetId), input, scene),
  });
