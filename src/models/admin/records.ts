import type { Permission } from '../access/permissions';
import type { Stored } from '../core/stored';

export interface Company extends Stored {
  name: string;
  createdAt: number;
  timeZone: string;
  currency: string;
  /** The hourly costing rate of anyone without their own. */
  laborRate: number;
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
}

export interface Invitation extends Stored {
  email: string;
  name: string;
  profileId: string;
}

export interface AdminRecords {
  companies: Company;
  profiles: Profile;
  users: User;
  colleagues: Colleague;
  invitations: Invitation;
}
