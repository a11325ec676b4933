import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStorage } from '@services/device/storage';

beforeEach(() => AsyncStorage.clear());

test('a value too long for one Android row comes back whole', async () => {
  const long = `x${'🔧'.repeat(1_500_000)}`;
  await deviceStorage.setItem('cache:assets', long);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(
    Math.max(...rows.map(([, row]) => Buffer.byteLength(row))),
  ).toBeLessThan(2_000_000);
  expect(rows.every(([, row]) => row.isWellFormed())).toBe(true);
  expect((await deviceStorage.getItem('cache:assets')) === long).toBe(true);
  expect(await deviceStorage.keys('cache:')).toEqual(['cache:assets']);
});

test('removing a value leaves none of its rows, even those of a longer earlier value', async () => {
  await deviceStorage.setItem('cache:orders', 'x'.repeat(900_000));
  await deviceStorage.setItem('cache:orders', 'short');
  expect(await deviceStorage.getItem('cache:orders')).toBe('short');

  await deviceStorage.removeItem('cache:orders');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await deviceStorage.getItem('cache:orders')).toBeNull();
});
