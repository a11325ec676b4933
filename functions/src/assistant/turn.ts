import type MiniSearch from 'minisearch';
import type { Format } from '@i18n/format';
import type { Actor } from '@models/access/permissions';
import type { AgentReply, Memory } from '@models/assistant/records';
import type { OrderSummary, ServiceOrder } from '@models/orders/records';
import { plain } from './language/terms';
import type { LookUp } from './lookUp';
import { findAssets, type Finding } from './matching/findAssets';
import type { Register } from './register/register';

/** All that the agent knows when it answers one message. */
export interface Turn {
  said: string;
  /** What was said, made plain. */
  text: string;
  finding: Finding;
  memory: Memory;
  actor: Actor;
  format: Format;
  register: Register;
  lookUp: LookUp;
  searchItems(): Promise<MiniSearch>;
  /** The order and asset that the chat was opened from. */
  order: OrderSummary | ServiceOrder | null;
  assetId: string | null;
  /** The ids that the reply and a new draft will take. */
  replyId: string;
  requestId: string;
}

export const heard = (said: string, register: Register) => ({
  said,
  text: plain(said),
  finding: findAssets(said, register),
});

/** A reply, with what it changes in the memory. */
export interface Outcome extends Partial<AgentReply> {
  text: string;
  memory?: Partial<Memory>;
}

type Piece = string | false | null | undefined;
export const sentences = (...pieces: Piece[]) =>
  pieces.filter(Boolean).join(' ');
export const paragraphs = (...pieces: Piece[]) =>
  pieces.filter(Boolean).join('\n\n');
