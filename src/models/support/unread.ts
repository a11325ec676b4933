import type { Side, SupportThread } from './records';

export const sideOf = (threadId: string, userId: string): Side =>
  threadId === userId ? 'user' : 'support';

export const receivedBy = ({ written }: SupportThread, side: Side) =>
  side === 'user' ? written.support : written.user;

export const unreadBy = (thread: SupportThread, side: Side) =>
  receivedBy(thread, side) - thread.seen[side];
