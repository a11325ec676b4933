import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import type { Notice } from '@models/notifications/records';
import { metered } from '../data/usage';
import { deliver } from './deliver';

export const noticePosted = onDocumentCreated(
  { document: 'notices/{noticeId}', retry: true },
  ({ data }) =>
    metered('noticePosted', async () => {
      if (data) await deliver(data.data() as Notice);
    }),
);
