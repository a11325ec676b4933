import { readFileSync } from 'node:fs';
import { uniqBy } from 'es-toolkit';
import { addresses, PROJECT } from '../emulators/addresses';
import { askEmulator } from '../emulators/control';

export const INDEX_FILE = 'firestore.indexes.json';

export const declaredIndexes = () =>
  JSON.parse(readFileSync(INDEX_FILE, 'utf8'));

const nameOf = ({ collectionGroup, fields }) =>
  `${collectionGroup}: ${fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ')}`;

/** The emulator enforces no index, but it reports which ones the queries so far would need. */
export async function neededIndexes() {
  const { reports = [] } = await askEmulator(
    `${addresses().firestore}/emulator/v1/projects/${PROJECT}:indexUsage?database=projects/${PROJECT}/databases/(default)`,
  );
  const indexes = reports
    .map(({ index }) => ({
      collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)[1],
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1);
  return uniqBy(indexes, nameOf).sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );
}

export async function checkIndexes() {
  const needed = (await neededIndexes()).map(nameOf);
  const declared = declaredIndexes().indexes.map(nameOf);
  const missing = needed.filter(name => !declared.includes(name));
  if (needed.length === 0)
    throw new Error('The emulator reported no index use.');
  if (missing.length > 0)
    throw new Error(
      `${INDEX_FILE} lacks these; run npm run indexes:\n${missing.join('\n')}`,
    );
}
