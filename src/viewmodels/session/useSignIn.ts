import { useState } from 'react';
import { z } from 'zod';
import { emailField } from '@models/admin/fields';
import { isGeneratedLogin } from '@models/admin/logins';
import { refused } from '@models/changes/refusal';
import { sendResetLink, signIn } from '@services/session/account';
import { useEntryForm } from '../core/useEntryForm';
import { useSession } from '../core/useWorkspace';

const address = z.object({ email: emailField });
const credentials = address.extend({ password: z.string().min(1) });

export function useSignIn() {
  const { backend } = useSession().device;
  return useEntryForm({
    schema: credentials,
    initial: { email: '', password: '' },
    send: ({ email, password }) => signIn(backend, email, password),
  });
}

export function useResetLink(typedEmail: string) {
  const { backend } = useSession().device;
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useEntryForm({
    schema: address,
    initial: { email: typedEmail },
    send: async ({ email }) =>
      isGeneratedLogin(email)
        ? refused('session.noMailbox')
        : sendResetLink(backend, email),
    onDone: (_sent, { email }) => setSentTo(email),
  });
  return { form, sentTo };
}
