import { createHash } from 'node:crypto';
import { sessionText } from '@i18n/text/session';
import { refuse } from '@models/changes/refusal';
import { foundCompany } from '@models/session/foundCompany';
import type { Handler } from '../calls/serve';
import { commit } from '../data/commit';
import { alignClaims } from './claims';
import { ownUser } from './signIns';

/** Derived from the founder, so that two tries at once make one company. */
const companyIdFor = (userId: string) =>
  createHash('sha256').update(userId).digest('hex').slice(0, 24);

export const createCompany: Handler<'account.createCompany'> = async (
  input,
  caller,
) => {
  const { userId, email, now } = caller;
  const companyId = companyIdFor(userId);
  const user = await ownUser(caller);
  if (user && (user.companyId !== companyId || !user.active))
    refuse('session.alreadyMember');
  const claims = await commit(companyId, draft =>
    foundCompany(draft, {
      ...input,
      companyId,
      userId,
      email,
      now,
      profileNames: sessionText.defaultProfiles,
    }),
  );
  await alignClaims(userId);
  return claims;
};
