export interface OutgoingFile {
  /** With its ending, and safe to use in a path. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** A browser downloads the file. A phone opens its share sheet, which the user may dismiss. */
export type SaveFile = (
  file: OutgoingFile,
) => Promise<'downloaded' | 'shared' | 'dismissed'>;
