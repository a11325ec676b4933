import type { Intake } from '@models/assistant/records';
import type { Priority } from '@models/orders/terms';
import { deniesRisk } from '../danger/claims';
import { couldHarm, isOminous, isUnsettling } from '../danger/hints';
import { clinicalMachines } from '../equipment/clinical';
import { impliedPriority, statedPriority } from '../reading/urgency';

/** The priority of a fault that shows no certain danger, and what is left to ask about it. */
export function weigh(
  text: string,
  kindId = '',
): Pick<Intake, 'unknown'> & { priority: Priority } {
  const told = statedPriority(text) ?? impliedPriority(text);
  const ominous = isOminous(text);
  const treatsPatients = kindId in clinicalMachines && kindId !== 'bed';
  const priority = told ?? (ominous || treatsPatients ? 'high' : 'medium');
  if (deniesRisk(text)) return { priority, unknown: told ? null : 'urgency' };
  // People say "no hurry" of dangers that they have not recognised.
  if (ominous && told !== 'critical')
    return { priority: 'high', unknown: 'risk' };
  if (isUnsettling(text)) return { priority: told ?? 'high', unknown: 'risk' };
  const settled = told && !(told === 'low' && couldHarm(text));
  return { priority, unknown: settled ? null : 'risk' };
}
