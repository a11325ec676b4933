import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import { z } from 'zod';
import {
  claimsHold,
  claimsIn,
  memberOf,
  signInStands,
  type Claims,
  type Member,
} from '@models/access/membership';
import { meets } from '@models/access/permissions';
import type { Call } from '@models/calls/call';
import {
  calls,
  type CallAnswer,
  type CallName,
  type CheckedCallInput,
} from '@models/calls/catalogue';
import { checkedInput } from '@models/changes/decide';
import {
  accepted,
  refuse,
  Refused,
  type Result,
} from '@models/changes/refusal';
import { readRecords } from '../data/database';
import { metered } from '../data/usage';
import { withinBounds } from './bounds';
import { keepPace } from './pace';

export interface Caller {
  userId: string;
  email: string;
  emailVerified: boolean;
  signedInAt: number;
  claims: Claims | null;
  now: number;
}

type CallerOf<Name extends CallName> =
  (typeof calls)[Name]['permission'] extends 'signedIn'
    ? Caller
    : Caller & Member;

export type Handler<Name extends CallName> = (
  input: CheckedCallInput<Name>,
  caller: CallerOf<Name>,
) => Promise<CallAnswer<Name>>;

async function liveMember(claims: Claims | null) {
  if (!claims) refuse('common.notMember');
  const [user, profile, company] = await readRecords([
    { collection: 'users', id: claims.userId },
    { collection: 'profiles', id: claims.profileId },
    { collection: 'companies', id: claims.companyId },
  ]);
  if (!user || !profile || !company || !claimsHold(claims, user))
    refuse('common.notMember');
  return memberOf(user, profile, company);
}

async function admit({ permission }: Call, caller: Caller) {
  if (permission === 'signedIn') return caller;
  const member = await liveMember(caller.claims);
  if (!signInStands(caller, member.user)) refuse('common.notMember');
  if (!meets(member.actor, permission)) refuse('common.notAllowed');
  return { ...caller, ...member };
}

const envelope = z.object({ name: z.string(), input: z.unknown() });

/** One callable for an area's calls. It checks the caller and the input, and returns refusals as data. */
export function serve(
  handlers: { [Name in CallName]?: Handler<Name> },
  options: CallableOptions = {},
) {
  return onCall(options, async ({ auth, data }): Promise<Result<unknown>> => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');

    const caller: Caller = {
      userId: auth.uid,
      email: auth.token.email ?? '',
      emailVerified: auth.token.email_verified ?? false,
      signedInAt: auth.token.auth_time * 1000,
      claims: claimsIn(auth.uid, auth.token),
      now: Date.now(),
    };
    try {
      await keepPace(auth.uid);
      if (!withinBounds(data)) refuse('common.tooLarge');
      const { name, input } = checkedInput(envelope, data);
      if (!Object.hasOwn(handlers, name)) refuse('common.unknownCommand');
      const call: Call = calls[name as CallName];
      const handle = handlers[name as CallName] as (
        input: unknown,
        caller: Caller,
      ) => Promise<unknown>;
      return await metered(name, async () => {
        const admitted = await admit(call, caller);
        return accepted(
          await handle(checkedInput(call.input, input), admitted),
        );
      });
    } catch (error) {
      if (error instanceof Refused)
        return { ok: false, refusal: error.refusal };
      throw error;
    }
  });
}
