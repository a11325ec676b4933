export interface AdminParams {
  Admin: object;
  CompanySettings: object;
  Users: object;
  NewUser: object;
  User: { userId: string };
  Profiles: object;
  NewProfile: object;
  Profile: { profileId: string };
  Account: object;
  /** A thread's id is its user's. */
  Support: { threadId?: string };
  SupportInbox: object;
  SupportThread: { threadId: string };
}
