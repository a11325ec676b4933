import { useState } from 'react';
import type { z } from 'zod';
import {
  commands,
  type CommandName,
  type InputOf,
} from '@models/changes/catalogue';
import { subjectOf, versionOf } from '@models/changes/decide';
import { recordAt } from '@store/records';
import { askAboutConflict } from '../sync/conflicts';
import { useEntryForm, type Unfinished } from './useEntryForm';
import { useWorkspace } from './useWorkspace';

/**
 * Submits commands against the version that a form was opened with. On a conflict it shows what
 * changed and moves on to the new version, so the user may save again or give way.
 */
export function useVersionedSubmit(
  name: CommandName,
  ids: object,
  onGiveWay?: () => unknown,
) {
  const { store, outbox } = useWorkspace();
  const subject = subjectOf({ name, input: { ...ids } });
  const confirmedVersion = () =>
    subject && versionOf(recordAt(store.getState().records, subject));
  const [seenVersion, setSeenVersion] = useState(confirmedVersion);

  return async <Name extends CommandName>(
    command: Name,
    input: InputOf<Name>,
  ) => {
    const result = await outbox.submit(command, input, seenVersion);
    if (subject && !result.ok && result.refusal.code === 'common.conflict') {
      setSeenVersion(confirmedVersion());
      void askAboutConflict({
        subject,
        name: command,
        input: { ...input },
        version: seenVersion,
      }).then(answer => answer === 'theirs' && onGiveWay?.());
    }
    return result;
  };
}

/** A form whose fields are a command's input. */
export function useCommandForm<Name extends CommandName>(
  name: Name,
  options: {
    initial: Unfinished<InputOf<Name>>;
    /** Values that nobody types, worked out when the form is sent. */
    latest?(typed: InputOf<Name>): Partial<InputOf<Name>>;
    onDone(input: InputOf<Name>): unknown;
    /** The user met a conflict and chose to keep the other person's change. */
    onGiveWay?(): unknown;
  },
) {
  const submit = useVersionedSubmit(name, options.initial, options.onGiveWay);
  return useEntryForm({
    schema: commands[name].input as z.ZodType as z.ZodType<
      InputOf<Name>,
      InputOf<Name>
    >,
    initial: options.initial,
    send: input => submit(name, { ...input, ...options.latest?.(input) }),
    onDone: (_entry, input) => options.onDone(input),
  });
}
