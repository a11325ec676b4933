import '../emulators/connect';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { pathOf } from '@models/queries/query';
import type { Filed } from '@models/records';
import { app } from '@server/data/app';
import { withoutTriggers } from '../emulators/control';

/** The emulator hangs on a write over 4 MiB. */
const BATCH = 200;

/** Copies records made in memory to the Firestore emulator, without the receipts and notices that nothing reads again. */
export const upload = (made: Filed[], writtenAgoMs = 0) =>
  withoutTriggers(async () => {
    const records = made.filter(
      ({ collection }) => collection !== 'receipts' && collection !== 'notices',
    );
    const firestore = getFirestore(app);
    for (let from = 0; from < records.length; from += BATCH) {
      const batch = firestore.batch();
      const syncedAt = Timestamp.fromMillis(Date.now() - writtenAgoMs);
      for (const { collection, record } of records.slice(from, from + BATCH)) {
        const orderId = 'onVersion' in record ? record.orderId : undefined;
        batch.set(
          firestore.collection(pathOf({ collection, orderId })).doc(record.id),
          { ...record, syncedAt },
        );
      }
      await batch.commit();
    }
  });
