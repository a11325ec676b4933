import { z } from 'zod';
import { defineCommand } from '../changes/command';
import { refuse } from '../changes/refusal';
import { claimKey } from '../changes/uniqueKeys';
import {
  dayField,
  idField,
  limits,
  moneyField,
  optionalId,
  optionalText,
  requiredText,
} from '../core/fields';
import { saveAsset } from './saveAsset';

const name = requiredText(limits.name);

export const assetCommands = {
  'department.create': defineCommand({
    subject: ['departments', 'departmentId'],
    creates: true,
    permission: ['place.manage'],
    input: z.object({ departmentId: idField, name }),
    decide(input, scene) {
      scene.save('departments', {
        id: input.departmentId,
        companyId: scene.company.id,
        name: input.name,
        archived: false,
      });
    },
  }),

  'location.create': defineCommand({
    subject: ['locations', 'locationId'],
    creates: true,
    permission: ['place.manage'],
    input: z.object({ locationId: idField, name, parentId: optionalId }),
    decide({ locationId, ...fields }, scene) {
      if (fields.parentId) scene.get('locations', fields.parentId);
      scene.save('locations', {
        ...fields,
        id: locationId,
        companyId: scene.company.id,
        qrCode: scene.changeId,
        archived: false,
      });
    },
  }),

  'asset.create': defineCommand({
    subject: ['assets', 'assetId'],
    creates: true,
    permission: ['asset.edit'],
    input: z.object({
      assetId: idField,
      tag: requiredText(40),
      name,
      category: optionalText(limits.name),
      departmentId: idField,
      locationId: idField,
      manufacturer: optionalText(limits.name),
      serial: optionalText(limits.name),
      installDate: dayField.nullable().default(null),
      downtimeCostPerHour: moneyField.default(0),
    }),
    decide({ assetId, ...fields }, scene) {
      const companyId = scene.company.id;
      const department = scene.get('departments', fields.departmentId);
      const location = scene.get('locations', fields.locationId);
      if (!claimKey(scene, 'tag', fields.tag, assetId))
        refuse('assets.tagTaken', { field: 'tag' });
      saveAsset(scene, {
        ...fields,
        id: assetId,
        companyId,
        lifecycle: 'active',
        qrCode: scene.changeId,
        openRequestIds: [],
        openOrderIds: [],
        openDowntime: null,
        createdAt: scene.at,
        logSeq: 1,
      });
      scene.save('transfers', {
        id: `${assetId}_1`,
        companyId,
        assetId,
        assetTag: fields.tag,
        assetName: fields.name,
        seq: 1,
        kind: 'registered',
        fromDeptId: null,
        fromDeptName: null,
        fromLocationId: null,
        fromLocationName: null,
        toDeptId: department.id,
        toDeptName: department.name,
        toLocationId: location.id,
        toLocationName: location.name,
        voidsSeq: null,
        at: scene.at,
        recordedAt: scene.now,
        userId: scene.actor.id,
        userName: scene.actor.name,
        note: '',
      });
    },
  }),
};
