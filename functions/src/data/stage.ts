import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Precondition,
  type SetOptions,
} from 'firebase-admin/firestore';
import type { Write } from '@models/changes/draft';
import { changedFields } from '@models/core/changedFields';
import type { AnyRecord } from '@models/records';

/** What a transaction and a write batch have in common. */
export interface Writer {
  create(document: DocumentReference, data: DocumentData): unknown;
  set(
    document: DocumentReference,
    data: DocumentData,
    how: SetOptions,
  ): unknown;
  update(
    document: DocumentReference,
    data: DocumentData,
    onlyIf: Precondition,
  ): unknown;
  delete(document: DocumentReference, onlyIf?: Precondition): unknown;
}

export const stamped = (fields: object) => ({
  ...fields,
  syncedAt: FieldValue.serverTimestamp(),
});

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

/** Adds one of a decision's writes to a commit. */
export function stage(
  writer: Writer,
  document: DocumentReference,
  companyId: string,
  write: Write,
  onlyIf?: Precondition,
) {
  if (write.kind === 'create') writer.create(document, stamped(write.record));
  else if (write.kind === 'remove') writer.delete(document, onlyIf);
  else if (write.kind === 'replace') {
    const edits = stamped(editsOf(write.record, write.before));
    writer.update(document, edits, onlyIf ?? { exists: true });
  } else {
    const fields = stamped({
      ...write.fields,
      id: write.id,
      companyId,
      rev: FieldValue.increment(1),
    });
    writer.set(document, fields, { mergeFields: Object.keys(fields) });
  }
}
