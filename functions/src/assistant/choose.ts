import { mayRead } from '@models/access/reads';
import type { CheckedCallInput } from '@models/calls/catalogue';
import { refuse } from '@models/changes/refusal';
import { siteFor } from '@models/orders/site';
import { holding, movedTo } from './intake/pick';
import { warningOf } from './intake/present';
import { registerFor, talkId, type Visit } from './visit';

/** Puts the asset or place that the user picked on a draft, where it stands in the chat. */
export async function choose(
  { messageId, ...picked }: CheckedCallInput<'assistant.choose'>,
  visit: Visit,
) {
  const register = await registerFor(visit);
  return visit.data.commit(draft => {
    const { actor } = visit;
    const message = draft.find('chatMessages', messageId);
    if (message?.userId !== actor.id || !message.draftRequest)
      refuse('common.notFound');
    const collection = picked.assetId ? 'assetCards' : 'locations';
    const id = picked.assetId ?? picked.locationId ?? refuse('common.invalid');
    if (!mayRead(actor, collection, draft.get(collection, id)))
      refuse('common.notAllowed');

    const { departmentId, departmentName, ...site } = siteFor(draft, picked);
    const talk = draft.get('assistantTalks', talkId(visit));
    const open = talk.memory.intake?.cardId === messageId && talk.memory.intake;
    // An earlier card can still be confirmed, so it is weighed too.
    const before = open || {
      draft: message.draftRequest,
      cardId: messageId,
      hazard: null,
      unknown: null,
      ruledOutIds: [],
    };
    const intake = movedTo(site, before, register);
    if (open)
      draft.save('assistantTalks', {
        ...talk,
        memory: holding(talk.memory, intake),
      });
    draft.save('chatMessages', {
      ...message,
      draftRequest: intake.draft,
      ...(intake.hazard && {
        warning: warningOf(intake.hazard),
        followUp: null,
        replies: [],
      }),
    });
    return null;
  });
}
