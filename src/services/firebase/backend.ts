import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Settings } from '@config/settings';

export function openBackend(
  { firebase, region, emulators }: Settings,
  persistence: Persistence,
  name = 'wrenchwell',
) {
  const app = initializeApp(firebase, name);
  const auth = initializeAuth(app, { persistence });
  // The store is the cache, so the SDK need not keep its own copy of what no listener wants.
  const firestore = initializeFirestore(app, {
    localCache: memoryLocalCache({
      garbageCollector: memoryEagerGarbageCollector(),
    }),
  });
  const functions = getFunctions(app, region);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestore);
    connectFunctionsEmulator(functions, emulators.host, emulators.functions);
  }
  return { app, auth, firestore, functions };
}

export type Backend = ReturnType<typeof openBackend>;

export const closeBackend = ({ app }: Backend) => deleteApp(app);

export const firestoreAddress = ({ emulators }: Settings) =>
  emulators
    ? `http://${emulators.host}:${emulators.firestore}`
    : 'https://firestore.googleapis.com';
