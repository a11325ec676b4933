import { chunk } from 'es-toolkit';
import { doc, writeBatch } from 'firebase/firestore';
import type { Backend } from '../firebase/backend';

/** The rules look the user up for each write, and Firestore allows a batch 20 look-ups. */
const BATCH = 20;

export const markRead = ({ firestore }: Backend, rows: { id: string }[]) =>
  Promise.allSettled(
    chunk(rows, BATCH).map(some => {
      const batch = writeBatch(firestore);
      for (const { id } of some)
        batch.update(doc(firestore, 'notifications', id), { read: true });
      return batch.commit();
    }),
  );
