// The contract of a MediaStore. MEDIA_STORE=path/to/module runs it on that module's default export.
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';
import { httpStore } from '../../dev/media/httpStore';
import localStore from '../../dev/media/localStore';
import { startMediaServer } from '../../dev/media/server';
import { HOST } from '../emulators/addresses';
import { sandbox as folder } from '../native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../native/fileSystem'),
);

const LARGEST_PHOTO = 26_214_400;
const newKey = () => `contract-test/${randomUUID()}.jpg`;

/** Each gives a file's address as the app does there, and takes the file away again. */
const devices = {
  phone(bytes) {
    const file = path.join(folder, `${randomUUID()}.jpg`);
    writeFileSync(file, bytes);
    return [`file://${file}`, () => rmSync(file)];
  },
  browser(bytes) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    return [uri, () => URL.revokeObjectURL(uri)];
  },
};

let server, stopServer;

beforeAll(async () => {
  mkdirSync(folder);
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  server = `http://${HOST}:${port}`;
  stopServer = await startMediaServer(port, path.join(folder, 'server'));

  // A phone's fetch reads files, and Node's does not.
  const overNetwork = fetch;
  globalThis.fetch = async (address, options) =>
    String(address).startsWith('file://')
      ? new Response(readFileSync(address.replace('file://', '')))
      : overNetwork(address, options);
});

afterAll(async () => {
  await stopServer();
  rmSync(folder, { recursive: true, force: true });
});

const { MEDIA_STORE } = process.env;
const anywhere = (name, open) =>
  Object.keys(devices).map(device => [name, device, open]);
const stores = MEDIA_STORE
  ? anywhere(
      MEDIA_STORE,
      () => jest.requireActual(path.resolve(MEDIA_STORE)).default,
    )
  : [
      ['the local store', 'phone', () => localStore],
      ...anywhere('the loopback store', () => httpStore(server)),
    ];

describe.each(stores)('%s in a %s', (_name, device, open) => {
  async function put(bytes, key, { vanished = false } = {}) {
    const [uri, takeAway] = devices[device](bytes);
    if (vanished) takeAway();
    await open().put({ uri, mime: 'image/jpeg', size: bytes.length }, key);
    if (!vanished) takeAway();
  }

  /** Null if the store gives no address, or one with nothing at it. */
  async function read(key) {
    const response = await open()
      .getUrl(key)
      .then(fetch)
      .catch(() => null);
    return response?.ok ? Buffer.from(await response.arrayBuffer()) : null;
  }

  test('gives back every byte of the largest photo, after the app’s copy is gone', async () => {
    const [key, bytes] = [newKey(), randomBytes(LARGEST_PHOTO)];
    await put(bytes, key);
    expect((await read(key))?.equals(bytes)).toBe(true);
    await open().remove(key);
  });

  test('takes the same key again, as a retry sends it', async () => {
    const [key, bytes] = [newKey(), randomBytes(100)];
    await put(bytes, key);
    await put(bytes, key);
    expect(await read(key)).toEqual(bytes);
    await open().remove(key);
  });

  if (device === 'browser') {
    test('tells the browser to cache nothing, which would outlive a sign-out', async () => {
      const key = newKey();
      await put(randomBytes(100), key);
      const { headers } = await open().getUrl(key).then(fetch);
      expect(headers.get('cache-control')).toContain('no-store');
      await open().remove(key);
    });
  }

  test('rejects a file that it could not read, and keeps nothing of it', async () => {
    const key = newKey();
    await expect(
      put(randomBytes(100), key, { vanished: true }),
    ).rejects.toBeDefined();
    expect(await read(key)).toBeNull();
  });

  test('removes one key alone, and does not mind doing so twice', async () => {
    const [key, other, bytes] = [newKey(), newKey(), randomBytes(100)];
    await put(randomBytes(100), key);
    await put(bytes, other);
    await open().remove(key);
    await open().remove(key);
    expect([await read(key), await read(other)]).toEqual([null, bytes]);
    await open().remove(other);
  });
});

describe('the loopback server', () => {
  const put = (key, headers = {}) =>
    fetch(`${server}/${key}`, { method: 'PUT', body: '<script>', headers });

  test('serves a file as the type of its key, whatever was sent, and by ranges', async () => {
    await put('plant/page.jpg', { 'content-type': 'text/html' });
    const response = await fetch(`${server}/plant/page.jpg`, {
      headers: { range: 'bytes=1-6' },
    });
    expect(await response.text()).toBe('script');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
    });
  });

  test('refuses pages, keys that leave its folder, and other sites', async () => {
    expect((await put('plant/page.html')).status).toBe(404);
    expect((await put('plant/..%2F..%2Fout.jpg')).status).toBe(404);
    expect(
      (await put('plant/a.jpg', { origin: 'https://example.com' })).status,
    ).toBe(403);
  });

  test('keeps nothing of an upload that breaks off halfway', async () => {
    const address = `${server}/plant/half.jpg`;
    const upload = request(address, {
      method: 'PUT',
      headers: { 'content-length': 2000 },
    });
    upload.write(randomBytes(1000), () => upload.destroy());
    await once(upload, 'error');
    expect((await fetch(address)).status).toBe(404);
  });
});
