import { administration, newcomer } from '../../../test/kit/administration';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { invite, withdrawInvitation } from '../admin/invitations';
import { DAY } from '../core/time';
import { acceptInvitation, declineInvitation, offerTo } from './offers';

const email = 'noor@example.com';
let plant, office, noor;
beforeEach(async () => {
  plant = await memoryPlant();
  office = administration(plant);
  noor = { id: 'noor', companyId: plant.companyId, email };
});

async function inviteAs(person, changes = {}) {
  const offer = { ...newcomer(plant), email, ...changes };
  expect(
    await office.as(person, ['user.manage'], scene => invite(scene, offer, [])),
  ).toBe('applied');
}
const asNoor = decision =>
  plant.decide(draft => decision(draft, noor, plant.now()));
const joined = () => plant.all('users').filter(user => user.email === email);

async function expectNoWayIn() {
  expect(await asNoor(offerTo)).toBeNull();
  await expect(asNoor(acceptInvitation)).rejects.toThrow(
    'session.invitationGone',
  );
  expect(joined()).toEqual([]);
}

test('an invitation adds nobody until it is accepted, and then only once', async () => {
  await inviteAs(plant.admin);
  expect(joined()).toEqual([]);
  expect(await asNoor(offerTo)).toEqual({
    companyId: plant.companyId,
    companyName: 'Northfield Works',
    profileName: 'Technician',
    inviterName: 'Ada Moss',
  });
  await asNoor(acceptInvitation);
  await asNoor(acceptInvitation);
  expect(joined()).toMatchObject([{ ...newcomer(plant), active: true }]);
  expect(plant.all('invitations')).toEqual([]);
});

test('declining, even twice, ends that invitation and no other', async () => {
  await inviteAs(plant.admin);
  await inviteAs(plant.admin, { email: 'sam@example.com' });
  await asNoor(declineInvitation);
  await asNoor(declineInvitation);
  await expectNoWayIn();
  expect(plant.all('invitations')).toMatchObject([
    { email: 'sam@example.com' },
  ]);
});

test('an invitation lapses after 30 days', async () => {
  await inviteAs(plant.admin);
  plant.setClock(plant.now() + 31 * DAY);
  await expectNoWayIn();
});

test('a withdrawn invitation cannot be accepted', async () => {
  await inviteAs(plant.admin);
  await office.as(plant.admin, ['user.manage'], scene =>
    withdrawInvitation(scene, email),
  );
  await expectNoWayIn();
});

test.each([
  ['deactivated', () => ({ active: false })],
  ['made a planner', () => ({ profileId: office.profileId('planner') })],
  [
    'left with less than it offers',
    () => ({ profileId: office.profileId('clerk') }),
  ],
])(
  'an invitation lapses when its sender is %s, until an admin sends it again',
  async (_fate, changes) => {
    await office.saveProfile(plant.admin, office.profileId('clerk'), {
      parentId: office.profileId('admin'),
      permissions: ['user.manage'],
    });
    const sender = await plant.hire('Dee Park', 'admin');
    await inviteAs(sender);
    await office.editUser(plant.admin, sender.id, changes());
    await expectNoWayIn();

    await inviteAs(plant.admin);
    await asNoor(acceptInvitation);
    expect(joined()).toHaveLength(1);
  },
);
