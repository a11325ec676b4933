import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { lowStockNotice } from '@models/stock/lowStock';
import type { StockItem } from '@models/stock/records';
import { metered } from '../data/usage';
import { deliver } from '../notifications/deliver';

export const stockChanged = onDocumentUpdated(
  { document: 'stockItems/{itemId}', retry: true },
  ({ data, time }) =>
    metered('stockChanged', async () => {
      const notice =
        data &&
        lowStockNotice(
          data.before.data() as StockItem,
          data.after.data() as StockItem,
          Date.parse(time),
        );
      if (notice) await deliver(notice);
    }),
);
