import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './ports';

/** Android cannot read back a row over about 2 MB, so long values are kept in numbered rows. */
const ROW_CHARACTERS = 400_000;
const ROW_MARK = '#';

const rowKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${key}${ROW_MARK}${index}`);
const storedRows = async (key: string) =>
  rowKeys(key, Number(await AsyncStorage.getItem(key)));

export const deviceStorage: DeviceStorage = {
  async getItem(key) {
    const keys = await storedRows(key);
    if (keys.length === 0) return null;
    const rows = await AsyncStorage.multiGet(keys);
    return rows.map(([, row]) => JSON.parse(row ?? '""') as string).join('');
  },
  setItem(key, value) {
    const keys = rowKeys(key, Math.ceil(value.length / ROW_CHARACTERS) || 1);
    // Each row is JSON so that a cut through a surrogate pair survives.
    const rows = keys.map((rowKey, index): [string, string] => [
      rowKey,
      JSON.stringify(
        value.slice(index * ROW_CHARACTERS, (index + 1) * ROW_CHARACTERS),
      ),
    ]);
    return AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
  },
  async removeItem(key) {
    const rows = (await AsyncStorage.getAllKeys()).filter(other =>
      other.startsWith(key + ROW_MARK),
    );
    await AsyncStorage.multiRemove([key, ...rows]);
  },
  keys: async prefix =>
    (await AsyncStorage.getAllKeys()).filter(
      key => key.startsWith(prefix) && !key.includes(ROW_MARK),
    ),
};
