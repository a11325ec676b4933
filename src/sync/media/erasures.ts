import { tableOf } from '@store/records';
import type { Workspace } from '../context';
import { startPump } from '../pump';

/** Erases from the store the bytes of removed files that this user attached or removed. */
export function startErasures({
  store,
  storage,
  online,
  mediaStore,
}: Pick<Workspace, 'store' | 'storage' | 'online' | 'mediaStore'>) {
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
    store.subscribe(() => {
      if (seen !== attachments()) void eraser.nudge();
      seen = attachments();
    }),
  ];
  return () => stops.forEach(stop => stop());
}
