import type { PickSpreadsheet } from './ports';

export const pickSpreadsheet: PickSpreadsheet = async () => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,.xlsx,.xlsm';
  await new Promise(answered => {
    input.onchange = input.oncancel = answered;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
