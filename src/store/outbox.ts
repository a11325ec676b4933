import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Change } from '@models/changes/protocol';
import type { Refusal } from '@models/changes/refusal';
import type { Ref } from '@models/records';

/** A change that the server has not yet applied. */
export interface Entry extends Change {
  format: number;
  position: number;
  subject: Ref;
  /** The subject's name, kept in case the user can no longer read it. */
  about: string;
  /** The user's labor entry that was running on the subject, kept for the same reason. */
  clockId?: string | null;
  /** Server errors in a row. */
  failures: number;
  /** Why and since when it is not synced, and the version that the server had then. */
  held: { refusal: Refusal; version: number | null; at: number } | null;
}

export const outboxChanged = createAction<{
  saved?: Entry[];
  removedIds?: string[];
}>('outbox/changed');

export const outboxReducer = createReducer<Entry[]>([], builder =>
  builder.addCase(
    outboxChanged,
    (entries, { payload: { saved = [], removedIds = [] } }) => {
      const replaced = new Set([...removedIds, ...saved.map(({ id }) => id)]);
      return [...entries.filter(({ id }) => !replaced.has(id)), ...saved].sort(
        (a, b) => a.position - b.position,
      );
    },
  ),
);

export type Chain = [Entry, ...Entry[]];

/** Splits the queue into what may be sent, and each held change with those that build on it. */
export function sortOut(entries: readonly Entry[]) {
  const waiting: Entry[] = [];
  const held: Chain[] = [];
  const chainOf = new Map<string | null, Chain>();
  for (const entry of entries) {
    let chain = chainOf.get(entry.after);
    if (chain) chain.push(entry);
    else if (entry.held) held.push((chain = [entry]));
    else waiting.push(entry);
    if (chain) chainOf.set(entry.id, chain);
  }
  return { waiting, held };
}
