import '../emulators/connect';
import type { CallAnswer, CallInput, CallName } from '@models/calls/catalogue';
import type { Result } from '@models/changes/refusal';
import { accounts, grantClaims } from '@server/session/claims';
import { newId } from '@services/device/ids';
import { addresses } from '../emulators/addresses';
import { askEmulator } from '../emulators/control';
import type { Person } from './plant';

export const askAuth = <Answer>(action: string, body: object) =>
  askEmulator<Answer>(
    `${addresses().auth}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=local`,
    'POST',
    body,
  );

export const tokenFor = async (email: string, password: string) =>
  (
    await askAuth<{ idToken: string }>('signInWithPassword', {
      email,
      password,
      returnSecureToken: true,
    })
  ).idToken;

/** Calls a real callable over HTTP, as the app does. */
export async function callWith<Name extends CallName>(
  token: string | null,
  name: Name,
  input: CallInput<Name>,
) {
  const response = await fetch(
    `${addresses().functions}/${name.split('.')[0]}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ data: { name, input } }),
    },
  );
  if (!response.ok)
    throw new Error(`${name}: ${response.status} ${await response.text()}`);
  return ((await response.json()) as { result: Result<CallAnswer<Name>> })
    .result;
}

/** Gives a person an account to sign in with. Their first token is kept, as a device would keep it. */
export async function withAccount(person: Person, password = newId()) {
  await accounts.createUser({
    uid: person.id,
    email: person.email,
    emailVerified: true,
    password,
  });
  await grantClaims(person.claims);
  let token: Promise<string> | undefined;
  return {
    ...person,
    password,
    call: async <Name extends CallName>(name: Name, input: CallInput<Name>) =>
      callWith(await (token ??= tokenFor(person.email, password)), name, input),
  };
}
