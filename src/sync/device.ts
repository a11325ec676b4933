import type { Settings } from '@config/settings';
import { watchConnection } from '@services/device/connection';
import { deviceStorage } from '@services/device/storage';
import { joinTabs } from '@services/device/tabs';
import { authPersistence } from '@services/firebase/authPersistence';
import {
  closeBackend,
  firestoreAddress,
  openBackend,
} from '@services/firebase/backend';
import type { MediaStore } from '@services/media/MediaStore';
import type { Device } from './context';
import { signal } from './signal';

/** This phone or browser, connected to the backend that the settings name. */
export function openDevice(settings: Settings, mediaStore: MediaStore | null) {
  const backend = openBackend(settings, authPersistence);
  const online = signal(true);
  const stopWatching = watchConnection(firestoreAddress(settings), online.set);
  const device: Device = {
    backend,
    storage: deviceStorage,
    joinTabs,
    mediaStore,
    online,
    unsavedForms: signal(0),
    now: () => Date.now(),
  };
  return {
    device,
    close() {
      stopWatching();
      return closeBackend(backend);
    },
  };
}
