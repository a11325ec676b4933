import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { chooseFiles, photo } from '../browser/chooseFiles';
import { storedForOffline } from '../browser/visit';
import { addresses, HOST } from '../emulators/addresses';
import { button, dialog, expect, field, test, text } from './fixtures';

const LARGEST_PHOTO = 26_214_400;

const uploadStates = plant =>
  expect.poll(async () =>
    (await plant.all('attachments')).map(file => file.uploadState),
  );
const inStore = ({ storageKey }) => fetch(`${addresses().media}/${storageKey}`);

async function expectShown(page, name, width = 640) {
  await button(page, new RegExp(name)).click();
  await expect(page.getByRole('img', { name }).last()).toHaveJSProperty(
    'naturalWidth',
    width,
  );
}

/** A technician opens their order, loses the signal, starts it and attaches a photo. */
async function workOffline({ plant, open }, file, options = {}) {
  const orderId = await plant.order();
  const page = await open(plant.t1, { path: `/orders/${orderId}`, ...options });
  await expect(button(page, 'Attachments: 0')).toBeVisible();
  if (!options.serviceWorkers) await storedForOffline(page);
  await page.context().setOffline(true);
  await button(page, 'Start').click();
  await chooseFiles(page, [file]);
  await expect(button(page, 'Attachments: 1')).toBeVisible();
  return { page, orderId };
}

async function closeOrder(page, notes) {
  await button(page, 'Close order').click();
  await field(page, 'Notes').fill(notes);
  await button(dialog(page), 'Close order').click();
}

/** Sends a page's uploads to a server that hangs up halfway, until the returned function is called. */
async function breakUploads(page) {
  const server = createServer(request => {
    let received = 0;
    request.on('data', ({ length }) => {
      if ((received += length) > LARGEST_PHOTO / 2) request.destroy();
    });
  });
  await once(server.listen(0, HOST).unref(), 'listening');
  await page.route(`${addresses().media}/**`, route =>
    route.continue({ url: `http://${HOST}:${server.address().port}` }),
  );
  return () => page.unrouteAll().then(() => server.close());
}

const recordSecondOfVideo = page =>
  page.evaluate(`new Promise(resolve => {
    const canvas = document.createElement('canvas');
    const drawing = setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 50);
    const recorder = new MediaRecorder(canvas.captureStream());
    recorder.ondataavailable = async ({ data }) => {
      clearInterval(drawing);
      resolve([...new Uint8Array(await data.arrayBuffer())]);
    };
    recorder.onstart = () => setTimeout(() => recorder.stop(), 1000);
    recorder.start();
  })`);

test('check 11: an order started offline with a photo syncs on reconnecting, and the photo is uploaded', async ({
  plant,
  open,
}) => {
  const file = photo('Leak.png');
  const { page, orderId } = await workOffline({ plant, open }, file);

  await page.reload();
  await button(page, 'Attachments: 1').click();
  await expectShown(page, 'Leak.png');
  await expect(text(page, 'Waiting')).toBeVisible();
  expect(await plant.all('attachments')).toEqual([]);

  await page.context().setOffline(false);
  await uploadStates(plant).toEqual(['uploaded']);
  expect((await plant.read('orders', orderId)).status).toBe('inProgress');
  await expect(text(page, 'Waiting')).toBeHidden();
  const stored = await inStore((await plant.all('attachments'))[0]);
  expect(file.buffer.equals(Buffer.from(await stored.arrayBuffer()))).toBe(
    true,
  );
});

test('the largest photo fails halfway, goes on Retry after the order closed, and opens on a second device', async ({
  plant,
  open,
}) => {
  const { page, orderId } = await workOffline(
    { plant, open },
    photo('Largest.png', LARGEST_PHOTO),
    { serviceWorkers: 'block' },
  );
  await chooseFiles(page, [photo('Over.png', LARGEST_PHOTO + 1)]);
  await expect(text(page, '“Over.png” is larger than 25 MB')).toBeVisible();
  await closeOrder(page, 'Seal replaced');

  const mend = await breakUploads(page);
  await page.context().setOffline(false);
  await uploadStates(plant).toEqual(['pending']);
  await uploadStates(plant).toEqual(['failed']);
  expect((await plant.read('orders', orderId)).status).toBe('closed');

  await mend();
  await button(page, 'Attachments: 1').click();
  await expect(text(page, /^Not synced$/)).toBeVisible();
  await button(page, 'Retry').click();
  await uploadStates(plant).toEqual(['uploaded']);

  const desk = await open(plant.planner, {
    size: 'desk',
    path: `/orders/${orderId}/files`,
  });
  await expectShown(desk, 'Largest.png');
});

test('a large photo from the gallery is scaled, even if the form is sent at once; one chosen as a file is not', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, {
    path: `/requests/new?assetId=${plant.assetId}&title=Leaking`,
  });
  const bytes = await page.evaluate(`(async () => {
    const canvas = new OffscreenCanvas(6000, 4500);
    canvas.getContext('2d').fillRect(0, 0, 9, 9);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  })()`);
  const large = { mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
  await chooseFiles(page, [{ ...large, name: 'Whole.jpg' }], 'Choose a file');
  await chooseFiles(page, [{ ...large, name: 'Scaled.jpg' }]);
  await button(page, 'Send request').click();

  await uploadStates(plant).toEqual(['uploaded', 'uploaded']);
  await expectShown(page, 'Scaled.jpg', 2560);
  await button(page, 'Back').click();
  await expectShown(page, 'Whole.jpg', 6000);
});

test('offline work with a photo on a cancelled order goes to the planner whole', async ({
  plant,
  open,
}) => {
  const { page, orderId } = await workOffline(
    { plant, open },
    photo('Leak.png'),
  );
  await closeOrder(page, 'Seal replaced');
  await plant.planner.does('order.cancel', { orderId, reason: 'Not needed' });

  await page.context().setOffline(false);
  await button(page, 'Send to planner').click();

  await uploadStates(plant).toEqual(['uploaded']);
  const followUps = (await plant.all('requests')).filter(
    request => request.followUpOf,
  );
  expect(followUps).toMatchObject([
    {
      id: (await plant.all('attachments'))[0].ownerId,
      description: expect.stringContaining('Seal replaced'),
      heldLabor: [{ userId: plant.t1.id }],
    },
  ]);
  expect((await plant.read('orders', orderId)).status).toBe('cancelled');
  await page.goto('/sync');
  await expect(text(page, 'Everything is synced')).toBeVisible();
});

test('a request’s text and files show on its order, where each opens in its own way and can be removed', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, {
    path: `/requests/new?assetId=${plant.assetId}`,
  });
  const script = Buffer.from('<script>throw new Error("A file ran")</script>');
  await field(page, 'Title').fill('Seal is leaking');
  await field(page, 'Description').fill('A puddle by the base');
  await chooseFiles(page, [
    photo('Front.png'),
    photo('Back.png'),
    {
      name: 'Drip.webm',
      mimeType: 'video/webm',
      buffer: Buffer.from(await recordSecondOfVideo(page)),
    },
    ...['Page.html', 'Quote.docx', 'Manual.pdf'].map(name => ({
      name,
      mimeType: 'text/html',
      buffer: script,
    })),
  ]);
  await expect(text(page, '“Page.html” cannot be attached')).toBeVisible();
  await button(page, 'Send request').click();
  await uploadStates(plant).toEqual(Array(5).fill('uploaded'));

  const [{ id: requestId }] = await plant.all('requests');
  const orderId = plant.id('order');
  await plant.planner.does('request.approve', {
    requestId,
    orderId,
    assigneeId: plant.t1.id,
    scheduledStart: Date.now(),
  });
  const desk = await open(plant.t1, {
    size: 'desk',
    path: `/orders/${orderId}`,
  });
  await expect(text(desk, 'A puddle by the base')).toBeVisible();
  await button(desk, 'Attachments: 5').click();
  for (const name of ['Front.png', 'Back.png']) {
    await expectShown(desk, name);
    await button(desk, 'Back').click();
  }
  await button(desk, /Drip.webm/).click();
  await expect(desk.locator('video')).toHaveJSProperty('videoWidth', 300);
  await button(desk, 'Back').click();

  await button(desk, /Manual.pdf/).click();
  const shownAs = await desk
    .locator('iframe')
    .evaluate(async ({ src }) => (await (await fetch(src)).blob()).type);
  expect(shownAs).toBe('application/pdf');
  await button(desk, 'Back').click();

  await button(desk, /Quote.docx/).click();
  const downloading = desk.waitForEvent('download');
  await button(desk, 'Download').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Quote.docx');
  expect(readFileSync(await download.path())).toEqual(script);

  await button(page, /Back.png/).click();
  await button(page, 'Remove').click();
  await button(dialog(page), 'Remove').click();
  const removed = (await plant.all('attachments')).find(
    ({ name }) => name === 'Back.png',
  );
  await expect.poll(async () => (await inStore(removed)).status).toBe(404);
  await expect(text(desk, /of 4/)).toBeVisible();
});
