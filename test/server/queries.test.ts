import { existsSync, readdirSync } from 'node:fs';
import { catalogueChanges, catalogues } from '@models/queries/catalogues';
import { ask, EVERY_COMPANY } from '@server/data/database';

// Running every shape of every query is what lets the index check see them all.
const areas = readdirSync('src/models').filter(area =>
  existsSync(`src/models/${area}/queries.ts`),
);

test.each(areas)(
  'every query of %s has samples, and Firestore accepts them',
  async area => {
    const queries = Object.entries(
      await import(`../../src/models/${area}/queries`),
    ).find(([name]) => name.endsWith('Queries'))[1];
    const { samples, acrossCompanies = [] } = await import(`./queries/${area}`);
    expect(Object.keys(samples).sort()).toEqual(Object.keys(queries).sort());

    for (const [name, shapes] of Object.entries(samples)) {
      for (const shape of shapes) {
        const company = acrossCompanies.includes(name)
          ? EVERY_COMPANY
          : 'no-company';
        await expect(
          ask(company, queries[name](...shape)),
        ).resolves.toBeInstanceOf(Array);
      }
    }
  },
);

test.each(catalogues)(
  'the %s catalogue can be read by cursor',
  async collection => {
    expect(await ask('no-company', catalogueChanges(collection))).toEqual([]);
  },
);
