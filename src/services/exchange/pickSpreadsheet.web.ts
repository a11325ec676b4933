import { chooseFiles } from '../media/chooseFiles.web';
import type { PickSpreadsheet } from './ports';

export const pickSpreadsheet: PickSpreadsheet = async () => {
  const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx,.xlsm' });
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
