import { sortBy } from 'es-toolkit';
import { accepted, type Result } from '@models/changes/refusal';
import { MINUTE } from '@models/core/time';
import { MEGABYTE } from '@models/media/checkFile';
import type { Attachment, UploadState } from '@models/media/records';
import { reach } from '@services/firebase/call';
import type { Device } from '../context';
import { startPump } from '../pump';
import { signal } from '../signal';
import {
  confirmedFile,
  filesChanged,
  openCopies,
  type CopyPorts,
} from './copies';

const TRIES_BEFORE_FAILED = 3;

/** A store that never answers must not hold up the files behind it. */
const patienceFor = (size: number) => (2 + size / MEGABYTE) * MINUTE;

interface UploadPorts
  extends CopyPorts, Pick<Device, 'mediaStore' | 'online' | 'joinTabs'> {
  mark(id: string, state: UploadState): Promise<Result<unknown>>;
}

/** Sends each kept file once the server has its record. A copy goes only when the record says uploaded. */
export function startUploads(ports: UploadPorts) {
  const { store, mediaStore, online } = ports;
  const copies = openCopies(ports);
  const progress = signal<Record<string, 'uploading' | 'failed' | undefined>>(
    {},
  );
  const tries = new Map<string, number>();
  const taken = new Set<string>();

  const show = (id: string, state?: 'uploading' | 'failed') =>
    progress.set({ ...progress.get(), [id]: state });
  const triesOf = ({ id }: Attachment) => tries.get(id) ?? 0;

  const tabs = ports.joinTabs<Attachment[]>(
    `uploads:${store.getState().claims.userId}`,
    records => {
      store.dispatch(filesChanged(records));
      void pump.nudge();
    },
  );

  async function put(attachment: Attachment) {
    const { id, mime, size, storageKey } = attachment;
    if (!mediaStore) return;
    show(id, 'uploading');
    const result = await reach(async () => {
      const file = { uri: await copies.uriOf(id), mime, size };
      return accepted(await mediaStore.put(file, storageKey));
    }, patienceFor(size)).catch(() => null);
    show(id);
    if (result?.ok) taken.add(id);
    else if (online.get()) tries.set(id, triesOf(attachment) + 1);
  }

  async function record(attachment: Attachment, uploadState: UploadState) {
    if (!(await ports.mark(attachment.id, uploadState)).ok) return false;
    const changed = [{ ...attachment, uploadState }];
    store.dispatch(filesChanged(changed));
    tabs.tellOthers(changed);
    return true;
  }

  async function discard(id: string) {
    await copies.drop(id);
    tabs.tellOthers([]);
  }

  /** No listener follows a file that is off screen, so it may have been removed or marked since. */
  async function latest(cached: Attachment) {
    const found = await ports.fetchOwn(cached.id);
    return (found.ok && found.value[0]) || cached;
  }

  async function send(attachment: Attachment) {
    const { id, uploadState, removedBy } = attachment;
    if (removedBy) {
      store.dispatch(filesChanged([attachment]));
      await discard(id);
      return 'sent';
    }
    if (uploadState === 'uploaded') taken.add(id);
    if (!taken.has(id) && triesOf(attachment) < TRIES_BEFORE_FAILED)
      await put(attachment);

    if (taken.has(id)) {
      if (!(await record(attachment, 'uploaded'))) return 'stalled';
      await discard(id);
      return 'sent';
    }
    if (mediaStore && triesOf(attachment) < TRIES_BEFORE_FAILED)
      return 'stalled';
    if (uploadState !== 'failed' && !(await record(attachment, 'failed')))
      return 'stalled';
    show(id, 'failed');
    return 'sent';
  }

  async function sendNext() {
    await copies.refresh();
    const explained = await copies.explainStrays();
    const kept = [...copies.keptAt.get().keys()].flatMap(
      id => confirmedFile(store.getState(), id) ?? [],
    );
    for (const { id, removedBy } of kept) if (removedBy) await discard(id);
    const [next] = sortBy(
      kept.filter(
        ({ id, removedBy }) => !removedBy && progress.get()[id] !== 'failed',
      ),
      [triesOf, 'size'],
    );
    if (next) return send(await latest(next));
    return explained ? 'empty' : 'stalled';
  }

  const pump = startPump(async () => {
    await copies.refresh();
    return online.get() && copies.keptAt.get().size > 0
      ? tabs.exclusively(sendNext)
      : 'empty';
  });

  function retry(ids = Object.keys(progress.get())) {
    for (const id of ids) {
      tries.delete(id);
      if (progress.get()[id] === 'failed') show(id);
    }
    return pump.nudge();
  }

  let seen: unknown[] = [];
  function follow() {
    const { outbox, records } = store.getState();
    if (seen[0] === outbox && seen[1] === records.attachments) return;
    seen = [outbox, records.attachments];
    copies.noteQueue();
    void pump.nudge();
  }
  follow();

  const stops = [
    store.subscribe(follow),
    online.subscribe(() => void retry()),
    pump.stop,
    tabs.close,
  ];
  return {
    keptAt: copies.keptAt,
    keep: copies.keep,
    uriOf: copies.uriOf,
    dropNeverQueued: copies.dropNeverQueued,
    progress,
    retry,
    discard,
    stop: () => stops.forEach(stop => stop()),
  };
}

export type Uploads = ReturnType<typeof startUploads>;
