import type { Stored } from '../core/stored';

export type OwnerType = 'request' | 'order' | 'asset';

export interface Attachment extends Stored {
  ownerType: OwnerType;
  ownerId: string;
  kind: 'photo' | 'video' | 'document';
  name: string;
  mime: string;
  size: number;
  storageKey: string;
  uploadState: 'pending' | 'uploaded' | 'failed';
  createdBy: string;
}

export interface MediaRecords {
  attachments: Attachment;
}
