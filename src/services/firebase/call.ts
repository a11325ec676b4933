import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import { CALL_TIMEOUT_MS } from '@config/settings';
import {
  calls,
  type CallAnswer,
  type CallInput,
  type CallName,
} from '@models/calls/catalogue';
import {
  refused,
  type RefusalCode,
  type Result,
} from '@models/changes/refusal';
import type { Backend } from './backend';

const meanings: Record<string, RefusalCode> = {
  'auth/invalid-credential': 'session.wrongPassword',
  'auth/invalid-email': 'session.wrongPassword',
  'auth/wrong-password': 'session.wrongPassword',
  'auth/user-not-found': 'session.wrongPassword',
  'auth/user-disabled': 'session.disabled',
  'auth/too-many-requests': 'session.throttled',
  'auth/email-already-in-use': 'session.emailTaken',
  'auth/weak-password': 'session.weakPassword',
  'auth/password-does-not-meet-requirements': 'session.weakPassword',
  'functions/deadline-exceeded': 'common.timeout',
  'functions/unauthenticated': 'common.notMember',
  'permission-denied': 'common.notAllowed',
};

/** Waits a limited time for Firebase, and gives its failures as refusals that a screen can word. */
export async function reach<Value>(
  work: () => Promise<Result<Value>>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result<Value>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result<never>>(resolve => {
    timer = setTimeout(() => resolve(refused('common.timeout')), timeoutMs);
  });
  try {
    return await Promise.race([work(), timeout]);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    return refused(meanings[error.code] ?? 'common.unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export function call<Name extends CallName>(
  backend: Backend,
  name: Name,
  input: CallInput<Name>,
) {
  const timeout = calls[name].timeoutMs ?? CALL_TIMEOUT_MS;
  const callable = httpsCallable<unknown, Result<CallAnswer<Name>>>(
    backend.functions,
    name.slice(0, name.indexOf('.')),
    { timeout },
  );
  // The SDK would send an undefined field as null.
  const request: unknown = JSON.parse(JSON.stringify({ name, input }));
  return reach(async () => (await callable(request)).data, timeout);
}
