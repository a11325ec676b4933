import { z } from 'zod';
import { holds, type Actor, type Permission } from '../access/permissions';
import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, limits, requiredText } from '../core/fields';
import { DAY } from '../core/time';
import type { ServiceOrder } from '../orders/records';
import { saveOrder } from '../orders/saveOrder';
import { checkFile } from './checkFile';
import { extensionOf } from './fileTypes';
import type { Attachment, Owner, OwnerType } from './records';

export const onFile = z.object({ attachmentId: idField });

export const fileFields = onFile.extend({
  name: requiredText(limits.title),
  mime: z.string().max(limits.name),
  size: z.number().int().min(0),
  seconds: z
    .number()
    .min(0)
    .max(DAY / 1000)
    .nullable()
    .default(null),
});
type FileInput = z.output<typeof fileFields>;

/** An owner, with the order whose history tells of its files. */
export interface Holder extends Owner {
  order?: ServiceOrder;
}

const curators: Record<OwnerType, Permission> = {
  request: 'request.decide',
  order: 'order.edit',
  asset: 'asset.edit',
};

export const mayRemove = (actor: Actor, attachment: Attachment) =>
  attachment.createdBy === actor.id ||
  holds(actor, curators[attachment.ownerType]);

const belongsTo = (attachment: Attachment, { ownerType, ownerId }: Owner) =>
  attachment.ownerType === ownerType && attachment.ownerId === ownerId;

function saveAttachment(scene: Scene, attachment: Attachment, holder: Holder) {
  const { id: attachmentId, name, kind, removedBy } = attachment;
  scene.save('attachments', attachment);
  if (holder.order) {
    saveOrder(scene, holder.order, {
      kind: removedBy ? 'detached' : 'attached',
      data: { attachmentId, name, kind },
    });
  }
}

export function attach(scene: Scene, holder: Holder, input: FileInput) {
  const { attachmentId: id } = input;
  const earlier = scene.find('attachments', id);
  // Attaching the same file to the same record again changes nothing.
  if (earlier?.createdBy === scene.actor.id && belongsTo(earlier, holder))
    return;
  if (earlier) refuse('common.idTaken');

  const checked = checkFile(input);
  if (!checked.ok) refuse(checked.refusal.code, checked.refusal);
  const attachment: Attachment = {
    ...checked.value,
    id,
    companyId: scene.actor.companyId,
    ownerType: holder.ownerType,
    ownerId: holder.ownerId,
    storageKey: `${scene.actor.companyId}/${id}.${extensionOf(checked.value.name)}`,
    uploadState: 'pending',
    createdBy: scene.actor.id,
    createdByName: scene.actor.name,
    createdAt: scene.at,
    removedBy: null,
  };
  saveAttachment(scene, attachment, holder);
}

export function detach(scene: Scene, holder: Holder, attachmentId: string) {
  const attachment = scene.get('attachments', attachmentId);
  if (!belongsTo(attachment, holder)) refuse('common.notFound');
  if (!mayRemove(scene.actor, attachment)) refuse('media.notYours');
  if (!attachment.removedBy)
    saveAttachment(scene, { ...attachment, removedBy: scene.actor.id }, holder);
}
