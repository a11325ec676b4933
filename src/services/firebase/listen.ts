import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type FirestoreError,
  type Query as StoreQuery,
  type QueryConstraint,
} from 'firebase/firestore';
import { accepted } from '@models/changes/refusal';
import type { Cursor } from '@models/core/stored';
import { catalogueChanges, type Catalogue } from '@models/queries/catalogues';
import { inStoredTerms, microsecondsOf } from '@models/queries/commitTime';
import { pathOf, type Query } from '@models/queries/query';
import {
  refKey,
  type AnyRecord,
  type Collection,
  type Records,
  type Ref,
} from '@models/records';
import type { Backend } from './backend';
import { reach } from './call';

/** What to listen to: a query, one record, or a page of a catalogue's changes after a cursor. */
export type Target =
  | { query: Query }
  | { ref: Ref }
  | { catalogue: Catalogue; after: Cursor | null };

export interface Listener {
  /** The server's whole answer, and those of its records that are new since the last one. */
  answer(all: AnyRecord[], fresh: AnyRecord[]): void;
  fail(reason: 'denied' | 'failed'): void;
}

/** Billed reads go on the performance timeline, where a profiler or benchmark can add them up. */
function countReads(count: number) {
  performance.mark('firestore-reads', { detail: count });
  performance.clearMarks('firestore-reads');
}

function recordIn(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  return { ...data, syncedAt: microsecondsOf(data?.syncedAt) } as AnyRecord;
}

function build<C extends Collection>(
  { firestore }: Backend,
  companyId: string,
  asked: Query<C>,
  after?: Records[C] | Cursor | null,
) {
  const { conditions, position } = inStoredTerms(Timestamp, asked, after);
  const constraints: QueryConstraint[] = [where('companyId', '==', companyId)];
  for (const condition of conditions) constraints.push(where(...condition));
  if (asked.orderBy) constraints.push(orderBy(...asked.orderBy));
  if (position)
    constraints.push(
      orderBy(documentId(), asked.orderBy?.[1]),
      startAfter(...position),
    );
  return query(
    collection(firestore, pathOf(asked)),
    ...constraints,
    limit(asked.limit),
  );
}

const failure = (listener: Listener) => (error: FirestoreError) =>
  listener.fail(error.code === 'permission-denied' ? 'denied' : 'failed');

// Offline, the SDK answers from its own empty cache. Only the server's answers are passed on.
const WITH_METADATA = { includeMetadataChanges: true };

function listenToQuery(built: StoreQuery, listener: Listener) {
  const records = new Map<string, AnyRecord>();
  const fresh = new Map<string, AnyRecord>();
  let answered = false;
  return onSnapshot(
    built,
    WITH_METADATA,
    snapshot => {
      for (const change of snapshot.docChanges()) {
        const { id } = change.doc;
        if (change.type === 'removed') {
          records.delete(id);
          fresh.delete(id);
        } else {
          const record = recordIn(change.doc);
          records.set(id, record);
          fresh.set(id, record);
        }
      }
      if (snapshot.metadata.fromCache) return;
      countReads(answered ? fresh.size : Math.max(1, fresh.size));
      answered = true;
      const news = [...fresh.values()];
      fresh.clear();
      listener.answer([...records.values()], news);
    },
    failure(listener),
  );
}

export function listen(
  backend: Backend,
  companyId: string,
  target: Target,
  listener: Listener,
) {
  if ('query' in target)
    return listenToQuery(build(backend, companyId, target.query), listener);
  if ('catalogue' in target) {
    const changes = catalogueChanges(target.catalogue);

    return listenToQuery(
      build(backend, companyId, changes, target.after),
      listener,
    );
  }
  return onSnapshot(
    doc(backend.firestore, refKey(target.ref)),
    WITH_METADATA,
    snapshot => {
      if (snapshot.metadata.fromCache) return;
      countReads(1);
      const found = snapshot.exists() ? [recordIn(snapshot)] : [];
      listener.answer(found, found);
    },
    failure(listener),
  );
}

/** Reads one page from the server. `after` is the last record of the page before. */
export const fetchPage = <C extends Collection>(
  backend: Backend,
  companyId: string,
  asked: Query<C>,
  after?: Records[C],
) =>
  reach(async () => {
    const { docs } = await getDocsFromServer(
      build(backend, companyId, asked, after),
    );
    countReads(Math.max(1, docs.length));
    return accepted(docs.map(recordIn) as Records[C][]);
  });
