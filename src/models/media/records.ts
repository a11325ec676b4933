import type { Stored } from '../core/stored';

export const ownerTypes = ['request', 'order', 'asset'] as const;
export type OwnerType = (typeof ownerTypes)[number];
export type FileKind = 'photo' | 'video' | 'document';
export type UploadState = 'pending' | 'uploaded' | 'failed';

export interface Owner {
  ownerType: OwnerType;
  ownerId: string;
}

export interface FileFacts {
  name: string;
  mime: string;
  size: number;
  /** The length of a video. */
  seconds: number | null;
}

export interface Attachment extends Stored, Owner, FileFacts {
  kind: FileKind;
  storageKey: string;
  uploadState: UploadState;
  createdBy: string;
  createdByName: string;
  createdAt: number;
  /** A removed file keeps its record, so that its bytes can be erased from the store afterwards. */
  removedBy: string | null;
}

export interface MediaRecords {
  attachments: Attachment;
}
