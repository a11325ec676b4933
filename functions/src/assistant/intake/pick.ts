import type { DraftSite, Intake, Memory } from '@models/assistant/records';
import type { Register } from '../register/register';
import { weighedAs } from './weigh';

/** A draft moved to another asset or place, and weighed as a fault of that asset. */
export const movedTo = (site: DraftSite, intake: Intake, register: Register) =>
  weighedAs(register.byId.get(site.assetId ?? '')?.naming.kind?.id, {
    ...intake,
    draft: { ...intake.draft, ...site },
  });

export const holding = (memory: Memory, intake: Intake): Memory => ({
  ...memory,
  intake,
  assetId: intake.draft.assetId,
});
