import type { Stored } from '../core/stored';

export type Side = 'user' | 'support';

/** One user's conversation with support. Its id is that user's. */
export interface SupportThread extends Stored {
  userId: string;
  userName: string;
  lastText: string;
  lastFrom: Side;
  lastAt: number;
  /** How many messages each side has written. */
  written: Record<Side, number>;
  /** How many of the other side's messages each side has read. */
  seen: Record<Side, number>;
}

export interface SupportMessage extends Stored {
  /** Whose thread it is in. */
  userId: string;
  seq: number;
  from: Side;
  authorName: string;
  text: string;
  at: number;
}

export interface SupportRecords {
  supportThreads: SupportThread;
  supportMessages: SupportMessage;
}
