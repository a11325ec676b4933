import { composer, send, tell } from '../assistant/chatPage';
import { button, choice, expect, field, link, test, text } from './fixtures';

const path = '/assistant';
const requestsOf = plant => expect.poll(() => plant.all('requests'));

test('check 2: a confirmed draft is a request, with no pump registered', async ({
  plant,
  open,
}) => {
  await plant.admin.does('asset.retire', {
    assetId: plant.assetId,
    reason: 'Sold',
  });
  const page = await open(plant.requester, { path });

  await tell(page, 'pump leaking, urgent');
  expect(await plant.all('requests')).toEqual([]);
  await button(page, 'Confirm').click();

  await requestsOf(plant).toMatchObject([
    { title: 'Pump leaking', priority: 'high', source: 'ai', assetId: null },
  ]);
});

test('check 2: with one pump the draft names it, and a double press makes one request', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester);
  await button(page, 'Assistant').click();

  await tell(page, 'pump leaking, urgent');
  await button(page, 'Confirm').dblclick();

  await requestsOf(plant).toMatchObject([
    { priority: 'high', status: 'open', assetId: plant.assetId },
  ]);
  await page.goto(path);
  await expect(button(page, 'Open the request')).toBeVisible();
  await expect(button(page, 'Confirm')).toHaveCount(0);

  await tell(page, 'any update on my request?');
  await expect(text(page, 'AI suggestion')).toBeVisible();
  await link(page, 'Infusion pump leaking').click();
  await expect(page).toHaveURL(/\/requests\//);
  expect(await plant.all('requests')).toHaveLength(1);
});

test('check 2: with several pumps it asks which, and Edit opens the form filled in', async ({
  plant,
  open,
}) => {
  const { departmentId, locationId } = plant;
  const assetId = plant.id('P-8');
  await plant.admin.does('asset.create', {
    ...{ assetId, departmentId, locationId },
    tag: 'P-8',
    name: 'Feed pump',
  });
  const page = await open(plant.requester, { path });

  await tell(page, 'pump leaking, urgent');
  await expect(text(page, 'Which pump is it?')).toBeVisible();
  await choice(page, 'P-8 Feed pump').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Title')).toHaveValue('Feed pump leaking');
  await expect(choice(page, 'High')).toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Confirm').click();

  await requestsOf(plant).toMatchObject([
    { title: 'Feed pump leaking', priority: 'high', assetId },
  ]);
});

test('after 20 seconds, or offline, the assistant hands the text to the form', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, { path, serviceWorkers: 'block' });
  await page.route('**/demo-*/*/assistant', () => {});
  await page.clock.install();
  const unavailable = page.getByText('Assistant unavailable, use the form');

  await send(page, 'Door will not close');
  await expect(text(page, 'Thinking…')).toBeVisible();
  await page.clock.fastForward(15_500);
  await expect(unavailable).toHaveCount(0);
  await page.clock.fastForward(4_500);
  await expect(unavailable).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, 'The assistant needs a connection.')).toBeVisible();
  await composer(page).fill('Another thing');
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'Open the form').first().click();
  await expect(field(page, 'Title')).toHaveValue('Door will not close');
});
