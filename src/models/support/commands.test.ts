import { newId } from '@services/device/ids';
import { memoryPlant } from '../../../test/kit/staffedPlant';
import { unreadBy } from './unread';

let plant, threadId;
beforeEach(async () => {
  plant = await memoryPlant();
  threadId = plant.t1.id;
  await plant.t1.does('support.ask', {
    messageId: newId(),
    text: 'How do I print a label?',
  });
});

const answer = (person = plant.admin) =>
  person.tries('support.answer', {
    messageId: newId(),
    threadId,
    text: 'From the asset.',
  });
async function unread() {
  const thread = await plant.read('supportThreads', threadId);
  return {
    user: unreadBy(thread, 'user'),
    support: unreadBy(thread, 'support'),
  };
}

test('a question tells those who answer support, and the reply tells who asked', async () => {
  await answer();
  expect(plant.all('supportMessages')).toMatchObject([
    { seq: 1, from: 'user', userId: threadId, authorName: 'Ravi Kumar' },
    { seq: 2, from: 'support', userId: threadId, authorName: 'Ada Moss' },
  ]);
  expect(plant.all('notices')).toMatchObject([
    { kind: 'support.asked', to: { permission: 'support.reply' } },
    {
      kind: 'support.answered',
      to: { userIds: [threadId] },
      topic: { kind: 'support', id: threadId },
    },
  ]);
});

test('a read mark that arrives late leaves newer messages unread', async () => {
  await answer();
  await answer();
  await plant.t1.does('support.markRead', { threadId, count: 1 });
  expect(await unread()).toEqual({ user: 1, support: 1 });

  await plant.t1.does('support.markRead', { threadId, count: 99 });
  await plant.t1.does('support.markRead', { threadId, count: 1 });
  await answer();
  expect(await unread()).toEqual({ user: 1, support: 1 });
});

test('a colleague can neither answer nor mark a thread, and nobody answers their own', async () => {
  expect(await answer(plant.planner)).toBe('common.notAllowed');
  expect(
    await plant.planner.send('support.markRead', { threadId, count: 1 }),
  ).toMatchObject({
    refusal: { code: 'common.notAllowed' },
    records: [],
  });
  threadId = plant.admin.id;
  await plant.admin.does('support.ask', { messageId: newId(), text: 'Hello?' });
  expect(await answer()).toBe('common.notAllowed');
});

test('a blank message is refused', async () => {
  expect(
    await plant.t1.tries('support.ask', { messageId: newId(), text: ' \n' }),
  ).toBe('common.invalid');
});
