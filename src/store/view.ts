import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { memberOf, type Member } from '@models/access/membership';
import { commandNamed } from '@models/changes/catalogue';
import { decideChange } from '@models/changes/decide';
import { attempt, type Lookup } from '@models/changes/draft';
import type { Change } from '@models/changes/protocol';
import { refKey, type AnyRecord, type Filed, type Ref } from '@models/records';
import { sortOut } from './outbox';
import { deviceCollections, recordAt, withNews, type Tables } from './records';
import type { State } from './store';

// Only the latest result is kept, so that old tables can be collected.
const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export type SyncMark = 'waiting' | 'held';

export const selectMember = derive(
  ({ records, claims }: State) =>
    recordAt(records, { collection: 'users', id: claims.userId }),
  ({ records, claims }: State) =>
    recordAt(records, { collection: 'profiles', id: claims.profileId }),
  ({ records, claims }: State) =>
    recordAt(records, { collection: 'companies', id: claims.companyId }),
  (user, profile, company) =>
    user && profile && company ? memberOf(user, profile, company) : null,
);

export const selectQueue = derive((state: State) => state.outbox, sortOut);

export const decideOnDevice = (
  lookup: Lookup,
  { actor }: Member,
  change: Pick<Change, 'id' | 'name' | 'input' | 'at'>,
) =>
  attempt({ lookup, partial: true }, draft =>
    decideChange(
      draft,
      change,
      { actor, changeId: change.id, at: change.at, now: change.at },
      'any',
    ),
  );

/** What screens show: the confirmed records with the waiting changes replayed over them. */
export const selectView = derive(
  (state: State) => state.records,
  selectQueue,
  selectMember,
  (confirmed, { waiting, held }, member) => {
    const marks = new Map<string, SyncMark>();
    const latest = new Map<string, AnyRecord | null>();
    const records: Filed[] = [];
    const gone: Ref[] = [];
    const lookup: Lookup = ref =>
      latest.has(refKey(ref))
        ? latest.get(refKey(ref))
        : recordAt(confirmed, ref);

    for (const entry of waiting) {
      // A listener can bring the result before the sender hears of it.
      if (
        !member ||
        recordAt(confirmed, entry.subject)?.changeIds?.includes(entry.id)
      )
        continue;
      marks.set(refKey(entry.subject), 'waiting');
      if (commandNamed(entry.name)?.serverDecides) continue;
      const verdict = decideOnDevice(lookup, member, entry);
      if (verdict.kind !== 'accepted') continue;

      for (const write of verdict.writes) {
        const before = lookup(write);
        const patched =
          write.kind === 'patch' && before
            ? ({ ...before, ...write.fields } as AnyRecord)
            : undefined;
        const record = 'record' in write ? write.record : patched;
        if (record) records.push({ collection: write.collection, record });
        else if (write.kind === 'remove') gone.push(write);
        else continue;
        latest.set(refKey(write), record ?? null);
        if (write.kind === 'create') marks.set(refKey(write), 'waiting');
      }
    }
    for (const [first] of held) marks.set(refKey(first.subject), 'held');

    if (latest.size === 0) return { tables: confirmed, marks };
    const news = {
      gone,
      records: records.filter(({ collection, record }) =>
        lookup({ collection, id: record.id }),
      ),
    };
    const tables: Tables = Object.fromEntries(
      deviceCollections.map(name => [
        name,
        withNews(name, confirmed[name], news),
      ]),
    );
    return { tables, marks };
  },
);
