import type { ChatMessage } from '@models/assistant/records';
import { datedFormat } from './datedFormat';
import { likeliest, warningOf } from './intake/present';
import { lookUpFor } from './lookUp';
import { recall, withPick } from './recall';
import { respond } from './respond';
import { heard } from './turn';
import { registerFor, talkId, type Saying, type Visit } from './visit';

/** Answers a message and stores both sides. Its ids come from the message's, so a resend stores nothing twice. */
export async function say(input: Saying, visit: Visit) {
  const { actor, company, now, data, registers } = visit;
  const saidId = `${actor.id}_${input.messageId}`;
  const replyId = `${saidId}_reply`;
  const lookUp = lookUpFor(actor, data);
  const [recalled, order, register] = await Promise.all([
    recall(input, visit),
    input.orderId ? lookUp.order(input.orderId) : null,
    registerFor(visit),
  ]);
  const memory = withPick(recalled, input, register);
  // A danger that only this pick shows has had no warning yet.
  const unwarned = !recalled.intake?.hazard && memory.intake?.hazard;
  const message = heard(input.text, register);
  const outcome = await respond({
    ...message,
    memory,
    actor,
    register,
    lookUp,
    order,
    assetId: order?.assetId ?? input.assetId,
    format: datedFormat(company, now),
    searchItems: async () => (await registers(data, ['items'], now)).items(),
    replyId,
    requestId: input.messageId,
  });
  const next = { ...memory, question: null, walk: null, ...outcome.memory };

  const pair = await data.commit(draft => {
    draft.prefetch([
      { collection: 'chatMessages', id: replyId },
      { collection: 'assistantTalks', id: talkId(visit) },
    ]);
    const stored = draft.find('chatMessages', replyId);
    if (stored)
      return { said: draft.get('chatMessages', saidId), reply: stored };

    const talk = draft.find('assistantTalks', talkId(visit));
    const at = Math.max(now, (talk?.at ?? 0) + 1);
    const own = { companyId: company.id, userId: actor.id };
    const said: ChatMessage = {
      ...own,
      id: saidId,
      role: 'user',
      text: input.text,
      at,
    };
    const reply: ChatMessage = {
      ...own,
      id: replyId,
      role: 'agent',
      text: outcome.text,
      at: at + 1,
      intent: outcome.intent ?? 'other',
      warning: outcome.warning ?? (unwarned ? warningOf(unwarned) : null),
      draftRequest: outcome.draftRequest ?? null,
      followUp: outcome.followUp ?? null,
      sources: outcome.sources ?? [],
      replies: outcome.replies ?? [],
    };
    draft.save('chatMessages', said);
    draft.save('chatMessages', reply);
    draft.save('assistantTalks', {
      id: talkId(visit),
      companyId: company.id,
      at: reply.at,
      memory: next,
    });
    return { said, reply };
  });
  return {
    ...pair,
    assetTags: likeliest(message.finding).map(({ tag }) => tag),
    selected: register.byId.get(next.assetId ?? '')?.tag ?? null,
  };
}
