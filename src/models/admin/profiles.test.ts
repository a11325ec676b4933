import { isSubset, without } from 'es-toolkit';
import fc from 'fast-check';
import { administration } from '../../../test/kit/administration';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { defaultProfiles } from '../access/defaultProfiles';
import { permissions } from '../access/permissions';
import { isComplete, toggled } from './permissionNeeds';
import { branchesUnder, lossesFrom } from './profileTree';
import { leaveCompany } from './users';

let plant, office, id;
beforeEach(async () => {
  plant = await memoryPlant();
  office = administration(plant);
  id = office.profileId;
});

const holdersOf = permission =>
  plant
    .all('profiles')
    .filter(profile => profile.permissions.includes(permission))
    .map(({ name }) => name);
const save = (key, changes, tree?) =>
  office.saveProfile(plant.admin, id(key), changes, tree);

test('a permission taken from a profile leaves all under it, and comes back only to it', async () => {
  const before = office.profile(id('planner')).permissions;
  const less = without(before, 'assistant.use');
  expect(
    lossesFrom(plant.all('profiles'), {
      id: id('planner'),
      permissions: less,
    }).map(loss => loss.profile.name),
  ).toEqual(['Planner', 'Technician', 'Requester']);

  await save('planner', { permissions: less });
  expect(holdersOf('assistant.use')).toEqual([
    'Admin',
    'Storekeeper',
    'Manager',
  ]);
  await save('planner', { permissions: before });
  expect(holdersOf('assistant.use')).toEqual([
    'Admin',
    'Planner',
    'Storekeeper',
    'Manager',
  ]);
});

test('a profile must fit its new parent, and what is under it is trimmed to match', async () => {
  const parentId = id('storekeeper');
  expect(await save('planner', { parentId })).toBe('admin.beyondParent');
  expect(await save('planner', { parentId, permissions: ['stock.read'] })).toBe(
    'applied',
  );
  expect(office.profile(id('technician')).permissions).toEqual(['stock.read']);
  expect(office.profile(id('requester')).permissions).toEqual([]);
});

test.each([
  ['the root', 'admin', () => ({ parentId: id('planner') }), 'admin.rootFixed'],
  [
    'a profile under itself',
    'planner',
    () => ({ parentId: id('planner') }),
    'admin.cycle',
  ],
  [
    'a profile under its grandchild',
    'planner',
    () => ({ parentId: id('requester'), permissions: [] }),
    'admin.cycle',
  ],
  ['a name in use', 'manager', () => ({ name: 'PLANNER' }), 'admin.nameTaken'],
  [
    'a permission without what it needs',
    'manager',
    () => ({ permissions: ['part.issue'] }),
    'admin.incomplete',
  ],
  [
    'an edit of an older state',
    'manager',
    () => ({ permissions: [], seenPermissions: ['kpi.view'] }),
    'common.conflict',
  ],
])('saving %s is refused', async (_case, key, changes, code) => {
  expect(await save(key, changes())).toBe(code);
});

test('nobody grants more than they hold, or edits a profile that holds more', async () => {
  await save('office', {
    parentId: id('admin'),
    permissions: ['profile.manage'],
  });
  const clerk = await plant.hire('Cy Clerk', 'office');
  const more = { permissions: ['profile.manage', 'user.manage'] };
  expect(await office.saveProfile(clerk, id('office'), more)).toBe(
    'admin.grantsMore',
  );
  expect(
    await office.saveProfile(clerk, id('manager'), { permissions: [] }),
  ).toBe('admin.holdsMore');
});

test('only a profile with no users and nothing under it is deleted', async () => {
  await save('guest', { parentId: id('requester') });
  expect(await office.deleteProfile(plant.admin, id('planner'))).toBe(
    'admin.hasChildren',
  );
  expect(await office.deleteProfile(plant.admin, id('manager'))).toBe(
    'admin.profileInUse',
  );
  expect(await office.deleteProfile(plant.admin, id('guest'))).toBe('applied');
  expect(office.profile(id('guest'))).toBeUndefined();
});

test('a child or a user added after the tree was queried stops the change', async () => {
  const childless = plant.all('profiles');
  await save('analyst', { parentId: id('manager'), permissions: ['kpi.view'] });
  expect(await save('manager', { permissions: [] }, childless)).toBe(
    'common.conflict',
  );

  const unused = { tree: plant.all('profiles'), inUse: false };
  await office.editUser(plant.admin, plant.t1.id, { profileId: id('analyst') });
  expect(await office.deleteProfile(plant.admin, id('analyst'), unused)).toBe(
    'common.conflict',
  );
});

test('a permission comes with what it needs, and goes with it', () => {
  const held = toggled([], 'asset.transfer', true);
  expect(held).toEqual(['asset.lookup', 'asset.read', 'asset.transfer']);
  expect(toggled(held, 'asset.read', false)).toEqual(['asset.lookup']);
  expect(
    defaultProfiles.filter(profile => !isComplete(profile.permissions)),
  ).toEqual([]);
});

test('no series of edits leaves a child with more than its parent, or a company with no admin', async () => {
  const person = fc.constantFrom(
    'admin',
    'admin',
    'admin',
    'planner',
    'planner',
    'manager',
  );
  const key = fc.constantFrom(
    'admin',
    'admin',
    'planner',
    'technician',
    'requester',
    'deputy',
    'a',
    'b',
  );
  const edit = fc.record({
    kind: fc.constantFrom(
      'toggle',
      'toggle',
      'move',
      'delete',
      'assign',
      'activate',
      'leave',
    ),
    by: person,
    user: person,
    key,
    parent: key,
    on: fc.boolean(),
    permission: fc.constantFrom(...permissions),
  });
  const applied = new Set();

  const property = fc.asyncProperty(
    fc.array(edit, { minLength: 20, maxLength: 40 }),
    async edits => {
      const company = await memoryPlant();
      const { as, profile, profileId, editUser, saveProfile, deleteProfile } =
        administration(company);
      const everyone = company.all('users').map(user => user.id);
      // A second admin, and someone who holds every permission without being one.
      await editUser(company.admin, company.planner.id, {
        profileId: profileId('admin'),
      });
      await saveProfile(company.admin, profileId('deputy'), {
        parentId: profileId('admin'),
        permissions,
      });
      await editUser(company.admin, company.manager.id, {
        profileId: profileId('deputy'),
      });

      for (const { kind, on, permission, ...step } of edits) {
        const [by, userId] = [company[step.by], company[step.user].id];
        const [target, parentId] = [
          profileId(step.key),
          profileId(step.parent),
        ];
        const held = profile(target)?.permissions ?? permissions;
        const fitting = held.filter(
          one => !on || profile(parentId)?.permissions.includes(one),
        );
        const outcome = await {
          toggle: () =>
            saveProfile(by, target, {
              permissions: toggled(held, permission, on),
            }),
          move: () =>
            saveProfile(by, target, { parentId, permissions: fitting }),
          delete: () => deleteProfile(by, target),
          assign: () => editUser(by, userId, { profileId: target }),
          activate: () => editUser(by, userId, { active: on }),
          leave: () => as(by, 'member', scene => leaveCompany(scene, everyone)),
        }[kind]();
        if (outcome === 'applied') applied.add(kind);

        const profiles = company.all('profiles');
        const [root, ...children] = branchesUnder(profiles, null).map(
          branch => branch.profile,
        );
        expect(children).toHaveLength(profiles.length - 1);
        expect(root.permissions).toHaveLength(permissions.length);
        expect(
          children.filter(
            child =>
              !isSubset(profile(child.parentId).permissions, child.permissions),
          ),
        ).toEqual([]);
        expect(
          company
            .all('users')
            .some(user => user.active && user.profileId === root.id),
        ).toBe(true);
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 80 });
  expect(applied.size).toBe(6);
}, 60_000);
