import type { Result } from '@models/changes/refusal';
import type { FileFacts } from '@models/media/records';

export interface FileAt extends FileFacts {
  uri: string;
}

/** Photos from the camera and the gallery are scaled down. One chosen as a `file` stays as it is. */
export type FileSource = 'photo' | 'video' | 'gallery' | 'file';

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

/** Deletes every file that picking, viewing or exporting has left outside the app's own folders. */
export type ClearScratchFiles = () => Promise<void>;

export interface FileViewer {
  /** What `handOver` does here. */
  handsOverBy: 'open' | 'download';
  /** Brings a file onto the device, as its recorded type whatever the store calls it. */
  bring(id: string, file: FileAt): Promise<{ uri: string; release(): void }>;
  /** Gives a file that was brought to another app. */
  handOver(file: FileAt): Promise<void>;
}
