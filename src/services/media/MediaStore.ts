export interface MediaFile {
  /** A file:// address on a phone, an object URL in a browser. `fetch` reads either. */
  uri: string;
  mime: string;
  size: number;
}

/** Where attachments are kept. The deployer supplies one: see docs/attachments.md. */
export interface MediaStore {
  /** Resolves only once every byte is safe. It may be called again for the same key. */
  put(file: MediaFile, key: string): Promise<void>;
  /** An address that gives the bytes with no further headers. */
  getUrl(key: string): Promise<string>;
  /** Succeeds also when there is nothing under the key. */
  remove(key: string): Promise<void>;
}
