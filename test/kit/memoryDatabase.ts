import { freeze } from '@reduxjs/toolkit';
import { refuse } from '@models/changes/refusal';
import {
  refKey,
  type AnyRecord,
  type Collection,
  type Filed,
  type Records,
} from '@models/records';
import type { Transact } from '@server/data/decideOn';
import { Mutex } from 'async-mutex';

/** Firestore's transactions over a map, for tests that need no emulator. It files events as the order trigger would. */
export function memoryDatabase() {
  const filed = new Map<string, Filed>();
  const turn = new Mutex();
  // Frozen, because Firestore is sent only what differs and so would miss an edit made in place.
  const put = (collection: Collection, record: AnyRecord) =>
    filed.set(refKey({ collection, id: record.id }), {
      collection,
      record: freeze(record, true),
    });

  const transact: Transact = work =>
    turn.runExclusive(() =>
      work({
        read: async refs =>
          refs.map(ref => filed.get(refKey(ref))?.record ?? null),
        write(companyId, writes) {
          if (
            writes.some(
              write => write.kind === 'create' && filed.has(refKey(write)),
            )
          )
            refuse('common.idTaken');
          for (const write of writes) {
            const before = filed.get(refKey(write))?.record;
            if (write.kind === 'remove') filed.delete(refKey(write));
            else if (write.kind === 'patch') {
              put(write.collection, {
                ...before,
                ...write.fields,
                id: write.id,
                companyId,
                rev: (before?.rev ?? 0) + 1,
              } as AnyRecord);
            } else {
              put(write.collection, write.record);
              if ('stamp' in write.record)
                write.record.stamp.forEach(event => put('events', event));
            }
          }
        },
      }),
    );

  return {
    transact,
    everything: () => [...filed.values()],
    all: <C extends Collection>(collection: C) =>
      [...filed.values()]
        .filter(entry => entry.collection === collection)
        .map(({ record }) => record as Records[C]),
  };
}
