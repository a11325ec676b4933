import {
  FieldValue,
  getFirestore,
  GrpcStatus,
  Timestamp,
  type DocumentSnapshot,
  type Query as StoreQuery,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Write } from '@models/changes/draft';
import { Refused } from '@models/changes/refusal';
import { changedFields } from '@models/core/changedFields';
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
import { countUsage } from './usage';

const firestore = getFirestore(app);

const documentAt = (ref: Ref) => firestore.doc(refKey(ref));
const stamped = (fields: object) => ({
  ...fields,
  syncedAt: FieldValue.serverTimestamp(),
});
const alreadyExists = (error: unknown) =>
  Reflect.get(Object(error), 'code') === GrpcStatus.ALREADY_EXISTS;

function recordIn(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return data
    ? ({ ...data, syncedAt: microsecondsOf(data.syncedAt) } as AnyRecord)
    : null;
}

async function readWith(
  reader: { getAll: typeof firestore.getAll },
  refs: readonly Ref[],
) {
  if (refs.length === 0) return [];
  countUsage('reads', refs.length);
  return (await reader.getAll(...refs.map(documentAt))).map(recordIn);
}

export const newServerId = () => firestore.collection('ids').doc().id;

/** Reads by id, in any company: the caller checks whose they are. */
export const readRecords = <const Refs extends readonly Ref[]>(refs: Refs) =>
  readWith(firestore, refs) as Promise<{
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

/** What turns the stored record into the new one, so that a tick does not send every labor entry again. */
function editsOf(record: AnyRecord, before: AnyRecord) {
  const edits: Record<string, unknown> = changedFields(
    record,
    before,
    Object.is,
  );
  for (const field of Object.keys(before))
    if (!(field in record)) edits[field] = FieldValue.delete();
  return edits;
}

function stage(transaction: Transaction, companyId: string, write: Write) {
  const document = documentAt(write);
  if (write.kind === 'create')
    transaction.create(document, stamped(write.record));
  else if (write.kind === 'replace')
    transaction.update(document, stamped(editsOf(write.record, write.before)));
  else if (write.kind === 'remove') transaction.delete(document);
  else {
    const fields = stamped({
      ...write.fields,
      id: write.id,
      companyId,
      rev: FieldValue.increment(1),
    });
    transaction.set(document, fields, { mergeFields: Object.keys(fields) });
  }
}

export const transact: Transact = async work => {
  try {
    return await firestore.runTransaction(transaction =>
      work({
        read: refs => readWith(transaction, refs),
        write(companyId, writes) {
          countUsage('writes', writes.length);
          for (const write of writes) stage(transaction, companyId, write);
        },
      }),
    );
  } catch (error) {
    throw alreadyExists(error)
      ? new Refused({ code: 'common.idTaken' })
      : error;
  }
};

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
