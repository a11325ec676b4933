import { tableOf } from '@store/records';
import type { Workspace } from '../context';
import { startPump } from '../pump';
import type { Uploads } from './uploads';

/** Erases from the store the bytes of removed files that this user attached or removed. */
export function startErasures(
  {
    store,
    storage,
    online,
    mediaStore,
  }: Pick<Workspace, 'store' | 'storage' | 'online' | 'mediaStore'>,
  { keptAt }: Pick<Uploads, 'keptAt'>,
) {
  const { userId } = store.getState().claims;
  const attachments = () => tableOf(store.getState().records, 'attachments');

  const eraser = startPump(async () => {
    if (!mediaStore || !online.get()) return 'empty';
    const outcomes = await Promise.allSettled(
      Object.values(attachments())
        .filter(
          ({ createdBy, removedBy }) =>
            removedBy && [createdBy, removedBy].includes(userId),
        )
        // While its copy is here, an upload may be under way that would put the bytes back.
        .filter(({ id }) => !keptAt.get().has(id))
        .map(async ({ id, storageKey }) => {
          if (await storage.getItem(`erased:${id}`)) return;
          await mediaStore.remove(storageKey);
          await storage.setItem(`erased:${id}`, 'true');
        }),
    );
    return outcomes.some(({ status }) => status === 'rejected')
      ? 'stalled'
      : 'empty';
  });

  let seen: unknown;
  const stops = [
    eraser.stop,
    online.subscribe(eraser.nudge),
    keptAt.subscribe(eraser.nudge),
    store.subscribe(() => {
      if (seen !== attachments()) void eraser.nudge();
      seen = attachments();
    }),
  ];
  return () => stops.forEach(stop => stop());
}
