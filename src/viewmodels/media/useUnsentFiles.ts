import { shallowEqual } from 'react-redux';
import { confirmedFile, queuedFileIds } from '@sync/media/copies';
import { useSignal, useStored, useWorkspace } from '../core/useWorkspace';
import { useUploads } from './useUploads';

/** The files on this device that the server knows of and the store does not have. */
export function useUnsentFiles() {
  const kept = useSignal(useUploads().keptAt);
  return useStored(
    state =>
      [...kept.keys()]
        .flatMap(id => confirmedFile(state, id) ?? [])
        .filter(file => file.uploadState !== 'uploaded' && !file.removedBy),
    shallowEqual,
  );
}

/** How many of this device's files the store does not have yet. */
export function useUnsentFileCount(): number {
  const known = useUnsentFiles().map(({ id }) => id);
  return useStored(state => new Set([...known, ...queuedFileIds(state)]).size);
}

/** How many uploads wait for a Retry that could succeed. */
export function useFailedFileCount() {
  const progress = useSignal(useUploads().progress);
  const failed = useUnsentFiles().filter(({ id }) => progress[id] === 'failed');
  return useWorkspace().mediaStore ? failed.length : 0;
}
