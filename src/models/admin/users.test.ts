import { administration, newcomer } from '../../../test/kit/administration';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { permissions } from '../access/permissions';
import { sceneAs } from './authority';
import { invite, withdrawInvitation } from './invitations';
import { generatedLogin } from './logins';
import { releaseOrders } from './releaseOrders';
import { claimsDueTo, createLogin, issuePassword, leaveCompany } from './users';

let plant, office, post;
beforeEach(async () => {
  plant = await memoryPlant();
  office = administration(plant);
  post = newcomer(plant);
});

const asAdmin = decision => office.as(plant.admin, ['user.manage'], decision);
const email = 'noor@example.com';

test('a deactivated technician’s scheduled order returns to the tray, and the running one is paused', async () => {
  const ids = [
    await plant.order('scheduled'),
    await plant.order('inProgress'),
    await plant.order('paused'),
    await plant.order('scheduled', { assigneeId: plant.t2.id }),
  ];
  plant.setClock(june(1, '09:30'));
  await office.editUser(plant.admin, plant.t1.id, { active: false });
  for (const reason of ['Gone', 'Again'])
    await asAdmin(scene => releaseOrders(scene, ids, reason));

  expect(
    await Promise.all(ids.map(id => plant.read('orders', id))),
  ).toMatchObject([
    {
      status: 'pending',
      assigneeId: null,
      version: 2,
      formerAssigneeIds: [plant.t1.id],
    },
    {
      status: 'paused',
      reason: 'Gone',
      version: 3,
      laborHours: 1.5,
      laborCost: 6000,
    },
    { status: 'paused', reason: 'Waiting for parts', version: 3 },
    { status: 'scheduled', version: 1 },
  ]);
  expect(await plant.read('colleagues', plant.t1.id)).toMatchObject({
    active: false,
  });
});

test('nobody changes their own access, but may change their own name', async () => {
  const editSelf = changes =>
    office.editUser(plant.admin, plant.admin.id, changes);
  expect(await editSelf({ active: false })).toBe('admin.ownAccess');
  expect(await editSelf({ profileId: post.profileId })).toBe('admin.ownAccess');
  expect(await editSelf({ name: 'Ada Moss-Lee' })).toBe('applied');
  expect(await asAdmin(scene => leaveCompany(scene, [plant.admin.id]))).toBe(
    'admin.lastAdmin',
  );
});

test('holding every permission does not make someone an admin’s equal', async () => {
  const profileId = office.profileId('admin');
  await office.saveProfile(plant.admin, office.profileId('deputy'), {
    parentId: profileId,
    permissions,
  });
  const deputy = await plant.hire('Dee Park', 'deputy');
  const asDeputy = decision => office.as(deputy, ['user.manage'], decision);
  const inviteAdmin = scene => invite(scene, { ...post, profileId, email }, []);

  expect(await office.editUser(deputy, plant.admin.id, { active: false })).toBe(
    'admin.holdsMore',
  );
  expect(await office.editUser(deputy, plant.t1.id, { profileId })).toBe(
    'admin.grantsMore',
  );
  expect(await asDeputy(inviteAdmin)).toBe('admin.grantsMore');
  await asAdmin(inviteAdmin);
  expect(await asDeputy(scene => withdrawInvitation(scene, email))).toBe(
    'admin.holdsMore',
  );
});

test('creating a login twice makes one user, with no claims while the one-time password stands', async () => {
  for (const login of ['noor.aaaa@staff.invalid', 'noor.bbbb@staff.invalid'])
    await asAdmin(scene =>
      createLogin(scene, { ...post, loginId: 'once' }, login),
    );
  const made = plant.all('users').filter(user => user.name === post.name);
  expect(made).toMatchObject([{ email: 'noor.aaaa@staff.invalid' }]);
  expect(claimsDueTo(made[0])).toBeNull();
});

test('a lone admin can leave after adding one with no mailbox, which itself cannot leave', async () => {
  const profileId = office.profileId('admin');
  const leave = user =>
    plant.decide(draft =>
      leaveCompany(
        sceneAs(draft, draft.get('users', user.id), {
          now: plant.now(),
          changeId: 'leave',
        }),
        plant.all('users').map(({ id }) => id),
      ),
    );
  await asAdmin(scene =>
    createLogin(
      scene,
      { ...post, profileId, loginId: 'spare' },
      'noor.aaaa@staff.invalid',
    ),
  );
  const spare = plant.all('users').find(user => user.name === post.name);

  await expect(leave(spare)).rejects.toThrow('common.notAllowed');
  await leave(plant.admin);
  expect(await plant.read('users', plant.admin.id)).toMatchObject({
    active: false,
    left: true,
  });
});

test('an admin cannot set the password of someone with a mailbox', async () => {
  expect(await asAdmin(scene => issuePassword(scene, plant.t1.id))).toBe(
    'admin.ownsPassword',
  );
});

test.each([
  ['Inês Rocha', 'ines.k4mp@staff.invalid'],
  ['王伟', 'user.k4mp@staff.invalid'],
])('the login for %s can be typed on any keyboard', (name, login) => {
  expect(generatedLogin(name, () => 'k4mp')).toBe(login);
});
