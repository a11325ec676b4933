// Makes the companies that the screens are pictured in: the sample plant, its wordy twin, and one with nothing in it.
import { buildSamplePlant } from '../../dev/sample';
import { defaultProfiles } from '@models/access/defaultProfiles';
import { transact } from '@server/data/database';
import { newId } from '@services/device/ids';
import { main, outPath, writeJson } from '../../scripts/shell';
import { quiet } from '../bench/measure';
import { withAccount } from '../kit/accounts';
import { foundPlant } from '../kit/plant';
import { wordy } from './wordy';

const newDomain = () => `${newId().slice(0, 6).toLowerCase()}.example.com`;

async function samplePlant(reword?) {
  const domain = newDomain();
  const logins = defaultProfiles.map(({ key }) => ({
    profile: key,
    email: `${key}@${domain}`,
    password: newId(),
  }));
  const companyId = await buildSamplePlant(logins, { reword });
  // Loading the next plant turns the triggers off, which would drop those still queued.
  await quiet();
  return {
    companyId,
    logins: Object.fromEntries(logins.map(login => [login.profile, login])),
  };
}

main(async () => {
  const domain = newDomain();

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
    full: await samplePlant(),
    wordy: process.env.SIZES?.includes('long')
      ? await samplePlant(wordy)
      : null,
    empty: {
      companyId: empty.companyId,
      logins: Object.fromEntries(newcomers),
    },
  });
});
