import type { Intake } from '@models/assistant/records';
import { priorities, type Priority } from '@models/orders/terms';
import { deniesRisk } from '../danger/claims';
import { hazardIn } from '../danger/hazards';
import { couldHarm, isOminous, isUnsettling } from '../danger/hints';
import { clinicalMachines } from '../equipment/clinical';
import { plain } from '../language/terms';
import { answerOnRisk } from '../reading/risk';
import {
  impliedPriority,
  setsPriority,
  statedPriority,
} from '../reading/urgency';

type Weight = Pick<Intake, 'hazard' | 'unknown'> & { priority: Priority };

interface Reading {
  kindId?: string;
  /** The message tells of the fault, and is not only an answer. */
  described?: boolean;
  /** It corrects the draft, so its "no" is not about risk. */
  corrects?: boolean;
}

const isBelow = (one: Priority, other: Priority) =>
  priorities.indexOf(one) < priorities.indexOf(other);

/** A draft's danger and priority after a message, and what is left to ask. A first message has no `before`. */
export function weigh(
  text: string,
  { kindId = '', described = true, corrects = false }: Reading,
  before?: Intake,
): Weight {
  const asked = before?.unknown === 'risk';
  const answer = asked ? answerOnRisk(text) : null;
  const hazard =
    hazardIn(text, described ? kindId : undefined) ??
    before?.hazard ??
    (answer === 'yes' ? 'injury' : null);
  if (hazard) return { hazard, priority: 'critical', unknown: null };

  const unlessLower = (priority: Priority | null) =>
    priority && before && isBelow(priority, before.draft.priority)
      ? null
      : priority;
  const stated = statedPriority(text);
  const told =
    (described && !setsPriority(text) ? unlessLower(stated) : stated) ??
    unlessLower(impliedPriority(text));
  const safe = deniesRisk(text) || (answer === 'no' && !corrects);
  const worrying = safe ? isOminous(text) : isUnsettling(text);
  const treatsPatients = kindId in clinicalMachines && kindId !== 'bed';
  const priority =
    told ??
    unlessLower(worrying ? 'high' : null) ??
    before?.draft.priority ??
    (treatsPatients ? 'high' : 'medium');
  const open = before ? before.unknown : 'risk';

  if (safe) {
    const settled = told || !open || priority === 'low';
    return { hazard, priority, unknown: settled ? null : 'urgency' };
  }
  // People say "no hurry" of dangers that they have not recognised.
  if (isOminous(text) || (asked && isOminous(plain(before.draft.description))))
    return {
      hazard,
      priority: isBelow(priority, 'high') ? 'high' : priority,
      unknown: 'risk',
    };
  if (worrying) return { hazard, priority, unknown: 'risk' };
  const settled = told && !(told === 'low' && couldHarm(text));
  return { hazard, priority, unknown: settled ? null : open };
}

export const withWeight = (
  intake: Intake,
  { priority, ...rest }: Weight,
): Intake => ({
  ...intake,
  ...rest,
  draft: { ...intake.draft, priority },
});

/** Raises a draft by what its asset's kind adds to its words: "it won't stop" is graver of a forklift. */
export function weighedAs(kindId: string | undefined, intake: Intake) {
  const { symptom, description, priority } = intake.draft;
  if (!symptom || intake.hazard) return intake;
  const text = plain(description);
  const weight = weigh(text, { kindId });
  if (weight.hazard) return withWeight(intake, weight);
  const raises =
    intake.unknown &&
    [priority, weigh(text, {}).priority].every(other =>
      isBelow(other, weight.priority),
    );
  return raises
    ? withWeight(intake, { ...weight, unknown: intake.unknown })
    : intake;
}
