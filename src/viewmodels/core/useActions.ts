import { refusalText, t } from '@i18n/translate';
import { holds, type Permission } from '@models/access/permissions';
import type { CallInput, CallName } from '@models/calls/catalogue';
import type {
  CommandName,
  InputOf,
  SubjectOf,
} from '@models/changes/catalogue';
import { allows } from '@models/changes/decide';
import { call } from '@services/firebase/call';
import { toast } from '@ui/overlays/toast';
import { useCallback } from 'react';
import { useNavigate } from './useNavigate';
import { useMember, useSession, useWorkspace } from './useWorkspace';

/** What the user may do, and doing it from a button. */
export function useActions() {
  const { actor } = useMember();
  const { outbox } = useWorkspace();
  const navigate = useNavigate();
  return {
    holds: (permission: Permission) => holds(actor, permission),
    may: <Name extends CommandName>(name: Name, record?: SubjectOf<Name>) =>
      allows(actor, name, record),

    /** Queues a command, and says so with `done`, or says why not. */
    async run<Name extends CommandName>(
      name: Name,
      input: InputOf<Name>,
      done?: string,
    ) {
      const result = await outbox.submit(name, input);
      if (result.ok && done) toast(done);
      if (!result.ok) {
        const review = {
          label: t('sync.review'),
          onPress: () => navigate.to('Outbox'),
        };
        toast(refusalText(result.refusal), {
          tone: 'red',
          action:
            result.refusal.code === 'common.heldChanges' ? review : undefined,
        });
      }
      return result.ok;
    },
  };
}

/** Calls the server and waits for its answer. */
export function useCall() {
  const { backend } = useSession().device;
  return useCallback(
    <Name extends CallName>(name: Name, input: CallInput<Name>) =>
      call(backend, name, input),
    [backend],
  );
}
