import { z } from 'zod';
import { defineCall } from '../calls/call';
import { idField, optionalId, requiredText } from '../core/fields';
import type { ChatMessage } from './records';

export const LONGEST_MESSAGE = 1000;

export interface Exchange {
  said: ChatMessage;
  reply: ChatMessage;
  /** The assets that the message may be about, best first, and the one that the talk is now about. */
  assetTags: string[];
  selected: string | null;
}

const permission = ['assistant.use'] as const;

const pick = z.object({
  messageId: idField,
  assetId: optionalId,
  locationId: optionalId,
});

export const assistantCalls = {
  /** Brings the company's index up to date while the user is still typing. */
  'assistant.prepare': defineCall<null>()({
    permission,
    input: z.object({}),
    timeoutMs: 60_000,
  }),

  /** One turn. It gives the user's message and the reply, and the same pair if it is sent again. */
  'assistant.say': defineCall<Exchange>()({
    permission,
    input: z.object({
      messageId: idField.max(100),
      text: requiredText(LONGEST_MESSAGE),
      /** The record that the chat was opened from. */
      orderId: optionalId,
      assetId: optionalId,
      /** Leaves earlier turns out of account. */
      fresh: z.boolean().default(false),
      /** A draft confirmed on the device, whose request may not have arrived yet. */
      confirmedId: optionalId,
      /** The latest choice made on the device, which may not have arrived either. */
      picked: pick.nullable().default(null),
    }),
    timeoutMs: 20_000,
  }),

  /** Sets the asset or place of the draft on a message. */
  'assistant.choose': defineCall<null>()({
    permission,
    input: pick,
  }),
};
