/** Durable text by key. A write has reached the disk when its promise resolves. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** How the browser tabs of one user work together. A phone has only itself. */
export interface Tabs<Message> {
  /** Runs work that no other tab runs at the same time. */
  exclusively<Value>(work: () => Promise<Value>): Promise<Value>;
  tellOthers(message: Message): void;
  close(): void;
}

export type JoinTabs = <Message>(
  name: string,
  onMessage: (message: Message) => void,
) => Tabs<Message>;

export type WatchConnection = (
  probeUrl: string,
  onChange: (online: boolean) => void,
) => () => void;
