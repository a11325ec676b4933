import { z } from 'zod';
import { holds } from '../access/permissions';
import { defineCommand, type Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import { idField, limits, requiredText } from '../core/fields';
import { notify } from '../notifications/notify';
import type { Side, SupportThread } from './records';
import { receivedBy, sideOf } from './unread';

const message = z.object({ messageId: idField, text: requiredText() });
const newMessage = {
  subject: ['supportMessages', 'messageId'],
  creates: true,
} as const;

type Begun = Omit<SupportThread, 'lastText' | 'lastFrom' | 'lastAt'>;

function post(
  scene: Scene,
  thread: Begun,
  from: Side,
  { messageId, text }: z.output<typeof message>,
) {
  const { companyId, userId, written } = thread;
  const { name } = scene.actor;
  const lastText = [...text].slice(0, limits.title).join('');
  scene.save('supportMessages', {
    id: messageId,
    companyId,
    userId,
    seq: written.user + written.support + 1,
    from,
    authorName: name,
    text,
    at: scene.at,
  });
  scene.save('supportThreads', {
    ...thread,
    lastText,
    lastFrom: from,
    lastAt: scene.now,
    written: { ...written, [from]: written[from] + 1 },
  });
  notify(scene, {
    values: { name, text: lastText },
    topic: { kind: 'support', id: userId },
    ...(from === 'user'
      ? {
          kind: 'support.asked',
          to: { permission: 'support.reply', departmentId: null },
        }
      : { kind: 'support.answered', to: { userIds: [userId] } }),
  });
}

export const supportCommands = {
  'support.ask': defineCommand({
    ...newMessage,
    permission: 'member',
    input: message,
    decide(input, scene) {
      const { id, companyId, name } = scene.actor;
      const none = { user: 0, support: 0 };
      const thread = scene.find('supportThreads', id) ?? {
        id,
        companyId,
        userId: id,
        written: none,
        seen: none,
      };
      post(scene, { ...thread, userName: name }, 'user', input);
    },
  }),

  'support.answer': defineCommand({
    ...newMessage,
    permission: ['support.reply'],
    input: message.extend({ threadId: idField }),
    decide(input, scene) {
      if (input.threadId === scene.actor.id) refuse('common.notAllowed');
      post(
        scene,
        scene.get('supportThreads', input.threadId),
        'support',
        input,
      );
    },
  }),

  // It names how many were read, so a mark sent late leaves newer messages unread.
  'support.markRead': defineCommand({
    subject: ['supportThreads', 'threadId'],
    permission: 'member',
    guard: (thread, actor) =>
      thread.userId === actor.id || holds(actor, 'support.reply')
        ? null
        : 'common.notAllowed',
    input: z.object({ threadId: idField, count: z.number().int().min(0) }),
    decide({ threadId, count }, scene) {
      const thread = scene.get('supportThreads', threadId);
      const side = sideOf(threadId, scene.actor.id);
      const seen = Math.max(
        thread.seen[side],
        Math.min(count, receivedBy(thread, side)),
      );
      scene.save('supportThreads', {
        ...thread,
        seen: { ...thread.seen, [side]: seen },
      });
    },
  }),
};
