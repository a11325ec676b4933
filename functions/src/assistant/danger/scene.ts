import type { Hazard } from '@models/assistant/records';

/** Things that are harmless apart and dangerous together. A scene counts when all its parts appear, in any order. */
export type Scene = RegExp[];

export type Scenes = Partial<Record<Hazard, Scene[]>>;

export const showsAny = (scenes: Scene[], text: string) =>
  scenes.some(parts => parts.every(part => part.test(text)));

const WHICH =
  '(?: \\d+)?(?: (?:in|on|at|of|by|over|above|under)(?: \\w+){1,4}?)?';
const HELPING =
  '(?: (?:is|are|was|were|has|have|been|got|keeps?|started|just|now|all|\\w+ly|\\w+ and))*';

/** The state is said of the thing itself: "the boom fell", but not "the boom light fell". */
export const befalls = (thing: RegExp, state: RegExp) =>
  new RegExp(`(?:${thing.source})${WHICH}${HELPING} (?:${state.source})`);

export const unless = ({ source }: RegExp) =>
  new RegExp(`^(?!.*(?:${source}))`);

const BREAK =
  '(?:\\||\\b(?:and (?:the|its?|now)|because|due to|after|since|while)\\b)';
const SAME_CLAUSE = `(?:(?!${BREAK}).)*`;

/** The cue, in a clause that does not speak of `other`. */
export const apartFrom = (other: RegExp, cue: RegExp) =>
  new RegExp(
    `(?:^|${BREAK})(?!${SAME_CLAUSE}(?:${other.source}))${SAME_CLAUSE}(?:${cue.source})`,
  );
