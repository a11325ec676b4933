import { Mutex } from 'async-mutex';
import {
  commandNamed,
  type CommandName,
  type InputOf,
} from '@models/changes/catalogue';
import { versionOf } from '@models/changes/decide';
import type { Batch, Change, Outcome } from '@models/changes/protocol';
import { refused, type Result } from '@models/changes/refusal';
import { limits } from '@models/core/fields';
import type { Filed } from '@models/records';
import type { DeviceStorage, JoinTabs } from '@services/device/ports';
import type { Entry } from '@store/outbox';
import { recordAt, recordsChanged } from '@store/records';
import type { AppStore } from '@store/store';
import { selectQueue } from '@store/view';
import { pastOwnChanges, prepareEntry, versionKey } from './prepare';
import { openShelf } from './shelf';

export interface OutboxPorts {
  store: AppStore;
  storage: DeviceStorage;
  joinTabs: JoinTabs;
  send(batch: Batch): Promise<Result<Outcome[]>>;
  saveCache(): Promise<unknown>;
  now(): number;
  newId(): string;
}

interface Results {
  records: Filed[];
  versionKeys: string[];
}

const FAILURES_BEFORE_HOLD = 5;

const changeIn = ({ id, name, input, at, version, after }: Entry): Change => ({
  id,
  name,
  input,
  at,
  version,
  after,
});

function afterSetback(
  entry: Entry,
  outcome: Outcome,
  at: number,
): Entry | null {
  if (outcome.status === 'refused')
    return {
      ...entry,
      held: { refusal: outcome.refusal, version: outcome.version, at },
    };
  if (outcome.status !== 'failed') return null;
  const failures = entry.failures + 1;
  return {
    ...entry,
    failures,
    held:
      failures < FAILURES_BEFORE_HOLD
        ? null
        : { refusal: { code: 'common.serverError' }, version: null, at },
  };
}

/** A user's queue of changes. Nothing leaves it until the server applied it or the user discards it. */
export async function openOutbox(ports: OutboxPorts) {
  const { store } = ports;
  const { userId, companyId } = store.getState().claims;
  const shelf = openShelf(store, ports.storage);
  const turn = new Mutex();
  const ownVersions = new Set<string>();

  function takeIn({ records, versionKeys }: Results) {
    versionKeys.forEach(key => ownVersions.add(key));
    if (records.length > 0) store.dispatch(recordsChanged({ records }));
  }

  const tabs = ports.joinTabs<Results>(`outbox:${userId}`, results => {
    takeIn(results);
    void turn.runExclusive(shelf.reload);
  });

  /** Changes the queue, one edit at a time, and lets other tabs know. */
  async function edit<Value>(
    work: () => Promise<Value>,
    results: Results = { records: [], versionKeys: [] },
  ) {
    try {
      return await turn.runExclusive(work);
    } finally {
      tabs.tellOthers(results);
    }
  }

  const queued = (id: string) =>
    store.getState().outbox.find(entry => entry.id === id);

  async function settle(outcomes: Outcome[]) {
    const results: Results = {
      records: outcomes.flatMap(outcome =>
        'records' in outcome ? outcome.records : [],
      ),
      versionKeys: [],
    };
    const applied = outcomes.filter(outcome => outcome.status === 'applied');
    for (const { id, version } of applied) {
      const entry = queued(id);
      if (
        entry &&
        version !== null &&
        commandNamed(entry.name)?.version === 'raise'
      ) {
        results.versionKeys.push(versionKey(entry.subject, version));
      }
    }
    takeIn(results);
    // A restart must find either the change or its result.
    await ports.saveCache();
    await edit(async () => {
      await shelf.remove(applied.map(({ id }) => id));
      for (const outcome of outcomes) {
        const entry = queued(outcome.id);
        const setBack = entry && afterSetback(entry, outcome, ports.now());
        if (setBack) await shelf.save(setBack);
      }
    }, results);
  }

  await shelf.reload();

  return {
    /** Decides on the device, then stores the change. When this resolves, the work is safe. */
    submit<Name extends CommandName>(
      name: Name,
      given: InputOf<Name>,
      seenVersion?: number | null,
    ) {
      const wish = {
        id: ports.newId(),
        name,
        input: JSON.parse(JSON.stringify(given)) as Change['input'],
        at: ports.now(),
        seenVersion,
      };
      return edit(async (): Promise<Result<Entry>> => {
        const prepared = prepareEntry(store.getState(), wish, ownVersions);
        if (!prepared.ok) return prepared;
        return shelf.save(prepared.value).then(
          () => prepared,
          () => refused('common.notStored'),
        );
      });
    },

    /** Releases a held change, and so its chain. */
    retry: (id: string) =>
      edit(async () => {
        const entry = queued(id);
        if (!entry?.held) return;
        const confirmed = versionOf(
          recordAt(store.getState().records, entry.subject),
        );
        const { refusal, version: refusedOn } = entry.held;
        // Only a conflict has shown the user what others changed, so only a conflict moves past that.
        const version =
          refusal.code === 'common.conflict'
            ? Math.max(confirmed ?? 0, refusedOn ?? 0)
            : pastOwnChanges(entry.subject, refusedOn, ownVersions);
        const checked =
          refusedOn !== null &&
          commandNamed(entry.name)?.version &&
          refusal.code !== 'common.notAllowed';
        const basis = checked ? { after: null, version } : {};
        await shelf.save({ ...entry, ...basis, held: null, failures: 0 });
      }),

    /** Drops changes of a held chain. What remains of the chain stays held, for the user to retry. */
    discard: (ids: string[]) =>
      edit(async () => {
        for (const id of [...ids].reverse()) {
          const entry = queued(id);
          if (!entry) continue;
          const { after, version, held } = entry;
          for (const next of store
            .getState()
            .outbox.filter(other => other.after === id)) {
            await shelf.save({ ...next, after, version, held });
          }
          await shelf.remove([id]);
        }
      }),

    /** Sends one batch. 'stalled' means that it is worth trying again later. */
    sendNext: () =>
      tabs.exclusively(async (): Promise<'empty' | 'sent' | 'stalled'> => {
        // Another tab may have sent some of it a moment ago.
        await turn.runExclusive(shelf.dropMissing);
        const changes = selectQueue(store.getState())
          .waiting.slice(0, limits.changesPerCall)
          .map(changeIn);
        if (changes.length === 0) return 'empty';
        const reply = await ports.send({
          userId,
          companyId,
          sentAt: ports.now(),
          changes,
        });
        if (!reply.ok) return 'stalled';
        await settle(reply.value);
        return reply.value.some(
          ({ status }) => status === 'applied' || status === 'refused',
        )
          ? 'sent'
          : 'stalled';
      }),

    close: () => tabs.close(),
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
