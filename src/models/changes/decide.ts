import type { z } from 'zod';
import { meets, type Actor } from '../access/permissions';
import { idField, limits } from '../core/fields';
import type { AnyRecord, Ref } from '../records';
import {
  commandNamed,
  commands,
  type CommandName,
  type SubjectOf,
} from './catalogue';
import { sceneOf, type Command, type Occasion } from './command';
import type { Draft } from './draft';
import type { Change } from './protocol';
import { refuse } from './refusal';

export const versionOf = (record: AnyRecord | null | undefined) =>
  record && 'version' in record ? record.version : null;

export function subjectOf({
  name,
  input,
}: Pick<Change, 'name' | 'input'>): Ref | null {
  const command = commandNamed(name);
  if (!command) return null;
  const [collection, field] = command.subject;
  const id = idField.safeParse(input[field]);
  return id.success ? { collection, id: id.data } : null;
}

export function checkedInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
) {
  const parsed = schema.safeParse(input);
  return parsed.success
    ? parsed.data
    : refuse('common.invalid', {
        field: parsed.error.issues[0]?.path.join('.') ?? '',
      });
}

/** Whether to offer a command: the permission and, given its subject, that record's state. */
export function allows<Name extends CommandName>(
  actor: Actor,
  name: Name,
  record?: SubjectOf<Name>,
) {
  const command: Command = commands[name];
  return (
    meets(actor, command.permission) &&
    !(record && command.guard?.(record, actor))
  );
}

/**
 * Decides a change. The checks run in a fixed order: permission, version, guard, input.
 * A device replaying its own queue passes 'any' as the version.
 */
export function decideChange(
  draft: Draft,
  change: Pick<Change, 'name' | 'input'>,
  occasion: Occasion,
  version: number | null | 'any',
) {
  const command = commandNamed(change.name) ?? refuse('common.unknownCommand');
  if (!meets(occasion.actor, command.permission)) refuse('common.notAllowed');
  if (JSON.stringify(change.input).length > limits.changeCharacters)
    refuse('common.tooLarge');
  const { collection, id } =
    subjectOf(change) ??
    refuse('common.invalid', { field: command.subject[1] });

  if (command.creates) {
    if (draft.find(collection, id)) refuse('common.idTaken');
  } else {
    const record = draft.get(collection, id);
    if (command.version && version !== 'any' && version !== versionOf(record)) {
      refuse('common.conflict', { values: { context: collection } });
    }
    const objection = command.guard?.(record, occasion.actor);
    if (objection) refuse(objection);
  }

  command.decide(
    checkedInput(command.input, change.input),
    sceneOf(draft, occasion),
  );

  if (command.version === 'raise') {
    const record = draft.get(collection, id);
    if ('version' in record)
      draft.save(collection, { ...record, version: (record.version ?? 0) + 1 });
  }
}
