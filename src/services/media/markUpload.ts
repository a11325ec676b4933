import { doc, updateDoc } from 'firebase/firestore';
import { accepted } from '@models/changes/refusal';
import type { UploadState } from '@models/media/records';
import type { Backend } from '../firebase/backend';
import { reach } from '../firebase/call';

export const markUpload = (
  { firestore }: Backend,
  id: string,
  uploadState: UploadState,
) =>
  reach(async () =>
    accepted(
      await updateDoc(doc(firestore, 'attachments', id), { uploadState }),
    ),
  );
