import { readdirSync, readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { mayRead } from '@models/access/reads';
import { allowed, as, people, permissionsOf, seed, setUp } from './clients';
import { table } from './table';

beforeAll(setUp);

const list = (database, path, conditions) =>
  allowed(
    getDocs(
      query(
        collection(database, path),
        ...Object.entries(conditions).map(([field, value]) =>
          where(field, '==', value),
        ),
      ),
    ),
  );
const get = (name, path) => allowed(getDoc(doc(as[name], path)));
const update = (name, path, fields) =>
  allowed(updateDoc(doc(as[name], path), fields));

test('the table has every collection of the models and of the rules', () => {
  const models = readdirSync('src/models', { recursive: true })
    .filter(file => file.endsWith('/records.ts'))
    .map(
      file =>
        readFileSync(`src/models/${file}`, 'utf8').match(
          /interface \w+Records \{[^]*?\n\}/,
        )?.[0] ?? '',
    );
  const names = (text, pattern) =>
    [...text.matchAll(pattern)].map(([, name]) => name);
  const known = new Set([
    ...names(models.join(), /^ {2}(\w+):/gm),
    ...names(
      readFileSync('firestore.rules', 'utf8'),
      /match \/(?!databases)(\S+?)\//g,
    ),
  ]);
  expect(Object.keys(table).sort()).toEqual([...known].sort());
});

test.each(Object.entries(table))(
  '%s',
  async (
    name,
    { read = '', owner, under, unlisted, ownerSets, fields, ...row },
  ) => {
    const path = under ? `${under}/owned/${name}` : name;
    const scope = { companyId: 'ours', ...row.where };
    const ownedBy = person => (owner ? { [owner]: person } : {});
    const record = { id: 'one', ...scope, ...fields, ...ownedBy('owner') };
    if (under) await seed(`${under}/owned`, { assigneeId: 'owner' });

    const [found, wanted] = [{}, {}];
    for (const [
      person,
      { profile, shutOut, companyId = 'ours' },
    ] of Object.entries(people)) {
      const database = as[person];
      const one = `${path}/one`;
      await seed(one, record);
      const attempts = {
        get: get(person, one),
        list: list(database, path, scope),
        listOwned: list(database, path, { ...scope, ...ownedBy('owner') }),
        listAllCompanies: list(database, path, {}),
        create: allowed(
          setDoc(doc(database, path, 'new'), { ...record, ...ownedBy(person) }),
        ),
        update: update(person, one, { ...ownerSets, name: 'Changed' }),
        updateOwnField: ownerSets ? update(person, one, ownerSets) : false,
        delete: allowed(deleteDoc(doc(database, one))),
      };
      const results = await Promise.all(Object.values(attempts));
      found[person] = Object.keys(attempts).filter(
        (_, index) => results[index],
      );

      const owns = person === 'owner' && Boolean(owner || under);
      const readsAll =
        !shutOut && (read.split(' ').includes(profile) || (owns && under));
      wanted[person] = [
        (readsAll || owns) && 'get',
        readsAll && !unlisted && 'list',
        (readsAll || owns) && !unlisted && 'listOwned',
        owns && ownerSets && 'updateOwnField',
      ].filter(Boolean);

      if (!shutOut || person === 'outsider') {
        const inReplies = mayRead(
          { id: person, companyId, permissions: permissionsOf[profile] },
          name,
          record,
        );
        if (inReplies && !results[0]) found[person].push('leaks in replies');
      }
    }
    expect(found).toEqual(wanted);
  },
);

test('a user reads their own user and profile, and can change neither', async () => {
  expect(await get('provider', 'users/provider')).toBe(true);
  expect(await get('provider', 'profiles/ours-provider')).toBe(true);
  expect(
    await update('provider', 'users/provider', { profileId: 'ours-admin' }),
  ).toBe(false);
  expect(
    await update('provider', 'profiles/ours-provider', {
      permissions: permissionsOf.admin,
    }),
  ).toBe(false);
});

test('a demoted user can learn of it', async () => {
  expect(await get('demoted', 'users/demoted')).toBe(true);
});

test.each(['deactivated', 'oldPassword'])(
  '%s reaches nothing, even of their own',
  async person => {
    await seed('notifications/theirs', { userId: person, read: false });
    expect(await get(person, `users/${person}`)).toBe(false);
    expect(await get(person, 'notifications/theirs')).toBe(false);
    expect(await update(person, 'notifications/theirs', { read: true })).toBe(
      false,
    );
  },
);

test("an assignee reads their order's files and parts, and its request's files, until it is reassigned", async () => {
  await seed('requests/theirs', { createdBy: 'requester', orderId: 'job' });
  const lists = person =>
    Promise.all([
      list(as[person], 'attachments', {
        companyId: 'ours',
        ownerType: 'request',
        ownerId: 'theirs',
      }),
      list(as[person], 'attachments', {
        companyId: 'ours',
        ownerType: 'order',
        ownerId: 'job',
      }),
      list(as[person], 'partRequests', { companyId: 'ours', orderId: 'job' }),
      list(as[person], 'attachments', {
        companyId: 'ours',
        ownerType: 'asset',
        ownerId: 'pump',
      }),
    ]);

  await seed('orders/job', { assigneeId: 'provider' });
  expect(await lists('provider')).toEqual([true, true, true, false]);
  expect(await lists('requester')).toEqual([true, false, false, false]);
  expect(await lists('technician')).toEqual([false, false, false, true]);
  expect(await get('requester', 'orders/job')).toBe(false);

  await seed('orders/job', { assigneeId: 'technician' });
  expect(await lists('provider')).toEqual([false, false, false, false]);
});

test("an owner's field takes only its own values, and an upload cannot be undone", async () => {
  await seed('attachments/sent', {
    createdBy: 'owner',
    uploadState: 'pending',
  });
  await seed('notifications/mine', { userId: 'owner', read: false });
  expect(await update('owner', 'notifications/mine', { read: 'yes' })).toBe(
    false,
  );
  expect(
    await update('owner', 'attachments/sent', { uploadState: 'lost' }),
  ).toBe(false);
  expect(
    await update('owner', 'attachments/sent', { uploadState: 'uploaded' }),
  ).toBe(true);
  expect(
    await update('owner', 'attachments/sent', { uploadState: 'failed' }),
  ).toBe(false);
});
