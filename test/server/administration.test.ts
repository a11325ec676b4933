import { setTimeout as pause } from 'node:timers/promises';
import { defaultProfileId } from '@models/access/defaultProfiles';
import { saveUser } from '@models/admin/saveUser';
import { accounts } from '@server/session/claims';
import { newId } from '@services/device/ids';
import { addresses, PROJECT } from '../emulators/addresses';
import { newcomer } from '../kit/administration';
import { callWith, tokenFor, withAccount } from '../kit/accounts';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';
import { claimAddress } from '../kit/mailbox';

let plant;
beforeAll(async () => void (plant = await emulatedPlant()));

const profileId = key => defaultProfileId(plant.companyId, key);
const post = () => newcomer(plant);
const region = { timeZone: 'Europe/Lisbon', currency: 'EUR', laborRate: 2500 };
const company = { ...region, companyName: 'Porto Clinic', name: 'Rui Costa' };
const outcome = async answer => (await answer).refusal?.code ?? 'ok';
const claimsOf = async userId =>
  (await accounts.getUser(userId)).customClaims ?? {};
const hire = async key => withAccount(await plant.hire(`Temp ${newId()}`, key));

async function signedIn(email, password) {
  const token = await tokenFor(email, password);
  const documents = `${addresses().firestore}/v1/projects/${PROJECT}/databases/(default)/documents`;
  const headers = { authorization: `Bearer ${token}` };
  return {
    email,
    password,
    call: (name, input = {}) => callWith(token, name, input),
    readsCompany: async () =>
      (await fetch(`${documents}/companies/${plant.companyId}`, { headers }))
        .ok,
  };
}

async function stranger() {
  const login = {
    email: `${newId()}@example.com`.toLowerCase(),
    password: newId(),
  };
  await accounts.createUser(login);
  return signedIn(login.email, login.password);
}

async function throughTheLink(email) {
  const { password } = await claimAddress(email);
  return signedIn(email, password);
}

test('creating a company twice at once makes one, and another name is refused', async () => {
  const founder = await stranger();
  const [first, second] = await Promise.all(
    [1, 2].map(() => founder.call('account.createCompany', company)),
  );
  expect(second).toEqual(first);
  const { userId, ...claims } = first.value;
  expect(await claimsOf(userId)).toEqual(claims);
  for (const account of [founder, plant.t1]) {
    expect(
      await outcome(
        account.call('account.createCompany', {
          ...company,
          companyName: 'Other',
        }),
      ),
    ).toBe('session.alreadyMember');
  }
});

test('an invitation leaves an account as it is, and only the address’s proven owner can accept', async () => {
  const squatter = await stranger();
  const { email, password } = squatter;
  const { companyId } = plant;
  await plant.admin.call('admin.invite', {
    ...post(),
    email: ` ${email.toUpperCase()} `,
  });

  expect(await tokenFor(email, password)).toBeTruthy();
  expect((await squatter.call('account.standing')).value).toEqual({
    status: 'unverified',
    offers: [],
  });
  expect(await outcome(squatter.call('account.accept', { companyId }))).toBe(
    'session.unverified',
  );

  const owner = await throughTheLink(email);
  expect((await owner.call('account.standing')).value.offers).toEqual([
    {
      companyId,
      companyName: 'Northfield Works',
      profileName: 'Technician',
      inviterName: 'Ada Moss',
    },
  ]);
  expect(await outcome(owner.call('account.accept', { companyId }))).toBe('ok');
  expect(await (await signedIn(email, owner.password)).readsCompany()).toBe(
    true,
  );
  expect(
    await outcome(plant.admin.call('admin.invite', { ...post(), email })),
  ).toBe('admin.alreadyUser');
});

test('a member of another company must leave it before joining, and stays in its records', async () => {
  const other = await emulatedPlant();
  const { email, id, call } = other.requester;
  const { companyId } = plant;
  await plant.admin.call('admin.invite', { ...post(), email });
  expect(
    await outcome(
      plant.admin.call('admin.editUser', { userId: id, active: false }),
    ),
  ).toBe('common.notFound');
  expect(await outcome(call('account.accept', { companyId }))).toBe(
    'session.alreadyMember',
  );

  expect(await outcome(other.admin.call('account.leave', {}))).toBe(
    'admin.lastAdmin',
  );
  expect((await call('account.leave', {})).value).toEqual({ invited: true });
  expect(
    await outcome(
      (await throughTheLink(email)).call('account.accept', { companyId }),
    ),
  ).toBe('ok');
  expect(await other.read('users', id)).toMatchObject({
    name: 'Rita Quinn',
    active: false,
    left: true,
  });
});

test('a generated login reads nothing until its one-time password is replaced', async () => {
  const { value: first } = await plant.admin.call('admin.createLogin', {
    ...post(),
    loginId: newId(),
  });
  const early = await signedIn(first.email, first.password);
  expect(await early.readsCompany()).toBe(false);

  // A token tells the time of its sign-in to the second.
  await pause(1000);
  const { uid: userId } = await accounts.getUserByEmail(first.email);
  const { value: second } = await plant.admin.call('admin.issuePassword', {
    userId,
  });
  const password = newId();
  expect(
    await outcome(early.call('account.choosePassword', { password })),
  ).toBe('session.signInAgain');

  const owner = await signedIn(second.email, second.password);
  expect(
    await outcome(
      owner.call('account.choosePassword', { password: second.password }),
    ),
  ).toBe('session.oneTimePassword');
  expect(
    await outcome(owner.call('account.choosePassword', { password })),
  ).toBe('ok');
  await expect(tokenFor(second.email, second.password)).rejects.toThrow();
  expect(await (await signedIn(second.email, password)).readsCompany()).toBe(
    true,
  );
});

describe('a token from before a new password', () => {
  /** What a device can still do: read, send a queued change, and call as a member and as an account. */
  async function reachOf(device) {
    const { uid: userId } = await accounts.getUserByEmail(device.email);
    const at = Date.now();
    const input = { messageId: newId(), text: 'Hello' };
    const { value: outcomes } = await device.call('changes.send', {
      userId,
      companyId: plant.companyId,
      sentAt: at,
      changes: [
        {
          id: newId(),
          name: 'support.ask',
          input,
          at,
          version: null,
          after: null,
        },
      ],
    });
    return [
      await device.readsCompany(),
      outcomes[0].status,
      await outcome(device.call('assistant.prepare')),
      await outcome(device.call('account.standing')),
    ];
  }
  const everything = [true, 'applied', 'ok', 'ok'];
  // A skipped change stays in the queue, for the next sign-in.
  const nothing = [false, 'skipped', 'common.notMember', 'session.signInAgain'];

  test('ends once the owner has signed in with the new one', async () => {
    const { email, password } = await hire('technician');
    const lost = await signedIn(email, password);
    // A token tells the time of its sign-in to the second.
    await pause(1000);
    await (await signedIn(email, password)).call('account.endOldSignIns');
    expect(await reachOf(lost)).toEqual(everything);

    const owner = await throughTheLink(email);
    await lost.call('account.endOldSignIns');
    expect(await lost.readsCompany()).toBe(true);
    await owner.call('account.endOldSignIns');
    expect(await reachOf(lost)).toEqual(nothing);
    expect(await outcome(lost.call('account.leave'))).toBe(
      'session.signInAgain',
    );
    expect(await reachOf(owner)).toEqual(everything);
  });

  test('ends when an admin issues it', async () => {
    async function firstSignIn({ value: { email, password: issued } }) {
      const password = newId();
      await (
        await signedIn(email, issued)
      ).call('account.choosePassword', { password });
      return signedIn(email, password);
    }
    const lost = await firstSignIn(
      await plant.admin.call('admin.createLogin', {
        ...post(),
        loginId: newId(),
      }),
    );
    expect(await reachOf(lost)).toEqual(everything);

    await pause(1000);
    const { uid: userId } = await accounts.getUserByEmail(lost.email);
    const issued = await plant.admin.call('admin.issuePassword', { userId });
    expect(await reachOf(lost)).toEqual(nothing);
    expect(await reachOf(await firstSignIn(issued))).toEqual(everything);
    expect(await reachOf(lost)).toEqual(nothing);
  });
});

test('of two admins who deactivate each other at once, one succeeds and the other reads nothing', async () => {
  const people = await Promise.all(['admin', 'admin'].map(hire));
  const devices = await Promise.all(
    people.map(({ email, password }) => signedIn(email, password)),
  );
  const outcomes = await Promise.all(
    devices.map((device, index) =>
      outcome(
        device.call('admin.editUser', {
          userId: people[1 - index].id,
          active: false,
        }),
      ),
    ),
  );
  expect([...outcomes].sort()).toEqual(['common.notMember', 'ok']);
  expect(
    await Promise.all(devices.map(device => device.readsCompany())),
  ).toEqual(outcomes.map(code => code === 'ok'));
});

test('claims left behind by a function that died are mended when the device asks', async () => {
  const person = await hire('requester');
  await plant.decide(draft =>
    saveUser(draft, {
      ...draft.get('users', person.id),
      profileId: profileId('manager'),
    }),
  );
  expect((await person.call('account.standing', {})).value.status).toBe(
    'member',
  );
  expect(await claimsOf(person.id)).toMatchObject({
    profileId: profileId('manager'),
  });
});

test('whoever loses the right to work, by deactivation or with their profile, has their orders released', async () => {
  const running = await plant.order('inProgress');
  const scheduled = await plant.order('scheduled', { assigneeId: plant.t2.id });
  await plant.admin.call('admin.editUser', {
    userId: plant.t2.id,
    name: 'Ana Mendes Lima',
  });
  await plant.admin.call('admin.editUser', {
    userId: plant.t1.id,
    active: false,
  });
  expect(await plant.read('orders', scheduled)).toMatchObject({
    status: 'scheduled',
  });
  await eventually(async () =>
    expect((await plant.eventsOf(running)).at(-1)).toMatchObject({
      kind: 'paused',
      userName: 'Ada Moss',
      reason: 'The assignee no longer has access',
    }),
  );

  const { id, name, parentId, permissions } = await plant.read(
    'profiles',
    profileId('technician'),
  );
  await plant.admin.call('admin.saveProfile', {
    profileId: id,
    name,
    parentId,
    permissions: [],
    seenPermissions: permissions,
  });
  expect(await plant.read('orders', scheduled)).toMatchObject({
    status: 'pending',
    version: 2,
  });
});

test('once amounts are recorded, the currency changes only to one with the same decimals', async () => {
  const save = (account, currency) =>
    outcome(
      account.call('admin.saveCompany', { ...region, name: 'Works', currency }),
    );
  expect(await save(plant.admin, 'JPY')).toBe('admin.currencyFixed');
  expect(await save(plant.admin, 'EUR')).toBe('ok');
  expect(await save(plant.planner, 'EUR')).toBe('common.notAllowed');

  const founder = await stranger();
  await founder.call('account.createCompany', company);
  expect(
    await save(await signedIn(founder.email, founder.password), 'JPY'),
  ).toBe('ok');
});
