import type { Stored } from '../core/stored';
import type { Priority } from '../orders/terms';

/** An asset with its place, or a place alone. */
export interface DraftSite {
  assetId: string | null;
  assetTag: string | null;
  assetName: string | null;
  locationId: string | null;
  locationName: string | null;
}

export interface DraftRequest extends DraftSite {
  /** Fixed when the draft begins, so it makes one request however often it is confirmed. */
  requestId: string;
  /** What is wrong, in the user's words. */
  symptom: string;
  description: string;
  priority: Priority;
  /** The likeliest assets, best first. */
  candidates: DraftSite[];
  discarded: boolean;
}

/** What an answer rests on. */
export interface Source {
  kind: 'order' | 'request' | 'asset' | 'item' | 'plan' | 'guide';
  id: string;
  label: string;
  detail?: string;
}

export type Intent = 'report' | 'question' | 'other';

export interface AgentReply {
  text: string;
  /** How the message that this answers was read. */
  intent: Intent;
  /** What to do about a danger, before anything else. */
  warning: string | null;
  draftRequest: DraftRequest | null;
  /** Asked after the draft. */
  followUp: string | null;
  sources: Source[];
  /** What the user is likely to say next. */
  replies: string[];
}

export interface ChatMessage extends Stored, Partial<AgentReply> {
  userId: string;
  role: 'user' | 'agent';
  text: string;
  at: number;
}

export type Hazard =
  | 'gas'
  | 'fire'
  | 'shock'
  | 'trapped'
  | 'guard'
  | 'brakes'
  | 'lifeSupport'
  | 'release'
  | 'injury';

/** A draft, and what is known of it that its card does not show. */
export interface Intake {
  draft: DraftRequest;
  /** The message that shows its card. */
  cardId: string;
  hazard: Hazard | null;
  /** What is still to be asked about its priority. */
  unknown: 'risk' | 'urgency' | null;
  ruledOutIds: string[];
}

/** What the agent carries from one turn to the next. */
export interface Memory {
  intake: Intake | null;
  /** What "it" means. */
  assetId: string | null;
  /** A question that waits to be told which asset it is about. */
  question: string | null;
  /** The fault last spoken of. */
  symptom: string | null;
  /** The fault last sent, which can still be asked about but is not drafted again. */
  sentSymptom?: string;
  walk: { guideId: string; step: number } | null;
}

export interface Talk extends Stored {
  memory: Memory;
  at: number;
}

/** One slice of a company's search index. */
export interface IndexPart extends Stored {
  parts: number;
  packed: string;
}

export interface AssistantRecords {
  chatMessages: ChatMessage;
  assistantTalks: Talk;
  assistantIndex: IndexPart;
}
