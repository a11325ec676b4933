import {
  getFirestore,
  GrpcStatus,
  Timestamp,
  type DocumentSnapshot,
  type Precondition,
  type Query as StoreQuery,
} from 'firebase-admin/firestore';
import type { Write } from '@models/changes/draft';
import { refuse } from '@models/changes/refusal';
import type { Cursor } from '@models/core/stored';
import { inStoredTerms, microsecondsOf } from '@models/queries/commitTime';
import { pathOf, type Query } from '@models/queries/query';
import {
  refKey,
  type AnyRecord,
  type Collection,
  type Records,
  type Ref,
} from '@models/records';
import { app } from './app';
import type { Transact } from './decideOn';
import { stage, stamped, type Writer } from './stage';
import { countUsage } from './usage';

const firestore = getFirestore(app);

const documentAt = (ref: Ref) => firestore.doc(refKey(ref));
const alreadyExists = (error: unknown) =>
  Reflect.get(Object(error), 'code') === GrpcStatus.ALREADY_EXISTS;

function recordIn(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return data
    ? ({ ...data, syncedAt: microsecondsOf(data.syncedAt) } as AnyRecord)
    : null;
}

async function fetchWith(
  reader: { getAll: typeof firestore.getAll },
  refs: readonly Ref[],
) {
  if (refs.length === 0) return [];
  countUsage('reads', refs.length);
  return reader.getAll(...refs.map(documentAt));
}

export const newServerId = () => firestore.collection('ids').doc().id;

/** Reads by id, in any company: the caller checks whose they are. */
export const readRecords = <const Refs extends readonly Ref[]>(refs: Refs) =>
  fetchWith(firestore, refs).then(found => found.map(recordIn)) as Promise<{
    [Index in keyof Refs]: Records[Refs[Index]['collection']] | null;
  }>;

export const EVERY_COMPANY = Symbol('every company');

/** Runs a query from the catalogue. `after` continues from the last record of a previous page. */
export async function ask<C extends Collection>(
  companyId: string | typeof EVERY_COMPANY,
  query: Query<C>,
  after?: Records[C] | Cursor | null,
) {
  const { conditions, position } = inStoredTerms(Timestamp, query, after);
  let built: StoreQuery = firestore.collection(pathOf(query));
  if (companyId !== EVERY_COMPANY)
    built = built.where('companyId', '==', companyId);
  for (const condition of conditions) built = built.where(...condition);
  if (query.fields) built = built.select('syncedAt', ...query.fields);
  if (query.orderBy) built = built.orderBy(...query.orderBy);
  if (position) {
    built = built
      .orderBy('__name__', query.orderBy?.[1])
      .startAfter(...position);
  }
  const { docs } = await built.limit(query.limit).get();
  countUsage('reads', Math.max(1, docs.length));
  return docs.map(recordIn) as Records[C][];
}

function writeWith(
  writer: Writer,
  companyId: string,
  writes: readonly Write[],
  conditions?: Map<string, Precondition>,
) {
  countUsage('writes', writes.length);
  for (const write of writes) {
    const onlyIf = conditions?.get(refKey(write));
    stage(writer, documentAt(write), companyId, write, onlyIf);
  }
}

const withLocks: Transact = work =>
  firestore.runTransaction(transaction =>
    work({
      read: async refs => (await fetchWith(transaction, refs)).map(recordIn),
      write: (companyId, writes) => writeWith(transaction, companyId, writes),
    }),
  );

const withoutLocks: Transact = async work => {
  const batch = firestore.batch();
  const asRead = new Map<string, Precondition>();
  const value = await work({
    async read(refs) {
      // A second round would see the records at another moment.
      if (asRead.size > 0) refuse('common.conflict');
      const snapshots = await fetchWith(firestore, refs);
      for (const { ref, updateTime: lastUpdateTime } of snapshots)
        asRead.set(
          ref.path,
          lastUpdateTime ? { lastUpdateTime } : { exists: false },
        );
      return snapshots.map(recordIn);
    },
    write: (companyId, writes) => writeWith(batch, companyId, writes, asRead),
  });
  await batch.commit();
  return value;
};

export const transact: Transact = (work, locks = true) =>
  (locks ? withLocks : withoutLocks)(work).catch((error: unknown) => {
    if (alreadyExists(error)) refuse('common.idTaken');
    throw error;
  });

/** Creates a record unless it is there already, so a repeated trigger writes nothing twice. */
export async function createOnce<C extends Collection>(
  place: Pick<Query<C>, 'collection' | 'orderId'>,
  record: Records[C],
) {
  try {
    await firestore
      .collection(pathOf(place))
      .doc(record.id)
      .create(stamped(record));
    countUsage('writes', 1);
  } catch (error) {
    if (!alreadyExists(error)) throw error;
  }
}
