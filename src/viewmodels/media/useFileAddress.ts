import { useCallback, useEffect, useState } from 'react';
import { MEGABYTE, type CheckedFile } from '@models/media/checkFile';
import type { Attachment } from '@models/media/records';
import { useOnline, useSignal, useWorkspace } from '../core/useWorkspace';
import { useUploads } from './useUploads';

/** A larger photo is fetched only when it is opened. */
const LARGEST_FETCHED_THUMBNAIL = 8 * MEGABYTE;

type Locatable = Pick<Attachment, 'id'> &
  Partial<Pick<Attachment, 'storageKey' | 'uploadState'>>;

type Locate = () => Promise<{ uri: string; release?(): void }>;

/** How to find a file's bytes: this device's copy, else the store's. Null if neither has them. */
export function useLocate({ id, storageKey, uploadState }: Locatable) {
  const { mediaStore } = useWorkspace();
  const { keptAt, uriOf } = useUploads();
  const kept = useSignal(keptAt).has(id);
  const key = !kept && uploadState === 'uploaded' ? storageKey : undefined;
  const locate: Locate = useCallback(
    async () => ({
      uri: await (key && mediaStore ? mediaStore.getUrl(key) : uriOf(id)),
    }),
    [id, key, mediaStore, uriOf],
  );
  return { kept, locate: kept || key ? locate : null };
}

/** The address that `locate` gives. One that failed is asked for again when the signal returns. */
export function useAddress(locate: Locate | null) {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [uri, setUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ online: boolean } | null>(null);
  const { online: connection } = useWorkspace();
  const fail = useCallback(
    () => setFailure({ online: connection.get() }),
    [connection],
  );
  const retry = () => setAttempt(count => count + 1);

  useEffect(() => {
    let wanted = true;
    const finding = locate?.();
    finding?.then(
      found => wanted && setUri(found.uri),
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
      setUri(null);
      setFailure(null);
      finding?.then(
        found => found.release?.(),
        () => {},
      );
    };
  }, [attempt, fail, locate]);

  const signalReturned = online && failure?.online === false;
  useEffect(() => {
    if (signalReturned) retry();
  }, [signalReturned]);

  return { uri: failure ? null : uri, failed: failure !== null, fail, retry };
}

export function useThumbnail(file: Locatable & CheckedFile) {
  const { kept, locate } = useLocate(file);
  const shown =
    file.kind === 'photo' && (kept || file.size <= LARGEST_FETCHED_THUMBNAIL);
  const { uri, fail } = useAddress(shown ? locate : null);
  return { uri, onError: fail };
}
