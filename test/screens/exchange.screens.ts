import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { giveCsv } from '../browser/files';
import { button, choice, text } from '../e2e/fixtures';
import { assetRegister } from '../kit/assetRegister';
import { shots } from './shots';

const FLAWED = `${assetRegister(1200)}
00007,Spare monitor,,Surgery,Block A,,
01300,Autoclave,,Surgery,Block A,,31/02/2020
,Bed lift,,Ward B,Block C,,
01301,Service van,Vehicle,,,,`;

const choose =
  (content, name = 'Asset register 2027.csv') =>
  async page => {
    await giveCsv(button(page, 'Choose a file'), name, content);
    await button(page, 'Other file').or(page.getByRole('alert')).waitFor();
  };

/** Answers the calls in the browser, so that the pictured company stays as it is. */
const importing = (calls, awaited) => async page => {
  await page.route('**/exchange', route => route.abort());
  await page.route(
    '**/exchange',
    route => {
      const created = route.request().postDataJSON().data.input.rows.length;
      const value = { created, updated: 0, unchanged: 0, refused: [] };
      return route.fulfill({ json: { result: { ok: true, value } } });
    },
    { times: calls },
  );
  await choose(FLAWED)(page);
  await button(page, /^Import 1,201/).click();
  await text(page, awaited).waitFor();
};

const assets = { as: 'admin', path: '/import/assets' };

shots([
  { ...assets, name: 'import' },
  { ...assets, name: 'import-refused', act: choose('Tag,Name') },
  { ...assets, name: 'import-review', act: choose(FLAWED) },
  {
    ...assets,
    name: 'import-stopped',
    act: importing(4, 'The import has stopped'),
  },
  {
    ...assets,
    name: 'import-places',
    async act(page) {
      await choose(FLAWED)(page);
      await button(page, /locations will be added/).click();
    },
  },
  { ...assets, name: 'import-done', act: importing(7, 'Import finished') },
  {
    ...assets,
    name: 'import-question',
    act: choose(
      createSinglebyteEncoder('windows-1250')(
        'Tag;Name;Installed;Downtime cost;Colour\nX-1;Łożysko;03/04/2021;1.250;Blue',
      ),
    ),
  },
  {
    name: 'import-stock',
    as: 'storekeeper',
    path: '/import/stock',
    act: choose(
      'Item Number;Item Name;QTY;Min Count;Cost\n0042;Vedação 35 mm;12;4;1.250,50 €\n0043;Bearing 6204;40;10;8,20 €',
      'Store.csv',
    ),
  },
  {
    name: 'import-update',
    as: 'storekeeper',
    path: '/import/stock',
    async act(page) {
      await choose(
        'SKU,Name,Qty\nSK-35,Seal kit,77\nBR-6205,,99\nZ-1,Belt,some',
        'Store.csv',
      )(page);
      await page.getByRole('checkbox').click();
    },
  },
  {
    ...assets,
    name: 'import-update-model',
    act: choose('Tag,Model,Serial\nP-101,X200,S-1'),
  },
  { name: 'export', as: 'manager', path: '/export' },
  { name: 'export-empty', as: 'storekeeper', path: '/export', empty: true },
  {
    name: 'labels',
    as: 'admin',
    path: '/admin/labels',
    act: page => choice(page, 'Locations').click(),
  },
  { name: 'labels-assets', as: 'admin', path: '/admin/labels' },
  {
    name: 'label-sheet',
    as: 'admin',
    path: id => `/assets/${id('P-101')}`,
    act: page => button(page, 'Print its QR label').click(),
  },
  { name: 'labels-empty', as: 'admin', path: '/admin/labels', empty: true },
]);
