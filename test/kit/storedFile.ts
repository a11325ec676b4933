import type { Owner } from '@models/media/records';
import { httpStore } from '../../dev/media/httpStore';
import { addresses } from '../emulators/addresses';
import type { Person, Plant } from './plant';

/** Attaches a file and puts it in the loopback store, as that person's device would. */
export async function storedFile(
  plant: Pick<Plant, 'id' | 'read' | 'decide'>,
  by: Person,
  {
    ownerType,
    ownerId,
    name,
    buffer,
  }: Owner & { name: string; buffer: Buffer },
) {
  const attachmentId = plant.id(name);
  const file = { attachmentId, ownerId, name, mime: '', size: buffer.length };
  await by.does(`${ownerType}.attach`, file);
  const { mime, size, storageKey } = await plant.read(
    'attachments',
    attachmentId,
  );
  const uri = `data:${mime};base64,${buffer.toString('base64')}`;
  await httpStore(addresses().media).put({ uri, mime, size }, storageKey);
  await plant.decide(draft =>
    draft.patch('attachments', attachmentId, { uploadState: 'uploaded' }),
  );
  return attachmentId;
}
