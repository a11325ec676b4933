// Makes the two companies that the screens are pictured in: the sample plant, and one with nothing in it.
import { buildSamplePlant } from '../../dev/sample';
import { defaultProfiles } from '@models/access/defaultProfiles';
import { transact } from '@server/data/database';
import { newId } from '@services/device/ids';
import { main, outPath, writeJson } from '../../scripts/shell';
import { withAccount } from '../kit/accounts';
import { foundPlant } from '../kit/plant';

main(async () => {
  const domain = `${newId().slice(0, 6).toLowerCase()}.example.com`;
  const logins = defaultProfiles.map(({ key }) => ({
    profile: key,
    email: `${key}@${domain}`,
    password: newId(),
  }));
  const sampleId = await buildSamplePlant(logins);

  const empty = await foundPlant(transact, { name: 'Harbor Clinic' });
  const newcomers = await Promise.all(
    defaultProfiles.map(async ({ key }) => [
      key,
      await withAccount(
        await empty.hire('Alex Reed', key, {
          id: newId(),
          email: `new-${key}@${domain}`,
        }),
      ),
    ]),
  );

  writeJson(outPath('screens-companies.json'), {
    full: {
      companyId: sampleId,
      logins: Object.fromEntries(logins.map(login => [login.profile, login])),
    },
    empty: {
      companyId: empty.companyId,
      logins: Object.fromEntries(newcomers),
    },
  });
});
