import { isUndefined, omitBy } from 'es-toolkit';
import type { z } from 'zod';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import {
  dayField,
  idField,
  limits,
  moneyField,
  optionalText,
  requiredText,
} from '../core/fields';
import { assetCommand, onAsset } from './assetCommand';
import { keepFormerCost } from './downtimeBook';
import { tradeKey } from './keys';
import { appendEntry, placeRefs } from './log';
import { saveWithOpenWork } from './openWork';
import { openPlace } from './places';
import type { Asset } from './records';
import { saveAsset } from './saveAsset';

const STICKER_CHARACTERS = 140;

const detail = optionalText(limits.name);

const newAsset = onAsset.extend({
  tag: requiredText(40),
  name: requiredText(limits.name),
  category: detail,
  departmentId: idField,
  locationId: idField,
  manufacturer: detail,
  serial: detail,
  installDate: dayField.nullable().default(null),
  downtimeCostPerHour: moneyField.default(0),
});

/** An edit holds only what was changed, so nothing in it has a default. */
const assetEdit = newAsset
  .extend({
    category: detail.unwrap(),
    manufacturer: detail.unwrap(),
    serial: detail.unwrap(),
    installDate: dayField.nullable(),
    downtimeCostPerHour: moneyField,
  })
  .partial()
  .extend(onAsset.shape);

function createAsset(
  { assetId: id, ...fields }: z.output<typeof newAsset>,
  scene: Scene,
) {
  scene.prefetch(placeRefs(fields));
  openPlace(scene, 'departments', fields.departmentId, 'departmentId');
  openPlace(scene, 'locations', fields.locationId, 'locationId');
  tradeKey(scene, 'tag', id, null, fields.tag);
  saveAsset(scene, {
    ...fields,
    ...appendEntry(scene, { ...fields, id }, null, {
      kind: 'registered',
      to: fields,
      note: '',
    }),
    id,
    companyId: scene.actor.companyId,
    lifecycle: 'active',
    qrCode: scene.changeId,
    stickerCode: null,
    openRequestIds: [],
    openOrderIds: [],
    openDowntime: null,
    planIds: [],
    createdAt: scene.at,
  });
}

function editAsset(
  { assetId, ...fields }: z.output<typeof assetEdit>,
  scene: Scene,
) {
  const asset = scene.get('assets', assetId);
  const edited: Asset = { ...asset, ...omitBy(fields, isUndefined) };
  for (const field of ['departmentId', 'locationId'] as const)
    if (edited[field] !== asset[field]) refuse('assets.placeByLog', { field });
  tradeKey(scene, 'tag', assetId, asset.tag, edited.tag);
  if (edited.downtimeCostPerHour !== asset.downtimeCostPerHour)
    keepFormerCost(scene, asset);
  const renamed = edited.tag !== asset.tag || edited.name !== asset.name;
  (renamed ? saveWithOpenWork : saveAsset)(scene, edited);
}

export const registerCommands = {
  'asset.create': defineCommand({
    subject: ['assets', 'assetId'],
    creates: true,
    permission: ['asset.edit'],
    input: newAsset,
    decide: createAsset,
  }),

  'asset.edit': defineCommand({
    subject: ['assets', 'assetId'],
    permission: ['asset.edit'],
    input: assetEdit,
    decide: editAsset,
  }),

  'asset.sticker': assetCommand({
    permission: ['asset.edit'],
    input: onAsset.extend({
      code: requiredText(STICKER_CHARACTERS).nullable(),
    }),
    decide(asset, { code }, scene) {
      tradeKey(scene, 'sticker', asset.id, asset.stickerCode, code);
      saveAsset(scene, { ...asset, stickerCode: code });
    },
  }),
};
