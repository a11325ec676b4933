// Import this before any server code: it points the Admin SDK at the emulators.
import { addresses, HOST, PROJECT } from './addresses';

const { ports } = addresses();

Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: PROJECT,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
});
