export interface AdminParams {
  Admin: object;
  Account: object;
  /** A thread's id is its user's. */
  Support: { threadId?: string };
}
