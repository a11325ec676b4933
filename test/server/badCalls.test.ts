import { get } from 'es-toolkit/compat';
import { defaultProfileId } from '@models/access/defaultProfiles';
import { calls } from '@models/calls/catalogue';
import { limits } from '@models/core/fields';
import { DAY } from '@models/core/time';
import { accounts } from '@server/session/claims';
import { newId } from '@services/device/ids';
import { callWith } from '../kit/accounts';
import { newcomer } from '../kit/administration';
import { awkward, fieldsOf, unacceptable, withValue } from '../kit/badInput';
import { emulatedPlant } from '../kit/emulatedPlant';
import { table } from '../rules/table';

const SECRET = 'Secret centrifuge';

/** A well-formed input for each call, about a plant's own records. */
function everyCall(plant) {
  const { companyId, assetId, departmentId, locationId, orderId, draftId } =
    plant;
  const now = Date.now();
  const region = {
    name: 'Works',
    timeZone: 'UTC',
    currency: 'USD',
    laborRate: 0,
  };
  const email = `${newId()}@example.com`;
  const userId = plant.requester.id;
  const profileId = defaultProfileId(companyId, 'storekeeper');
  const picked = { messageId: draftId, assetId, locationId };
  const scope = { from: now - DAY, to: now + DAY, departmentId, assetId };
  const comment = { name: 'order.comment', input: { orderId, text: 'Hello' } };
  return {
    'changes.send': {
      userId: plant.admin.id,
      companyId,
      sentAt: now,
      changes: [{ ...comment, id: newId(), at: now, version: 1, after: null }],
    },
    'admin.saveCompany': region,
    'admin.invite': { ...newcomer(plant), email },
    'admin.withdrawInvitation': { email },
    'admin.createLogin': { ...newcomer(plant), loginId: newId() },
    'admin.issuePassword': { userId },
    'admin.editUser': { ...newcomer(plant), userId },
    'admin.saveProfile': {
      profileId,
      name: 'Stores',
      parentId: plant.admin.claims.profileId,
      permissions: ['request.create'],
      seenPermissions: ['request.create'],
    },
    'admin.deleteProfile': { profileId },
    'assistant.prepare': {},
    'assistant.say': {
      messageId: newId(),
      text: 'it is leaking',
      orderId,
      assetId,
      confirmedId: draftId,
      picked,
    },
    'assistant.choose': picked,
    'exchange.import': {
      kind: 'stock',
      rows: [
        {
          line: 1,
          values: { sku: newId(), name: 'Seal', unit: 'pcs' },
          path: ['Shed'],
        },
      ],
      defaults: {},
      update: true,
    },
    'kpi.dashboard': scope,
    'kpi.records': { ...scope, measure: 'serviceMs', limit: 5 },
    'account.createCompany': { ...region, companyName: 'Works' },
    'account.standing': {},
    'account.accept': { companyId },
    'account.decline': { companyId },
    'account.choosePassword': { password: newId() },
    'account.endOldSignIns': {},
    'account.leave': {},
  };
}

async function busyPlant(name) {
  const plant = await emulatedPlant();
  const { admin, assetId, departmentId, locationId } = plant;
  await admin.does('asset.edit', { assetId, name });
  await admin.does('department.rename', { departmentId, name });
  await admin.does('location.edit', { locationId, name, parentId: null });
  const { value } = await admin.call('assistant.say', {
    messageId: newId(),
    text: 'P-7 is leaking, urgent',
  });
  return {
    ...plant,
    draftId: value.reply.id,
    orderId: await plant.order('scheduled', { title: name }),
  };
}

let ours, theirs;
beforeAll(async () => {
  [ours, theirs] = await Promise.all(['Pump', SECRET].map(busyPlant));
  await ours.decide(draft =>
    draft.patch('profiles', ours.manager.claims.profileId, { permissions: [] }),
  );
});

const codeOf = async answer => (await answer).refusal?.code;

/** All but what triggers write in their own time. */
const holdingsOf = plant =>
  Promise.all([
    accounts.getUser(plant.requester.id),
    ...Object.keys(table)
      .filter(name => name !== 'notifications' && name !== 'notices')
      .map(plant.all),
  ]);

describe.each(Object.entries(calls))(
  '%s',
  (name, { permission, input: schema }) => {
    const example = () => everyCall(ours)[name];

    test('needs a sign-in, and its permission', async () => {
      await expect(callWith(null, name, example())).rejects.toThrow('401');
      if (Array.isArray(permission))
        expect(await codeOf(ours.manager.call(name, example()))).toBe(
          'common.notAllowed',
        );
    });

    test('refuses input of the wrong shape, or too deep or too long to check', async () => {
      const deep = JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`);
      const long = Array(limits.listLength + 1).fill(0);
      const codes = [];
      for (const input of [
        null,
        'x'.repeat(1e6),
        { ...example(), deep },
        { ...example(), long },
      ])
        codes.push(await codeOf(ours.admin.call(name, input)));
      expect(codes).toEqual([
        'common.invalid',
        'common.invalid',
        'common.tooLarge',
        'common.tooLarge',
      ]);
    });

    test('refuses a malformed or oversized value in any field', () => {
      expect(schema.safeParse(example()).error).toBeUndefined();
      const taken = fieldsOf(schema)
        // The command that each row becomes checks these, so that one cell cannot stop a whole batch.
        .filter(({ type }) => name !== 'exchange.import' || type !== 'number')
        .flatMap(({ path, ...field }) =>
          Object.entries(unacceptable(field, get(example(), path)))
            .filter(
              ([, value]) =>
                schema.safeParse(withValue(example(), path, value)).success,
            )
            .map(([fault]) => `${path}: ${fault}`),
        );
      expect(taken).toEqual([]);
    });

    test('answers whatever a field holds', async () => {
      const crashes = [];
      for (const { path, ...field } of fieldsOf(schema)) {
        // A field that the example leaves out is one that it has no use for.
        if (get(example(), path) === undefined) continue;
        for (const value of awkward(field)) {
          const input = withValue(example(), path, value);
          if (schema.safeParse(input).success)
            await ours.admin
              .call(name, input)
              .catch(() => crashes.push([path, value]));
        }
      }
      expect(crashes).toEqual([]);
    });
  },
);

test("no call shows or changes another company's records", async () => {
  const before = await holdingsOf(theirs);
  const leaks = [];
  for (const [name, { input: schema }] of Object.entries(calls)) {
    const foreign = everyCall(theirs)[name];
    const mixed = fieldsOf(schema)
      .filter(({ isId }) => isId)
      .map(({ path }) =>
        withValue(everyCall(ours)[name], path, get(foreign, path)),
      );
    for (const input of [foreign, ...mixed]) {
      const answer = JSON.stringify(await ours.admin.call(name, input));
      if (answer.includes(SECRET) || answer.includes(theirs.companyId))
        leaks.push([name, input, answer]);
    }
  }
  expect(leaks).toEqual([]);
  expect(await holdingsOf(theirs)).toEqual(before);
  expect(
    (await holdingsOf(ours))
      .flat()
      .filter(record => JSON.stringify(record).includes(theirs.companyId)),
  ).toEqual([]);
});

test.each([
  ['assets', 'downtimeCostPerHour'],
  ['stock', 'onHand'],
  ['stock', 'minLevel'],
  ['stock', 'unitCost'],
])(
  'an import of %s refuses only the row with a huge %s',
  async (kind, field) => {
    const row = (number, line) => ({
      line,
      path: ['Shed'],
      values: {
        tag: newId(),
        sku: newId(),
        name: 'Fan',
        unit: 'pcs',
        department: 'Yard',
        [field]: number,
      },
    });
    const rows = [1000, 1e300, -1e300].map(row);
    const { value } = await ours.admin.call('exchange.import', {
      kind,
      rows,
      defaults: {},
      update: false,
    });
    expect(value).toMatchObject({
      created: 1,
      refused: [{ line: 1 }, { line: 2 }],
    });
  },
);
