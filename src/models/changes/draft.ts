import {
  refKey,
  type AnyRecord,
  type Collection,
  type Records,
  type Ref,
} from '../records';
import { refuse, Refused, type Refusal } from './refusal';

export type Write = Ref &
  (
    | { kind: 'create'; record: AnyRecord }
    | { kind: 'replace'; record: AnyRecord; before: AnyRecord }
    | { kind: 'patch'; fields: Partial<AnyRecord> }
    | { kind: 'remove' }
  );

/** A record, null if it is known not to exist, or undefined if it is not at hand. */
export type Lookup = (ref: Ref) => AnyRecord | null | undefined;

export interface Source {
  lookup: Lookup;
  /** A device holds only some records; the server can fetch any. */
  partial: boolean;
}

/** A decision's view of the records. Reads see the decision's own earlier saves. */
export interface Draft {
  /** A record that must exist. A device that lacks it leaves the decision to the server. */
  get<C extends Collection>(collection: C, id: string): Records[C];
  getAll<C extends Collection>(
    collection: C,
    ids: readonly string[],
  ): Records[C][];
  /** A record that may not exist. A device that lacks it carries on as if it did not. */
  find<C extends Collection>(collection: C, id: string): Records[C] | undefined;
  /** Lets the server fetch these in one round rather than one by one. */
  prefetch(refs: readonly Ref[]): void;
  /** Replaces a record that was read, and creates any other, so no id can be hijacked. */
  save<C extends Collection>(collection: C, record: Records[C]): void;
  /** Sets fields unread. Only for ids taken from the server's own records, never from input. */
  patch<C extends Collection>(
    collection: C,
    id: string,
    fields: Partial<Records[C]>,
  ): void;
  remove(collection: Collection, id: string): void;
}

export type Verdict<Value = void> =
  | { kind: 'accepted'; value: Value; writes: Write[] }
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'lacking'; refs: Ref[] };

// Not an Error: it is thrown on every round of reads, and a stack trace would cost more than the decision.
class Lacking {
  constructor(readonly refs: Ref[]) {}
}

function openDraft(
  { lookup, partial }: Source,
  writes: Map<string, Write>,
): Draft {
  const current: Lookup = ref => {
    const write = writes.get(refKey(ref));
    if (!write) return lookup(ref);
    if (write.kind === 'remove') return null;
    if (write.kind !== 'patch') return write.record;
    const stored = lookup(ref);
    return stored && ({ ...stored, ...write.fields } as AnyRecord);
  };
  const need = (refs: readonly Ref[]) => {
    const lacking = refs.filter(ref => current(ref) === undefined);
    if (lacking.length > 0) throw new Lacking(lacking);
  };
  const note = (write: Write) => void writes.set(refKey(write), write);

  const draft: Draft = {
    prefetch: refs => (partial ? undefined : need(refs)),
    find<C extends Collection>(collection: C, id: string) {
      draft.prefetch([{ collection, id }]);
      return (current({ collection, id }) ?? undefined) as
        Records[C] | undefined;
    },
    get(collection, id) {
      need([{ collection, id }]);
      return draft.find(collection, id) ?? refuse('common.notFound');
    },
    getAll(collection, ids) {
      need(ids.map(id => ({ collection, id })));
      return ids.map(id => draft.get(collection, id));
    },
    save(collection, record) {
      const ref = { collection, id: record.id };
      const before = lookup(ref);
      note(
        before
          ? { ...ref, kind: 'replace', record, before }
          : { ...ref, kind: 'create', record },
      );
    },
    patch(collection, id, fields) {
      const earlier = writes.get(refKey({ collection, id }));
      if (earlier && 'record' in earlier) {
        note({ ...earlier, record: { ...earlier.record, ...fields } });
      } else {
        const kept = earlier?.kind === 'patch' ? earlier.fields : {};
        note({ collection, id, kind: 'patch', fields: { ...kept, ...fields } });
      }
    },
    remove: (collection, id) => note({ collection, id, kind: 'remove' }),
  };
  return draft;
}

/** Runs a decision with no side effects: it gives writes, a refusal, or the records it lacks. */
export function attempt<Value>(
  source: Source,
  decision: (draft: Draft) => Value,
): Verdict<Value> {
  const writes = new Map<string, Write>();
  try {
    const value = decision(openDraft(source, writes));
    return { kind: 'accepted', value, writes: [...writes.values()] };
  } catch (thrown) {
    if (thrown instanceof Refused)
      return { kind: 'refused', refusal: thrown.refusal };
    if (thrown instanceof Lacking)
      return { kind: 'lacking', refs: thrown.refs };
    throw thrown;
  }
}
