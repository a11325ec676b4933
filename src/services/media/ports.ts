import type { Result } from '@models/changes/refusal';
import type { FileFacts } from '@models/media/records';

export interface FileAt extends FileFacts {
  uri: string;
}

export type FileSource = 'photo' | 'video' | 'gallery' | 'document' | 'any';

export interface FilePicker {
  sources: readonly FileSource[];
  /** Gives no files if the user backs out. */
  pick(source: FileSource): Promise<Result<FileAt[]>>;
}

/** The app's own copies of one user's files, by attachment id. */
export interface FileFolder {
  keep(id: string, file: FileAt): Promise<void>;
  list(): Promise<{ id: string; keptAt: number }[]>;
  uriOf(id: string): Promise<string>;
  drop(id: string): Promise<void>;
}

export type OpenFolder = (name: string) => FileFolder;

export interface FileViewer {
  /** What `handOver` does here. */
  handsOverBy: 'open' | 'download';
  /** Brings a file onto the device, as its recorded type whatever the store calls it. */
  bring(id: string, file: FileAt): Promise<{ uri: string; release(): void }>;
  /** Gives a file that was brought to another app. */
  handOver(file: FileAt): Promise<void>;
}
