export interface MediaFile {
  /** A file path on a phone, an object URL in a browser. */
  uri: string;
  mime: string;
  size: number;
}

/** Where attachments are kept. The deployer supplies one. */
export interface MediaStore {
  put(file: MediaFile, key: string): Promise<void>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
