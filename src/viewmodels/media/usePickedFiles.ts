import { useEffect, useState } from 'react';
import type { OwnerType } from '@models/media/records';
import type { KeptFile } from '@sync/media/copies';
import { signal } from '@sync/signal';
import { useSignal } from '../core/useWorkspace';
import { useFilePicking } from './useFilePicking';
import { useQueueFiles } from './useQueueFiles';
import { useUploads } from './useUploads';

/** Files picked on a form whose record does not exist yet. */
export function usePickedFiles() {
  const { discard } = useUploads();
  const queue = useQueueFiles();
  const [picked] = useState(() => signal<KeptFile[]>([]));
  const list = useSignal(picked);
  const picking = useFilePicking(files =>
    picked.set([...picked.get(), ...files]),
  );

  // The form has asked before it is left with files on it.
  useEffect(
    () => () => picked.get().forEach(file => void discard(file.attachmentId)),
    [discard, picked],
  );

  return {
    list,
    picking,
    count: list.length,
    leaveOut(file: KeptFile) {
      picked.set(picked.get().filter(other => other !== file));
      return discard(file.attachmentId);
    },
    async attachTo(ownerType: OwnerType, ownerId: string) {
      await picking.settled();
      const files = picked.get();
      picked.set([]);
      await queue({ ownerType, ownerId }, files);
    },
  };
}

export type PickedFiles = ReturnType<typeof usePickedFiles>;
