import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { claimsIn, type Claims } from '@models/access/membership';
import { accepted } from '@models/changes/refusal';
import type { Backend } from '../firebase/backend';
import { reach } from '../firebase/call';

export interface Account {
  userId: string;
  email: string;
  /** Null when the account is in no company, and undefined when that cannot be told offline. */
  claims: Claims | null | undefined;
}

export const askAuth = (work: () => Promise<unknown> | undefined) =>
  reach(async () => {
    await work();
    return accepted(null);
  });

export const signIn = ({ auth }: Backend, email: string, password: string) =>
  askAuth(() => signInWithEmailAndPassword(auth, email, password));

export const signUp = ({ auth }: Backend, email: string, password: string) =>
  askAuth(() => createUserWithEmailAndPassword(auth, email, password));

export const sendResetLink = ({ auth }: Backend, email: string) =>
  askAuth(() => sendPasswordResetEmail(auth, email));

export const refreshToken = ({ auth }: Backend) =>
  askAuth(() => auth.currentUser?.getIdToken(true));

export const leaveAccount = ({ auth }: Backend) => signOut(auth);

/** When each token was issued: a time that the server has reached, whatever the device's clock says. */
export const watchServerTime = (
  { auth }: Backend,
  onTime: (at: number) => void,
) =>
  onIdTokenChanged(auth, async user => {
    const token = await user?.getIdTokenResult().catch(() => undefined);
    if (token) onTime(Number(token.claims.iat) * 1000);
  });

export const watchAccount = (
  { auth }: Backend,
  onChange: (account: Account | null) => void,
) =>
  onIdTokenChanged(auth, async user => {
    if (!user) return onChange(null);
    const token = await user.getIdTokenResult().catch(() => undefined);
    if (auth.currentUser?.uid !== user.uid) return;
    onChange({
      userId: user.uid,
      email: user.email ?? '',
      claims: token && claimsIn(user.uid, token.claims),
    });
  });
