import type { Stored } from '../core/stored';

export interface ChatMessage extends Stored {
  userId: string;
  role: 'user' | 'agent';
  text: string;
  at: number;
}

export interface AssistantRecords {
  chatMessages: ChatMessage;
}
