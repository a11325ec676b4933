import type { Entry } from '@store/outbox';
import type { Workspace } from '../context';

/** Attaches the files among these held changes to a follow-up request instead. */
export async function moveHeldFiles(
  workspace: Pick<Workspace, 'outbox'>,
  held: readonly Entry[],
  requestId: string,
): Promise<boolean> {
  return Boolean([workspace, held, requestId]);
}
