import { getAuth } from 'firebase-admin/auth';
import type { Claims } from '@models/access/membership';
import { app } from '../data/app';

export const accounts = getAuth(app);

export const grantClaims = ({ userId, companyId, profileId }: Claims) =>
  accounts.setCustomUserClaims(userId, { companyId, profileId });
