import { t } from '@i18n/translate';
import { isGeneratedLogin } from '@models/admin/logins';
import { sessionCalls, type Offer } from '@models/session/calls';
import { sendResetLink, signIn } from '@services/session/account';
import { confirm } from '@ui/overlays/confirm';
import { announce } from '../core/announce';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useSession } from '../core/useWorkspace';
import { useStanding } from './useStanding';

/** For an account that is signed in but not let into a company. */
export function useWelcome(email: string) {
  const { backend } = useSession().device;
  const call = useCall();
  const heard = useStanding('repeatedly');
  return {
    ...heard,
    hasMailbox: !isGeneratedLogin(email),
    sendLink: async () =>
      announce(
        await sendResetLink(backend, email),
        t('session.welcome.linkSent'),
      ),
    async join({ companyId }: Offer) {
      announce(await call('account.accept', { companyId }));
      heard.askAgain();
    },
    async decline({ companyId, companyName }: Offer) {
      const sure = await confirm({
        title: t('session.welcome.declineTitle', { companyName }),
        body: t('session.welcome.declineBody'),
        yes: t('session.welcome.decline'),
      });
      if (sure && announce(await call('account.decline', { companyId })))
        heard.askAgain();
    },
  };
}

export function useFirstPassword(email: string) {
  const { backend } = useSession().device;
  const call = useCall();
  return useEntryForm({
    schema: sessionCalls['account.choosePassword'].input,
    initial: { password: '' },
    async send({ password }) {
      const chosen = await call('account.choosePassword', { password });
      // A new password ends the old sign-in.
      return chosen.ok ? signIn(backend, email, password) : chosen;
    },
  });
}
