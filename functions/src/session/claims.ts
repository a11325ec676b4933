import { isEqual } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import type { Claims } from '@models/access/membership';
import { claimsDueTo } from '@models/admin/users';
import { app } from '../data/app';
import { readRecords } from '../data/database';

export const accounts = getAuth(app);

/** For `catch`: lets one expected answer of Firebase Auth pass as null. */
export const tolerating = (code: string) => (error: unknown) => {
  if (Reflect.get(Object(error), 'code') !== code) throw error;
  return null;
};

export const ifUnknown = tolerating('auth/user-not-found');

export const readUser = async (id: string) =>
  (await readRecords([{ collection: 'users', id }]))[0];

export const grantClaims = ({ userId, companyId, profileId }: Claims) =>
  accounts.setCustomUserClaims(userId, { companyId, profileId });

/** Makes an account's claims match its user. It looks again afterwards, in case two edits crossed. */
export async function alignClaims(
  userId: string,
  written?: Claims | null,
): Promise<void> {
  const due = claimsDueTo(await readUser(userId));
  if (isEqual(due, written)) return;
  await (
    due ? grantClaims(due) : accounts.setCustomUserClaims(userId, null)
  ).catch(ifUnknown);
  await alignClaims(userId, due);
}
