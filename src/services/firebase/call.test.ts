import { FirebaseError } from 'firebase/app';
import { refused } from '@models/changes/refusal';
import { reach } from './call';

afterEach(() => jest.useRealTimers());

test('a call with no answer gives up after 15 seconds, and not before', async () => {
  jest.useFakeTimers();
  const settled = jest.fn();
  void reach(() => new Promise(() => {})).then(settled);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(refused('common.timeout'));
});

test.each([
  ['auth/invalid-credential', 'session.wrongPassword'],
  ['auth/too-many-requests', 'session.throttled'],
  ['auth/network-request-failed', 'common.unreachable'],
  ['functions/internal', 'common.unreachable'],
])('%s becomes the refusal %s', async (code, refusal) => {
  expect(
    await reach(() => Promise.reject(new FirebaseError(code, ''))),
  ).toEqual(refused(refusal));
});
