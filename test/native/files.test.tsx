import './mediaMocks';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import notifee from '@notifee/react-native';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Camera } from 'react-native-vision-camera';
import { accepted, refused } from '@models/changes/refusal';
import { openFolder } from '@services/media/folder';
import { filePicker } from '@services/media/picker';
import { fileViewer } from '@services/media/viewer';
import { syncedAreas } from '@sync/areas';
import { PdfPreview } from '@ui/preview/players';
import { sandbox } from './fileSystem';

const manual = { name: 'Pump manual.pdf', mime: 'application/pdf', size: 5 };
const onDisk = `${CachesDirectoryPath}/Pump manual.pdf`;
const pickedUri = encodeURI(`file://${onDisk}`);
const contentsOf = uri => readFileSync(uri.replace('file://', ''), 'utf8');

beforeEach(async () => {
  await mkdir(CachesDirectoryPath);
  writeFileSync(onDisk, 'pages');
});
afterEach(() => unlink(sandbox));

const answer = (statusCode, body) =>
  downloadFile.mockImplementationOnce(({ toFile }) => {
    writeFileSync(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });

test('a kept copy outlives the picked file, and belongs to one user', async () => {
  const folder = openFolder('ravi');
  await folder.keep('manual', { ...manual, uri: pickedUri });
  await unlink(onDisk);

  expect(contentsOf(await openFolder('ravi').uriOf('manual'))).toBe('pages');
  expect(await folder.list()).toMatchObject([{ id: 'manual' }]);
  expect(await openFolder('ana').list()).toEqual([]);

  await folder.drop('manual');
  await folder.drop('manual');
  expect(await folder.list()).toEqual([]);
});

test('the camera stops a video at the limit, and says so when it is denied', async () => {
  launchCamera.mockResolvedValue({
    assets: [
      { uri: 'file:///v', fileName: 'v.mov', fileSize: 9, duration: 12 },
    ],
  });
  expect(await filePicker.pick('video')).toMatchObject(
    accepted([{ name: 'v.mov', size: 9, seconds: 12 }]),
  );
  expect(launchCamera.mock.lastCall).toMatchObject([
    { mediaType: 'video', durationLimit: 60 },
  ]);

  Camera.requestCameraPermission.mockResolvedValueOnce('denied');
  expect(await filePicker.pick('photo')).toEqual(refused('media.cameraDenied'));
});

test.each([
  ['android', 'Leak.HEIC', 'Leak.jpg'],
  ['android', 'Leak.webp', 'Leak.jpg'],
  ['android', 'Leak.png', 'Leak.png'],
  ['ios', 'Leak.gif', 'Leak.gif'],
])(
  'the gallery on %s scales %s, which is then named %s',
  async (os, fileName, name) => {
    const system = jest.replaceProperty(Platform, 'OS', os);
    launchImageLibrary.mockResolvedValue({ assets: [{ fileName }] });
    const picked = await filePicker.pick('gallery');
    system.restore();
    expect(picked).toMatchObject(accepted([{ name }]));
    expect(launchImageLibrary.mock.lastCall).toMatchObject([
      { maxWidth: 2560, maxHeight: 2560, quality: 0.8 },
    ]);
  },
);

test('a document is measured even when its provider gives no size', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: manual.name, type: manual.mime, size: null },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: pickedUri }]);
  expect(await filePicker.pick('file')).toMatchObject(accepted([manual]));

  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No signal' },
  ]);
  expect(await filePicker.pick('file')).toEqual(refused('media.notPicked'));
});

test('backing out of a picker is no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await filePicker.pick('file')).toEqual(accepted([]));
  expect(await filePicker.pick('gallery')).toEqual(accepted([]));
});

test('a stored file can be asked for twice at once, is not fetched again, and is never an error page', async () => {
  const bring = () =>
    fileViewer.bring('manual', { ...manual, uri: 'http://127.0.0.1/manual' });

  answer(404, 'Not found');
  await expect(bring()).rejects.toThrow('404');
  answer(200, 'pages');
  answer(200, 'pages');
  await Promise.all([bring(), bring()]);
  const { uri } = await bring();
  await fileViewer.handOver({ ...manual, uri });

  expect(downloadFile).toHaveBeenCalledTimes(3);
  expect(readdirSync(CachesDirectoryPath).sort()).toEqual([
    'Pump manual.pdf',
    'manual.pdf',
  ]);
  expect(contentsOf(uri)).toBe('pages');
  expect(viewDocument.mock.lastCall).toMatchObject([
    { uri, mimeType: manual.mime },
  ]);
});

test('a sign-out leaves no file or alert on the phone but the uploads that wait', async () => {
  answer(200, 'pages');
  await fileViewer.bring('opened', { ...manual, uri: 'http://127.0.0.1/1' });
  for (const folder of [
    TemporaryDirectoryPath,
    `${CachesDirectoryPath}/outgoing`,
    `${CachesDirectoryPath}/image_cache/v2`,
  ]) {
    await mkdir(folder);
    writeFileSync(`${folder}/left behind`, 'private');
  }
  await openFolder('ravi').keep('queued', { ...manual, uri: pickedUri });

  await Promise.all(syncedAreas.map(area => area.forget?.({})));

  expect(
    readdirSync(sandbox, { recursive: true }).filter(path =>
      statSync(`${sandbox}/${path}`).isFile(),
    ),
  ).toEqual(['documents/attachments/ravi/queued/file.pdf']);
  expect(notifee.cancelAllNotifications.mock.calls).toEqual([[]]);
});

test('a PDF is shown with certificate checks on, which the library leaves off', () => {
  const { toJSON } = render(<PdfPreview uri={pickedUri} />);
  expect(toJSON().props).toMatchObject({
    source: { uri: pickedUri },
    trustAllCerts: false,
  });
});
