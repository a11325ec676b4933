import { fileFields } from '@models/media/attaching';
import { inputsThat } from '@models/media/commands';
import type { Entry } from '@store/outbox';
import type { Workspace } from '../context';

/**
 * Attaches the files among these held changes to a follow-up request instead. Each keeps its id,
 * and so its copy on the device, and a second call adds nothing.
 */
export async function moveHeldFiles(
  { outbox }: Pick<Workspace, 'outbox'>,
  held: readonly Entry[],
  requestId: string,
): Promise<boolean> {
  const removed = inputsThat('detach', held).map(input => input.attachmentId);
  for (const input of inputsThat('attach', held)) {
    if (removed.includes(input.attachmentId)) continue;
    const file = { ...fileFields.parse(input), ownerId: requestId };
    if (!(await outbox.submit('request.attach', file)).ok) return false;
  }
  return true;
}
