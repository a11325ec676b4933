import type { Stored } from '../core/stored';

export interface SupportThread extends Stored {
  userId: string;
}

export interface SupportMessage extends Stored {
  userId: string;
  text: string;
  at: number;
}

export interface SupportRecords {
  supportThreads: SupportThread;
  supportMessages: SupportMessage;
}
