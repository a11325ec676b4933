import { holds } from '../access/permissions';
import { defineCommand, type Command, type Scene } from '../changes/command';
import type { Change } from '../changes/protocol';
import { idField } from '../core/fields';
import { byContributor, isOpen } from '../orders/states';
import type { Collection } from '../records';
import { attach, detach, fileFields, onFile, type Holder } from './attaching';
import { ownerTypes } from './records';

export const ownerCollections = {
  request: 'requests',
  order: 'orders',
  asset: 'assets',
} as const;

interface OwnerRules<C extends Collection> extends Pick<
  Command<C>,
  'permission' | 'guard'
> {
  holder(ownerId: string, scene: Scene): Holder;
}

/** Their subject is the owner, so they wait in its chain. They leave its version alone. */
function commandsFor<C extends Collection>(
  collection: C,
  { holder, ...rules }: OwnerRules<C>,
) {
  const shared = { ...rules, subject: [collection, 'ownerId'] as const };
  return {
    attach: defineCommand({
      ...shared,
      input: fileFields.extend({ ownerId: idField }),
      decide: (input, scene) =>
        attach(scene, holder(input.ownerId, scene), input),
    }),
    detach: defineCommand({
      ...shared,
      input: onFile.extend({ ownerId: idField }),
      decide: (input, scene) =>
        detach(scene, holder(input.ownerId, scene), input.attachmentId),
    }),
  };
}

const onOrders = commandsFor('orders', {
  permission: ['order.work', 'order.workAny', 'order.edit'],
  guard: byContributor,
  holder: (ownerId, scene) => ({
    ownerType: 'order',
    ownerId,
    order: scene.get('orders', ownerId),
  }),
});

const onRequests = commandsFor('requests', {
  permission: 'member',
  // An approved request still takes files, or a quick planner would shut out photos on their way.
  guard({ createdBy, status, progress }, actor) {
    if (createdBy !== actor.id && !holds(actor, 'request.decide'))
      return 'requests.notAuthor';
    if (status === 'rejected' || status === 'withdrawn')
      return `requests.${status}`;
    return progress && !isOpen(progress) ? 'media.workEnded' : null;
  },
  holder(ownerId, scene) {
    const { orderId } = scene.get('requests', ownerId);
    const order = orderId ? scene.find('orders', orderId) : undefined;
    return { ownerType: 'request', ownerId, order };
  },
});

const onAssets = commandsFor('assets', {
  permission: ['asset.edit'],
  holder: ownerId => ({ ownerType: 'asset', ownerId }),
});

export const mediaCommands = {
  'order.attach': onOrders.attach,
  'order.detach': onOrders.detach,
  'request.attach': onRequests.attach,
  'request.detach': onRequests.detach,
  'asset.attach': onAssets.attach,
  'asset.detach': onAssets.detach,
};

/** The inputs of those changes that attach a file, or that detach one. */
export const inputsThat = (
  verb: 'attach' | 'detach',
  changes: readonly Pick<Change, 'name' | 'input'>[],
) =>
  changes
    .filter(({ name }) => ownerTypes.some(type => name === `${type}.${verb}`))
    .map(({ input }) => input);
