import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { readFileSync } from 'node:fs';
import { defaultProfiles } from '@models/access/defaultProfiles';
import { addresses, HOST } from '../emulators/addresses';
import { askEmulator } from '../emulators/control';

// A project of its own, so that these bare records fire no triggers.
const projectId = 'demo-rules';
setLogLevel('silent');

function client(name, mockUserToken) {
  const database = getFirestore(initializeApp({ projectId }, name));
  connectFirestoreEmulator(database, HOST, addresses().ports.firestore, {
    mockUserToken,
  });
  return database;
}

const server = client('server', 'owner');

export const seed = (path, fields = {}) =>
  setDoc(doc(server, path), { companyId: 'ours', ...fields });

export const permissionsOf = {
  ...Object.fromEntries(
    defaultProfiles.map(({ key, permissions }) => [key, permissions]),
  ),
  provider: ['order.work'],
};

const SIGNED_IN_AT = Date.UTC(2027, 0, 1);

/** Each person's claimed profile, and how their live user differs from what they claim. */
export const people = {
  ...Object.fromEntries(
    Object.keys(permissionsOf).map(profile => [profile, { profile }]),
  ),
  owner: { profile: 'technician' },
  colleague: { profile: 'technician' },
  outsider: { profile: 'admin', companyId: 'theirs', shutOut: true },
  deactivated: { profile: 'admin', live: { active: false }, shutOut: true },
  demoted: {
    profile: 'admin',
    live: { profileId: 'ours-requester' },
    shutOut: true,
  },
  movedAway: { profile: 'admin', live: { companyId: 'theirs' }, shutOut: true },
  oldPassword: {
    profile: 'admin',
    live: { signInsFrom: SIGNED_IN_AT + 1000 },
    shutOut: true,
  },
  newPassword: { profile: 'admin', live: { signInsFrom: SIGNED_IN_AT } },
  stranger: { shutOut: true },
  nobody: { shutOut: true },
};

const claimsOf = ({ profile, companyId = 'ours' }) =>
  profile && { companyId, profileId: `${companyId}-${profile}` };

export const as = Object.fromEntries(
  Object.entries(people).map(([name, person]) => [
    name,
    client(
      name,
      name === 'nobody'
        ? undefined
        : { sub: name, auth_time: SIGNED_IN_AT / 1000, ...claimsOf(person) },
    ),
  ]),
);

export async function setUp() {
  await askEmulator(
    `${addresses().firestore}/emulator/v1/projects/${projectId}:securityRules`,
    'PUT',
    {
      rules: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] },
    },
  );
  for (const [name, person] of Object.entries(people).filter(
    ([, { profile }]) => profile,
  )) {
    const { companyId, profileId } = claimsOf(person);
    await seed(`profiles/${profileId}`, {
      companyId,
      permissions: permissionsOf[person.profile],
    });
    await seed(`users/${name}`, {
      companyId,
      profileId,
      active: true,
      ...person.live,
    });
  }
}

export const allowed = attempt =>
  attempt.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
