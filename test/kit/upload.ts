import '../emulators/connect';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { pathOf } from '@models/queries/query';
import type { Filed } from '@models/records';
import { app } from '@server/data/app';
import { withoutTriggers } from '../emulators/control';

/** The emulator hangs on a write over 4 MiB. */
const BATCH = 200;

/** Copies records made in memory to the Firestore emulator, without the receipts and notices that nothing reads again. */
export const upload = (made: Filed[]) =>
  withoutTriggers(async () => {
    const records = made.filter(
      ({ collection }) => collection !== 'receipts' && collection !== 'notices',
    );
    const firestore = getFirestore(app);
    for (let from = 0; from < records.length; from += BATCH) {
      const batch = firestore.batch();
      for (const { collection, record } of records.slice(from, from + BATCH)) {
        const orderId = 'onVersion' in record ? record.orderId : undefined;
        batch.set(
          firestore.collection(pathOf({ collection, orderId })).doc(record.id),
          { ...record, syncedAt: FieldValue.serverTimestamp() },
        );
      }
      await batch.commit();
    }
  });
