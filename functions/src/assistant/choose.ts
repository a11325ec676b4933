import { mayRead } from '@models/access/reads';
import type { CheckedCallInput } from '@models/calls/catalogue';
import { refuse } from '@models/changes/refusal';
import { siteFor } from '@models/orders/site';
import { talkId, type Visit } from './visit';

/** Puts the asset or place that the user picked on a draft, where it stands in the chat. */
export const choose = (
  { messageId, ...picked }: CheckedCallInput<'assistant.choose'>,
  visit: Visit,
) =>
  visit.data.commit(draft => {
    const { actor } = visit;
    const message = draft.find('chatMessages', messageId);
    if (message?.userId !== actor.id || !message.draftRequest)
      refuse('common.notFound');
    const collection = picked.assetId ? 'assetCards' : 'locations';
    const id = picked.assetId ?? picked.locationId ?? refuse('common.invalid');
    if (!mayRead(actor, collection, draft.get(collection, id)))
      refuse('common.notAllowed');

    const { departmentId, departmentName, ...site } = siteFor(draft, picked);
    const draftRequest = { ...message.draftRequest, ...site };
    const talk = draft.get('assistantTalks', talkId(visit));
    const { intake } = talk.memory;
    if (intake?.cardId === messageId) {
      draft.save('assistantTalks', {
        ...talk,
        memory: {
          ...talk.memory,
          assetId: site.assetId,
          intake: { ...intake, draft: draftRequest },
        },
      });
    }
    draft.save('chatMessages', { ...message, draftRequest });
    return null;
  });
