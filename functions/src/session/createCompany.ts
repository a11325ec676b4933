import { sessionText } from '@i18n/text/session';
import { foundCompany } from '@models/session/foundCompany';
import type { Handler } from '../calls/serve';
import { commit } from '../data/commit';
import { newServerId, readRecords } from '../data/database';
import { grantClaims } from './claims';

export const createCompany: Handler<'account.createCompany'> = async (
  input,
  { userId, email, now },
) => {
  const [existing] = await readRecords([{ collection: 'users', id: userId }]);
  const companyId = existing?.companyId ?? newServerId();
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
  await grantClaims(claims);
  return claims;
};
