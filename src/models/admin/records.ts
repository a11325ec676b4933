import type { Permission } from '../access/permissions';
import type { FormerCost } from '../core/formerCosts';
import type { Stored } from '../core/stored';

export interface Company extends Stored {
  name: string;
  createdAt: number;
  timeZone: string;
  currency: string;
  /** The hourly costing rate of anyone without their own. */
  laborRate: number;
  formerRates?: FormerCost[];
  formatVersion: number;
}

export interface Profile extends Stored {
  name: string;
  parentId: string | null;
  permissions: Permission[];
}

/** What everyone in the company may know of a user. */
export interface Colleague extends Stored {
  name: string;
  profileId: string;
  departmentIds: string[];
  active: boolean;
}

export interface User extends Colleague {
  email: string;
  laborRate: number | null;
  formerRates?: FormerCost<number | null>[];
  joinedAt?: number;
  /** Set while a one-time password stands. The account has no claims until it is replaced. */
  passwordIssuedAt?: number | null;
  /** Sign-ins from before this were made with an earlier password, and no longer count. */
  signInsFrom?: number;
  /** They deleted their sign-in, so the record only keeps their name in the history. */
  left?: boolean;
}

/** The place in the company that a newcomer is given. */
export type Post = Pick<
  User,
  'name' | 'profileId' | 'departmentIds' | 'laborRate'
>;

export interface Invitation extends Stored, Post {
  email: string;
  invitedAt: number;
  inviterId: string;
}

export interface AdminRecords {
  companies: Company;
  profiles: Profile;
  users: User;
  colleagues: Colleague;
  invitations: Invitation;
}
