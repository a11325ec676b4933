import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
} from 'firebase/auth';
import { refused, type Result } from '@models/changes/refusal';
import type { Backend } from '../firebase/backend';
import { askAuth, signIn } from './account';

/** Shows that whoever holds the device knows the password. A wrong one marks the `current` field. */
export async function provePassword(
  { auth }: Backend,
  password: string,
): Promise<Result<null>> {
  const user = auth.currentUser;
  if (!user?.email) return refused('session.signInAgain');
  const credential = EmailAuthProvider.credential(user.email, password);
  const result = await askAuth(() =>
    reauthenticateWithCredential(user, credential),
  );
  if (result.ok || result.refusal.code !== 'session.wrongPassword')
    return result;
  return {
    ok: false,
    refusal: {
      ...result.refusal,
      field: 'current',
      values: { context: 'current' },
    },
  };
}

export async function changePassword(
  backend: Backend,
  current: string,
  password: string,
) {
  const user = backend.auth.currentUser;
  const proof = await provePassword(backend, current);
  if (!proof.ok || !user?.email) return proof;
  const changed = await askAuth(() => updatePassword(user, password));
  // Sign-ins made with the old password are about to end, so this device makes a new one.
  if (changed.ok) await signIn(backend, user.email, password);
  return changed;
}
