import { z } from 'zod';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, limits, optionalId, requiredText } from '../core/fields';
import { saveOrder } from '../orders/saveOrder';
import { tradeKey } from './keys';
import { nest } from './nesting';
import type { Department, Location } from './records';

export const ORDERS_PER_RENAME = 100;

const permission = ['place.manage'] as const;
const name = requiredText(limits.name);
const onDepartment = z.object({ departmentId: idField });
const onLocation = z.object({ locationId: idField });
/** Open orders that should show the new name. The device finds them, and the server checks each. */
const orderIds = z.array(idField).max(ORDERS_PER_RENAME).default([]);

/** A place that something is being put in, which must not be archived. */
export function openPlace<C extends 'departments' | 'locations'>(
  scene: Scene,
  collection: C,
  id: string,
  field: string,
) {
  const place = scene.get(collection, id);
  if (place.archived)
    refuse('assets.archived', { field, values: { name: place.name } });
  return place;
}

/** A location's name is unique among those in the same place. */
export const locationKey = (location: Pick<Location, 'parentId' | 'name'>) =>
  `${location.parentId ?? ''}/${location.name}`;

function saveDepartment(scene: Scene, next: Department, before?: Department) {
  tradeKey(scene, 'department', next.id, before?.name ?? null, next.name);
  scene.save('departments', next);
}

function saveLocation(scene: Scene, next: Location, before?: Location) {
  if (next.parentId !== before?.parentId) {
    if (next.parentId) openPlace(scene, 'locations', next.parentId, 'parentId');
    nest(scene, next, before?.parentId ?? null);
  }
  const from = before ? locationKey(before) : null;
  tradeKey(scene, 'location', next.id, from, locationKey(next));
  scene.save('locations', next);
}

function renameOnOrders(
  scene: Scene,
  kind: 'department' | 'location',
  placeId: string,
  renaming: { name: string; orderIds: string[] },
) {
  scene.prefetch(renaming.orderIds.map(id => ({ collection: 'orders', id })));
  for (const id of renaming.orderIds) {
    const order = scene.find('orders', id);
    if (order?.open && order[`${kind}Id`] === placeId)
      saveOrder(scene, { ...order, [`${kind}Name`]: renaming.name });
  }
}

export const placeCommands = {
  'department.create': defineCommand({
    subject: ['departments', 'departmentId'],
    creates: true,
    permission,
    input: onDepartment.extend({ name }),
    decide: (input, scene) =>
      saveDepartment(scene, {
        id: input.departmentId,
        companyId: scene.actor.companyId,
        name: input.name,
        archived: false,
      }),
  }),

  'department.rename': defineCommand({
    subject: ['departments', 'departmentId'],
    permission,
    input: onDepartment.extend({ name, orderIds }),
    decide(input, scene) {
      const before = scene.get('departments', input.departmentId);
      saveDepartment(scene, { ...before, name: input.name }, before);
      renameOnOrders(scene, 'department', before.id, input);
    },
  }),

  'department.archive': defineCommand({
    subject: ['departments', 'departmentId'],
    permission,
    input: onDepartment.extend({ archived: z.boolean() }),
    decide: ({ departmentId, archived }, scene) =>
      scene.save('departments', {
        ...scene.get('departments', departmentId),
        archived,
      }),
  }),

  'location.create': defineCommand({
    subject: ['locations', 'locationId'],
    creates: true,
    permission,
    input: onLocation.extend({ name, parentId: optionalId }),
    decide: ({ locationId, ...fields }, scene) =>
      saveLocation(scene, {
        ...fields,
        id: locationId,
        companyId: scene.actor.companyId,
        qrCode: scene.changeId,
        archived: false,
      }),
  }),

  'location.edit': defineCommand({
    subject: ['locations', 'locationId'],
    permission,
    input: onLocation.extend({ name, parentId: idField.nullable(), orderIds }),
    decide(input, scene) {
      const { locationId, parentId } = input;
      const before = scene.get('locations', locationId);
      saveLocation(scene, { ...before, name: input.name, parentId }, before);
      renameOnOrders(scene, 'location', locationId, input);
    },
  }),

  'location.archive': defineCommand({
    subject: ['locations', 'locationId'],
    permission,
    input: onLocation.extend({ archived: z.boolean() }),
    decide({ locationId, archived }, scene) {
      const location = scene.get('locations', locationId);
      if (!archived && location.parentId)
        openPlace(scene, 'locations', location.parentId, 'parentId');
      scene.save('locations', { ...location, archived });
    },
  }),
};
