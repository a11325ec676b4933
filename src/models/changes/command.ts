import type { z } from 'zod';
import type { Actor, Requirement } from '../access/permissions';
import type { Collection, Records } from '../records';
import type { Draft } from './draft';
import type { RefusalCode } from './refusal';

export interface Occasion {
  actor: Actor;
  changeId: string;
  /** When it happened, corrected for the device's clock and never after `now`. */
  at: number;
  /** When it arrived. */
  now: number;
}

/** All that a decision may know and do. */
export interface Scene extends Draft, Occasion {
  /** A new id, the same each time this change is decided. */
  nextId(): string;
}

export function sceneOf(draft: Draft, occasion: Occasion): Scene {
  let issued = 0;
  return {
    ...draft,
    ...occasion,
    nextId: () => `${occasion.changeId}-${++issued}`,
  };
}

export const companyOf = (scene: Scene) =>
  scene.get('companies', scene.actor.companyId);

/** One business action, decided by the same code on the device and on the server. */
export interface Command<
  C extends Collection = Collection,
  Schema extends z.ZodType = z.ZodType,
> {
  /** The record it is about: its collection, and the input field that holds its id. */
  subject: readonly [C, string];
  /** The subject must not exist yet. */
  creates?: boolean;
  permission: Requirement;
  /** Whether it conflicts with a newer version of the subject, and whether it makes one. */
  version?: 'check' | 'raise';
  /** Shown as waiting, with no result, until the server agrees. */
  serverDecides?: boolean;
  /** It usually needs the time zone or a rate, so the server fetches the company along with the subject. */
  readsCompany?: boolean;
  /** It depends on its subject alone, and would do no harm if its author were dismissed meanwhile, so the server first tries it without locks. */
  selfContained?: boolean;
  /** Whether this user may do it to this record in its present state. Menus ask this too. */
  guard?(record: Records[C], actor: Actor): RefusalCode | null;
  input: Schema;
  decide(input: z.output<Schema>, scene: Scene): void;
}

export const defineCommand = <C extends Collection, Schema extends z.ZodType>(
  command: Command<C, Schema>,
) => command;
