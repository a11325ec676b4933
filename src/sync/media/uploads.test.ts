import { accepted, refused } from '@models/changes/refusal';
import { DAY, HOUR, MINUTE } from '@models/core/time';
import { newId } from '@services/device/ids';
import { joinTabs } from '@services/device/tabs';
import { tablesCleared } from '@store/records';
import { memoryDevice } from '../../../test/kit/memoryDevice';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { signal } from '../signal';
import { startErasures } from './erasures';
import { giveUpFile } from './giveUpFile';
import { moveHeldFiles } from './moveHeldFiles';
import { startUploads } from './uploads';

const wait = (milliseconds = MINUTE) =>
  jest.advanceTimersByTimeAsync(milliseconds);

let plant, device, orderId, ports, uploads, copies, stored;

beforeEach(async () => {
  jest.useFakeTimers();
  plant = await memoryPlant();
  orderId = await plant.order('inProgress');
  device = await memoryDevice(plant, plant.t1);
  copies = new Map();
  stored = new Set();
  ports = {
    store: device.store,
    storage: device.storage,
    online: signal(true),
    joinTabs,
    newId,
    now: plant.now,
    folder: {
      keep: async id => void copies.set(id, plant.now()),
      list: async () => [...copies].map(([id, keptAt]) => ({ id, keptAt })),
      uriOf: async id => id,
      drop: async id => void copies.delete(id),
    },
    mediaStore: {
      put: jest.fn(async (_file, key) => void stored.add(key)),
      remove: jest.fn(async key => void stored.delete(key)),
    },
    fetchOwn: async id =>
      accepted(plant.all('attachments').filter(file => file.id === id)),
    mark: jest.fn((id, uploadState) =>
      plant.decide(draft =>
        accepted(draft.patch('attachments', id, { uploadState })),
      ),
    ),
  };
  uploads = startUploads(ports);
});

afterEach(() => {
  uploads.stop();
  jest.useRealTimers();
});

async function restart(changes = {}) {
  uploads.stop();
  uploads = startUploads({ ...ports, ...changes });
  await wait();
}

const pick = async (size = 1000) =>
  (
    await uploads.keep({
      uri: '',
      name: 'Leak.jpg',
      mime: '',
      size,
      seconds: null,
    })
  ).value;

async function attach(size) {
  const file = await pick(size);
  expect(
    await device.submit('order.attach', { ...file, ownerId: orderId }),
  ).toBe('queued');
  return file.attachmentId;
}

async function sync() {
  await device.sync();
  await wait();
}

const whereabouts = () => ({
  states: plant.all('attachments').map(file => file.uploadState),
  copies: copies.size,
  stored: stored.size,
});
const UPLOADED = { states: ['uploaded'], copies: 0, stored: 1 };
const FAILED = { states: ['failed'], copies: 1, stored: 0 };

test('bytes wait for their record, and may finish after the order closes', async () => {
  await attach();
  await device.submit('order.close', { orderId, notes: 'Done' });
  await wait();
  expect(whereabouts()).toEqual({ states: [], copies: 1, stored: 0 });

  await sync();
  expect((await plant.read('orders', orderId)).status).toBe('closed');
  expect(whereabouts()).toEqual(UPLOADED);
});

test('one broken upload is tried again by itself; three read failed until Retry', async () => {
  for (const attempt of [1, 2, 3, 4])
    ports.mediaStore.put.mockRejectedValueOnce(new Error(`Reset ${attempt}`));
  const id = await attach();
  await sync();
  expect(whereabouts()).toEqual(FAILED);
  expect(uploads.progress.get()[id]).toBe('failed');

  await uploads.retry([id]);
  await wait();
  expect(whereabouts()).toEqual(UPLOADED);
});

test('a store that never answers for one file does not hold up the next', async () => {
  ports.mediaStore.put.mockImplementation(({ size }) =>
    size === 1 ? new Promise(() => {}) : Promise.resolve(),
  );
  await attach(1);
  await attach(2);
  await sync();
  await wait(HOUR);
  expect(whereabouts()).toMatchObject({
    states: ['failed', 'uploaded'],
    copies: 1,
  });
});

test('with no store the file fails and stays, and goes once the app has one', async () => {
  await restart({ mediaStore: null });
  await attach();
  await sync();
  expect(whereabouts()).toEqual(FAILED);

  await restart();
  expect(whereabouts()).toEqual(UPLOADED);
});

test.each([
  ['an open order loses its entry', false],
  ['a closed order keeps its entry', true],
])(
  'when a failed file is discarded, %s and nothing is held',
  async (_fate, closed) => {
    await restart({ mediaStore: null });
    await attach();
    if (closed) await device.submit('order.close', { orderId, notes: 'Done' });
    await sync();
    await giveUpFile(device, uploads, plant.all('attachments')[0]);
    await sync();

    expect(plant.all('attachments')).toMatchObject([
      { removedBy: closed ? null : plant.t1.id },
    ]);
    expect(copies.size).toBe(0);
    expect(device.queue()).toEqual({ waiting: [], held: [] });
  },
);

test('the copy stays until the server has heard that the store took it', async () => {
  ports.mark
    .mockResolvedValueOnce(refused('common.timeout'))
    .mockResolvedValueOnce(refused('common.timeout'))
    .mockResolvedValueOnce(refused('common.timeout'));
  await attach();
  await device.sync();
  await wait(0);
  expect(whereabouts()).toEqual({ states: ['pending'], copies: 1, stored: 1 });

  await wait();
  expect(whereabouts()).toEqual(UPLOADED);
  expect(ports.mediaStore.put).toHaveBeenCalledTimes(1);
});

test('an upload outlives a sign-out, which wipes the cache, however long it lasts', async () => {
  ports.online.set(false);
  await attach();
  await sync();
  uploads.stop();
  device.store.dispatch(tablesCleared(['attachments']));
  plant.setClock(plant.now() + 90 * DAY);

  ports.online.set(true);
  await restart();
  expect(whereabouts()).toEqual(UPLOADED);
});

test('a copy that may be on an open form is left alone for a week', async () => {
  await pick();
  await restart();
  expect(copies.size).toBe(1);

  plant.setClock(plant.now() + 8 * DAY);
  await restart();
  expect(copies.size).toBe(0);
});

test('a sign-out deletes what was picked and never sent, and keeps every file that was queued', async () => {
  ports.online.set(false);
  const known = await attach();
  await sync();
  const waiting = await attach();
  await pick();
  device.store.dispatch(tablesCleared(['attachments']));
  await restart();

  await uploads.dropNeverQueued();
  expect([...copies.keys()]).toEqual([known, waiting]);
  expect(await device.storage.keys('picked:')).toEqual([]);
});

test('a removed file is erased from the store, once', async () => {
  const stop = startErasures(ports, uploads);
  const attachmentId = await attach();
  await sync();
  await device.submit('order.detach', { ownerId: orderId, attachmentId });
  await wait();
  expect(stored.size).toBe(1);

  await sync();
  await device.hear();
  await wait();
  stop();
  expect(stored.size).toBe(0);
  expect(ports.mediaStore.remove).toHaveBeenCalledTimes(1);
});

test('a file removed during its upload is erased after the bytes land', async () => {
  const stop = startErasures(ports, uploads);
  let finish;
  ports.mediaStore.put.mockImplementation(async (_file, key) => {
    await new Promise(resolve => (finish = resolve));
    stored.add(key);
  });
  const attachmentId = await attach();
  await device.sync();
  await wait(0);
  await device.submit('order.detach', { ownerId: orderId, attachmentId });
  await sync();
  finish();
  await wait();
  stop();
  expect(whereabouts()).toMatchObject({ copies: 0, stored: 0 });
});

describe('a waiting file whose record changed unheard', () => {
  let attachmentId;
  beforeEach(async () => {
    ports.online.set(false);
    attachmentId = await attach();
    await sync();
  });

  test.each([
    [
      'a planner removed it',
      () =>
        plant.planner.does('order.detach', { ownerId: orderId, attachmentId }),
    ],
    [
      'it was marked uploaded as the app died',
      () => ports.mark(attachmentId, 'uploaded'),
    ],
  ])('is not sent when %s', async (_change, change) => {
    await change();
    ports.online.set(true);
    await wait();
    expect(ports.mediaStore.put).not.toHaveBeenCalled();
    expect(copies.size).toBe(0);
  });
});

test('a copy that breaks off is refused and takes no space', async () => {
  ports.folder.keep = async id => {
    copies.set(id, plant.now());
    throw new Error('No space left');
  };
  const file = { uri: '', name: 'Leak.jpg', mime: '', size: 1, seconds: null };
  expect((await uploads.keep(file)).refusal.code).toBe('media.notKept');
  expect(copies.size).toBe(0);
});

describe('a photo on an order that was cancelled meanwhile', () => {
  let chain;
  const discardChain = () => device.outbox.discard(chain.map(({ id }) => id));

  beforeEach(async () => {
    await attach();
    await plant.planner.does('order.cancel', { orderId, reason: 'Not needed' });
    await sync();
    [chain] = device.queue().held;
  });

  test('is kept while it is held, and dropped when the user discards it', async () => {
    expect(copies.size).toBe(1);
    await discardChain();
    await wait();
    expect(whereabouts()).toEqual({ states: [], copies: 0, stored: 0 });
  });

  test('goes to the follow-up request once, even if it is moved twice', async () => {
    await device.submit('request.handBack', {
      requestId: 'follow-up',
      orderId,
      description: 'Work done',
      labor: [],
      tickedStepIds: [],
    });
    expect(await moveHeldFiles(device, chain, 'follow-up')).toBe(true);
    expect(await moveHeldFiles(device, chain, 'follow-up')).toBe(true);
    await discardChain();
    await sync();

    expect(plant.all('attachments')).toMatchObject([
      { ownerType: 'request', ownerId: 'follow-up' },
    ]);
    expect(whereabouts()).toEqual(UPLOADED);
    expect(device.queue()).toEqual({ waiting: [], held: [] });
  });
});
