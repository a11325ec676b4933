interface OutgoingFile {
  /** With its ending, and safe to use in a path. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** A browser downloads the file. A phone opens its share sheet, which the user may dismiss. */
export type SaveFile = (
  file: OutgoingFile,
) => Promise<'downloaded' | 'shared' | 'dismissed'>;

export interface IncomingFile {
  name: string;
  /** Known before reading, so that a huge file is refused unread. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** Gives null if the user backs out. */
export type PickSpreadsheet = () => Promise<IncomingFile | null>;

export type FontFiles = Record<'regular' | 'bold', Uint8Array>;
