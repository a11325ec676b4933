import type { z } from 'zod';
import {
  defaultProfileId,
  defaultProfiles,
  type DefaultProfileKey,
} from '../access/defaultProfiles';
import type { Claims } from '../access/membership';
import { saveUser } from '../admin/saveUser';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import { FORMAT_VERSION } from '../records';
import type { newCompanySchema } from './calls';

interface Founding extends z.output<typeof newCompanySchema> {
  companyId: string;
  userId: string;
  email: string;
  now: number;
  profileNames: Record<DefaultProfileKey, string>;
}

/** Creates a company with its six profiles and first admin. Doing it again changes nothing. */
export function foundCompany(draft: Draft, founding: Founding): Claims {
  const { companyId, userId, name, email, timeZone, currency, laborRate } =
    founding;
  const existing = draft.find('users', userId);
  if (existing) {
    if (draft.get('companies', companyId).name !== founding.companyName)
      refuse('session.alreadyMember');
    return { userId, companyId, profileId: existing.profileId };
  }

  draft.save('companies', {
    id: companyId,
    companyId,
    name: founding.companyName,
    createdAt: founding.now,
    timeZone,
    currency,
    laborRate,
    formatVersion: FORMAT_VERSION,
  });
  draft.save('counters', { id: companyId, companyId, lastOrderNumber: 0 });
  for (const { key, parent, permissions } of defaultProfiles) {
    draft.save('profiles', {
      id: defaultProfileId(companyId, key),
      companyId,
      name: founding.profileNames[key],
      parentId: parent && defaultProfileId(companyId, parent),
      permissions: [...permissions],
    });
  }
  const profileId = defaultProfileId(companyId, 'admin');
  saveUser(draft, {
    id: userId,
    companyId,
    profileId,
    name,
    email,
    departmentIds: [],
    active: true,
    laborRate: null,
  });
  return { userId, companyId, profileId };
}
