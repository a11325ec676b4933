import {
  readFile,
  readFileRes,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Image } from 'react-native';
import Share from 'react-native-share';
import { pickSpreadsheet } from '@services/exchange/pickSpreadsheet';
import { printFonts } from '@services/exchange/printFonts';
import { saveFile } from '@services/exchange/saveFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  stat: jest.fn(),
  writeFile: jest.fn(),
  readFile: jest.fn(async () => 'AQID'),
  readFileRes: jest.fn(async () => 'AQID'),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock(
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  () => 1,
);
jest.mock('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf', () => 2);

const bytes = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 'shared'],
  [false, 'dismissed'],
])(
  'a file is written to the cache and offered to the share sheet (taken: %s)',
  async (success, fate) => {
    Share.open.mockResolvedValue({ success });
    expect(
      await saveFile({ name: 'labels.pdf', mime: 'application/pdf', bytes }),
    ).toBe(fate);
    expect(writeFile).toHaveBeenCalledWith(
      '/cache/outgoing/labels.pdf',
      'AQID',
      'base64',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/outgoing/labels.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
);

test.each([
  [
    'iOS',
    'file:///My%20App.app/assets/Roboto.ttf',
    readFile,
    'file:///My App.app/assets/Roboto.ttf',
  ],
  ['Android', 'node_modules_roboto', readFileRes, 'node_modules_roboto.ttf'],
])(
  'an %s release reads its fonts from the app itself',
  async (_, uri, reader, name) => {
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri });
    expect([...(await printFonts()).bold]).toEqual([...bytes]);
    expect(reader).toHaveBeenCalledWith(name, 'base64');
  },
);

test('a picked file is measured before it is read', async () => {
  pick.mockResolvedValue([
    { uri: 'content://drive/7', name: 'Assets.xlsx', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/incoming' },
  ]);
  stat.mockResolvedValue({ size: 3 });

  const file = await pickSpreadsheet();
  expect(file).toMatchObject({ name: 'Assets.xlsx', size: 3 });
  expect(readFile).not.toHaveBeenCalled();
  expect([...(await file.read())]).toEqual([...bytes]);
});

test('backing out of the picker gives no file and no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickSpreadsheet()).toBeNull();
});
