import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import type { ServiceOrder } from '@models/orders/records';
import { metered } from '../data/usage';
import { keepFiguresUp } from '../kpi/keepUp';
import { fileStamp } from './fileStamp';

export const orderChanged = onDocumentWritten(
  { document: 'orders/{orderId}', retry: true },
  ({ data }) =>
    metered('orderChanged', async () => {
      const order = data?.after.data() as ServiceOrder | undefined;
      if (!order) return;
      await fileStamp(order);
      await keepFiguresUp(order);
    }),
);
