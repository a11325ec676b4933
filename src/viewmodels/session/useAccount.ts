import { z } from 'zod';
import { t } from '@i18n/translate';
import { newPasswordField } from '@models/admin/fields';
import { isGeneratedLogin } from '@models/admin/logins';
import { refused } from '@models/changes/refusal';
import { sendResetLink } from '@services/session/account';
import { changePassword, provePassword } from '@services/session/password';
import { confirm } from '@ui/overlays/confirm';
import { toast } from '@ui/overlays/toast';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useNavigate } from '../core/useNavigate';
import { useTable } from '../core/useRecords';
import {
  useMember,
  useSession,
  useStored,
  useWorkspace,
} from '../core/useWorkspace';
import { useUnsentFileCount } from '../media/useUnsentFiles';
import { useStanding } from './useStanding';

const proof = z.object({ current: z.string().min(1) });
const replacement = proof.extend({ password: newPasswordField });

function confirmUnsent(changes: number, files: number) {
  const work = [
    changes > 0 && t('session.signOut.changes', { count: changes }),
    files > 0 && t('session.signOut.files', { count: files }),
  ].filter(Boolean);
  return (
    work.length === 0 ||
    confirm({
      icon: 'waiting',
      title: t('session.signOut.title'),
      body: t('session.signOut.body', { work: work.join(', ') }),
      yes: t('session.signOut.action'),
      no: t('session.signOut.stay'),
    })
  );
}

export function useAccount() {
  const { user, profile, company } = useMember();
  const session = useSession();
  const { flush, store } = useWorkspace();
  const navigate = useNavigate();
  const departments = useTable('departments');
  const files = useUnsentFileCount();
  const changes = useStored(state => state.outbox.length);
  const hasMailbox = !isGeneratedLogin(user.email);
  const { standing } = useStanding(hasMailbox ? 'once' : 'never');

  return {
    user,
    profile,
    company,
    hasMailbox,
    hasUnsent: changes + files > 0,
    offers: standing?.offers ?? [],
    departmentNames: user.departmentIds.flatMap(
      id => departments[id]?.name ?? [],
    ),
    async signOut() {
      await flush();
      if (!(await confirmUnsent(store.getState().outbox.length, files))) return;
      // The browser would take the next person to this address.
      navigate.to('Home');
      await session.signOut();
    },
  };
}

export function usePasswordChange(onDone: () => void) {
  const { backend } = useSession().device;
  return useEntryForm({
    schema: replacement,
    initial: { current: '', password: '' },
    send: ({ current, password }) => changePassword(backend, current, password),
    onDone() {
      toast(t('session.account.passwordChanged'));
      onDone();
    },
  });
}

export function useLeaving(hasUnsent: boolean) {
  const { device, signOut } = useSession();
  const call = useCall();
  const email = device.backend.auth.currentUser?.email;
  return useEntryForm({
    schema: proof,
    initial: { current: '' },
    async send({ current }) {
      if (hasUnsent) return refused('session.unsentWork');
      const proved = await provePassword(device.backend, current);
      return proved.ok ? call('account.leave', {}) : proved;
    },
    async onDone({ invited }) {
      await signOut();
      const mailed =
        invited && email && (await sendResetLink(device.backend, email)).ok;
      toast(t('session.leave.done', { context: mailed ? 'invited' : null }));
    },
  });
}
