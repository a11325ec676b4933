import type { Member } from '@models/access/membership';
import type { DeviceStorage, JoinTabs } from '@services/device/ports';
import type { Backend } from '@services/firebase/backend';
import type { MediaStore } from '@services/media/MediaStore';
import type { Tables } from '@store/records';
import type { AppStore } from '@store/store';
import type { Feed } from './feeds/feed';
import type { Feeds } from './feeds/feeds';
import type { Outbox } from './outbox/outbox';
import type { Signal } from './signal';

/** What the app is given at its root. */
export interface Device {
  backend: Backend;
  storage: DeviceStorage;
  joinTabs: JoinTabs;
  mediaStore: MediaStore | null;
  online: Signal<boolean>;
  /** How many forms hold unsaved typing. */
  unsavedForms: Signal<number>;
  now(): number;
}

/** One signed-in member's store, queue and listeners. */
export interface Workspace extends Device {
  store: AppStore;
  outbox: Outbox;
  feeds: Feeds;
  /** The member's profile has changed, and the app has yet to follow. */
  profileWaits: Signal<boolean>;
  /** Sends what can be sent now. */
  flush(): Promise<void>;
  /** Detaches everything. To renew drops the cache, and to wipe drops loose files too. The queue always stays. */
  close(fate: 'keep' | 'renew' | 'wipe'): Promise<void>;
}

/** What one area of the app keeps in step while a member is signed in. */
export interface AreaSync {
  /** Asked again whenever the records change, so it must be quick. */
  feeds?(member: Member, tables: Tables): Feed[];
  /** Starts background work, and gives the function that stops it. */
  start?(workspace: Workspace): () => void;
  /** Erases what the member leaves on the device outside the cache. Queued work stays. */
  forget?(workspace: Workspace): Promise<unknown>;
}
