import moment from 'moment-timezone';
import { useState } from 'react';
import { z } from 'zod';
import { emailField, newPasswordField } from '@models/admin/fields';
import { newCompanySchema } from '@models/session/calls';
import type { Backend } from '@services/firebase/backend';
import { refreshToken, signIn, signUp } from '@services/session/account';
import { useLeaveGuard } from '@ui/overlays/confirmLeaving';
import { announce } from '../core/announce';
import { useCall } from '../core/useActions';
import { useEntryForm } from '../core/useEntryForm';
import { useSession } from '../core/useWorkspace';
import { useSignedIn } from './useStanding';

/** An earlier try may have made the account and lost the answer. */
async function signUpOrIn(backend: Backend, email: string, password: string) {
  const made = await signUp(backend, email, password);
  if (made.ok || made.refusal.code !== 'session.emailTaken') return made;
  const entered = await signIn(backend, email, password);
  return entered.ok ? entered : made;
}

export function useCreateCompany() {
  const { backend } = useSession().device;
  const call = useCall();
  const [needsAccount] = useState(useSignedIn() === null);
  const form = useEntryForm({
    schema: newCompanySchema.extend({
      email: needsAccount ? emailField : z.string(),
      password: needsAccount ? newPasswordField : z.string(),
    }),
    initial: {
      companyName: '',
      name: '',
      email: '',
      password: '',
      timeZone: moment.tz.guess(),
      currency: 'USD',
      laborRate: null,
    },
    async send({ email, password, ...company }) {
      const entered =
        needsAccount && (await signUpOrIn(backend, email, password));
      if (entered && !entered.ok) return entered;
      const created = await call('account.createCompany', company);
      // A member is let into their own company, and this form goes away unread.
      if (!created.ok && created.refusal.code === 'session.alreadyMember')
        announce(created);
      const renewed = await refreshToken(backend);
      return created.ok ? renewed : created;
    },
  });
  useLeaveGuard(form);
  return { form, needsAccount };
}
