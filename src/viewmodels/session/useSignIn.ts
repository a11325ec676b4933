import { z } from 'zod';
import { signIn } from '@services/session/account';
import { useEntryForm } from '../core/useEntryForm';
import { useSession } from '../core/useWorkspace';

const schema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email()),
  password: z.string().min(1),
});

export function useSignIn() {
  const { backend } = useSession().device;
  return useEntryForm({
    schema,
    initial: { email: '', password: '' },
    send: ({ email, password }) => signIn(backend, email, password),
  });
}
