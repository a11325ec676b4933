import { noop } from 'es-toolkit';
import { accepted, type Result } from '@models/changes/refusal';
import { DAY } from '@models/core/time';
import { checkFile, type CheckedFile } from '@models/media/checkFile';
import { inputsThat } from '@models/media/commands';
import type { Attachment } from '@models/media/records';
import type { DeviceStorage } from '@services/device/ports';
import type { FileAt, FileFolder } from '@services/media/ports';
import { recordAt, recordsArrived } from '@store/records';
import type { AppStore, State } from '@store/store';
import { signal } from '../signal';

/** A copy that was never queued may be on an open form, in this tab or another. */
const ABANDONED_AFTER = 7 * DAY;

export interface KeptFile extends CheckedFile {
  attachmentId: string;
}

export interface CopyPorts {
  store: AppStore;
  folder: FileFolder;
  storage: DeviceStorage;
  /** The user's own attachment of this id, asked of the server. */
  fetchOwn(id: string): Promise<Result<Attachment[]>>;
  now(): number;
  newId(): string;
}

export const queuedFileIds = ({ outbox }: State) =>
  inputsThat('attach', outbox).map(input => String(input.attachmentId));

export const confirmedFile = ({ records }: State, id: string) =>
  recordAt(records, { collection: 'attachments', id });

export const filesChanged = (records: Attachment[]) =>
  recordsArrived('attachments', records);

/** The files in the app's own folder, from picking until the store has them. */
export function openCopies({ store, folder, storage, ...ports }: CopyPorts) {
  // Marked on the disk, so that it holds for other tabs and after a restart.
  const neverQueued = `picked:${store.getState().claims.userId}:`;
  const keptAt = signal<ReadonlyMap<string, number>>(new Map());
  const everQueued = new Set<string>();
  const unknownToServer = new Set<string>();
  let listings = 0;

  async function refresh() {
    const listing = ++listings;
    const copies = await folder.list();
    if (listing === listings)
      keptAt.set(new Map(copies.map(copy => [copy.id, copy.keptAt])));
  }

  async function drop(id: string) {
    await folder.drop(id);
    await storage.removeItem(neverQueued + id);
    await refresh();
  }

  const isStray = (id: string) =>
    !confirmedFile(store.getState(), id) &&
    !queuedFileIds(store.getState()).includes(id);

  return {
    keptAt,
    refresh,
    drop,
    uriOf: folder.uriOf,

    /** Checks a picked file against the limits, and copies it in. */
    async keep(picked: FileAt): Promise<Result<KeptFile>> {
      const checked = checkFile(picked);
      if (!checked.ok) return checked;
      const attachmentId = ports.newId();
      try {
        await storage.setItem(neverQueued + attachmentId, 'true');
        await folder.keep(attachmentId, { ...picked, ...checked.value });
        await refresh();
      } catch {
        // Half a copy would hold on to the space that has just run out.
        await drop(attachmentId).catch(noop);
        const values = { name: checked.value.name };
        return { ok: false, refusal: { code: 'media.notKept', values } };
      }
      return accepted({ ...checked.value, attachmentId });
    },

    noteQueue() {
      for (const id of queuedFileIds(store.getState())) {
        if (!everQueued.has(id))
          storage.removeItem(neverQueued + id).catch(noop);
        everQueued.add(id);
        unknownToServer.delete(id);
      }
    },

    /** Deletes what was picked on a form that was never sent. */
    async dropNeverQueued() {
      for (const key of await storage.keys(neverQueued)) {
        const id = key.slice(neverQueued.length);
        if (isStray(id) && !everQueued.has(id)) await drop(id);
      }
    },

    /**
     * Asks the server about copies that neither the queue nor the cache explains, as after a
     * sign-out. One that left the queue and never reached the server was discarded by the user.
     */
    async explainStrays() {
      for (const [id, since] of keptAt.get()) {
        if (!isStray(id) || unknownToServer.has(id)) continue;
        const unwanted =
          everQueued.has(id) || ports.now() - since > ABANDONED_AFTER;
        const found = await ports.fetchOwn(id);
        if (!found.ok) return false;
        store.dispatch(filesChanged(found.value));
        if (!isStray(id)) continue;
        if (unwanted) await drop(id);
        else if (!everQueued.has(id)) unknownToServer.add(id);
      }
      return true;
    },
  };
}
