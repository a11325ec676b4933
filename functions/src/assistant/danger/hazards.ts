import type { Hazard } from '@models/assistant/records';
import { careScenes } from './careScenes';
import { claimsIn } from './claims';
import { escapeScenes } from './escapeScenes';
import { injuryScenes } from './injuryScenes';
import { machineScenes } from './machineScenes';
import { showsAny, type Scene } from './scene';
import { signs } from './signs';

const scenes: Record<Hazard, Scene[]> = {
  ...escapeScenes,
  ...machineScenes,
  injury: injuryScenes,
  lifeSupport: careScenes,
};
const hazards = Object.keys(scenes) as Hazard[];

/** The kind of danger that a plain text describes, if any. */
export function hazardIn(text: string, kindId?: string): Hazard | null {
  // The kind stands in for a make or a tag: "the Transit" is a van.
  const told = claimsIn(kindId ? `${kindId} | ${text}` : text);
  const claimed = kindId ? told.replace(/^.*? \| /, '') : told;
  return (
    signs.find(([, cues]) => cues.test(claimed))?.[0] ??
    hazards.find(hazard => showsAny(scenes[hazard], told)) ??
    null
  );
}
