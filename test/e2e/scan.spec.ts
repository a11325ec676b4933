import { storedForOffline } from '../browser/visit';
import { test } from './cameraFixture';
import { button, expect, field, text } from './fixtures';

async function sendRequest(page, title) {
  await field(page, 'Title').fill(title);
  await button(page, 'Send request').click();
}

test('check 1: scanning an asset’s label leads to an open request on it, with source qr', async ({
  plant,
  camera,
}) => {
  camera.show((await plant.read('assets', plant.assetId)).qrCode);
  const page = await camera.open(plant.requester);

  await button(page, 'Scan').click();
  await expect(text(page, 'Infusion pump')).toBeVisible();
  await button(page, 'New request').click();
  await sendRequest(page, 'Alarm keeps sounding');

  await expect
    .poll(() => plant.all('requests'))
    .toMatchObject([{ status: 'open', assetId: plant.assetId, source: 'qr' }]);
  await expect(text(page, /^Open$/)).toBeVisible();
});

test('a foreign code is not registered, and a room’s label starts a request with no signal', async ({
  plant,
  camera,
}) => {
  camera.show('P-7');
  const page = await camera.open(plant.requester);
  await button(page, 'Scan').click();
  await expect(page.getByRole('alert')).toContainText('Code not registered');
  await field(page, 'Tag').fill(' p7 ');
  await button(page, 'Find').click();
  await expect(page).toHaveURL(new RegExp(`/assets/${plant.assetId}`));
  await button(page, 'Back').click();

  await storedForOffline(page);
  await page.context().setOffline(true);
  camera.show((await plant.read('locations', plant.locationId)).qrCode);
  await button(page, 'Scan').click();
  await expect(button(page, /^Location: Bay 3/)).toBeVisible();
  await sendRequest(page, 'Ceiling drips');

  await page.context().setOffline(false);
  await expect
    .poll(() => plant.all('requests'))
    .toMatchObject([
      { assetId: null, locationId: plant.locationId, source: 'qr' },
    ]);
});
