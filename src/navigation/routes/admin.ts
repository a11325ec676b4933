import {
  useUnreadReplies,
  useUnreadThreads,
} from '@viewmodels/support/useThreads';
import type { AdminParams } from '../params/admin';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

const userScreens = () => import('@views/admin/UserScreens');
const profileScreens = () => import('@views/admin/ProfileScreens');
const conversation = async () =>
  (await import('@views/support/SupportScreen')).SupportScreen;

const users = { section: 'Admin', permission: ['user.manage'] } as const;
const profiles = { section: 'Admin', permission: ['profile.manage'] } as const;

export const adminRoutes: RouteTable<AdminParams> = {
  Admin: {
    screen: onDemand(
      async () => (await import('@views/admin/AdminScreen')).AdminScreen,
    ),
    path: 'admin',
    title: 'admin.title',
    permission: [
      'company.manage',
      'user.manage',
      'profile.manage',
      'place.manage',
      'label.export',
    ],
    listHint: 'admin.pick',
    menu: { icon: 'admin', rank: 120 },
  },
  CompanySettings: {
    screen: onDemand(
      async () => (await import('@views/admin/CompanyScreen')).CompanyScreen,
    ),
    path: 'admin/company',
    title: 'admin.links.company.title',
    permission: ['company.manage'],
    section: 'Admin',
  },
  Users: {
    ...users,
    screen: onDemand(
      async () => (await import('@views/admin/UsersScreen')).UsersScreen,
    ),
    path: 'admin/users',
    title: 'admin.links.users.title',
  },
  NewUser: {
    ...users,
    screen: onDemand(async () => (await userScreens()).NewUserScreen),
    path: 'admin/users/new',
    title: 'admin.users.add',
  },
  User: {
    ...users,
    screen: onDemand(async () => (await userScreens()).UserScreen),
    path: 'admin/users/:userId',
    title: 'admin.users.one',
  },
  Profiles: {
    ...profiles,
    screen: onDemand(
      async () => (await import('@views/admin/ProfilesScreen')).ProfilesScreen,
    ),
    path: 'admin/profiles',
    title: 'admin.links.profiles.title',
  },
  NewProfile: {
    ...profiles,
    screen: onDemand(async () => (await profileScreens()).NewProfileScreen),
    path: 'admin/profiles/new',
    title: 'admin.profiles.add',
  },
  Profile: {
    ...profiles,
    screen: onDemand(async () => (await profileScreens()).ProfileScreen),
    path: 'admin/profiles/:profileId',
    title: 'admin.profiles.one',
  },
  Account: {
    screen: onDemand(
      async () => (await import('@views/session/AccountScreen')).AccountScreen,
    ),
    path: 'account',
    title: 'session.account.title',
    permission: 'member',
  },
  Support: {
    screen: onDemand(conversation),
    path: 'support',
    title: 'support.title',
    permission: 'member',
    menu: { icon: 'support', rank: 110, useCount: useUnreadReplies },
  },
  SupportInbox: {
    screen: onDemand(
      async () => (await import('@views/support/InboxScreen')).InboxScreen,
    ),
    path: 'inbox',
    title: 'support.inbox.title',
    permission: ['support.reply'],
    listHint: 'support.inbox.pick',
    menu: { icon: 'inbox', rank: 112, useCount: useUnreadThreads },
  },
  SupportThread: {
    screen: onDemand<AdminParams['SupportThread']>(conversation),
    path: 'inbox/:threadId',
    title: 'support.inbox.thread',
    permission: ['support.reply'],
    section: 'SupportInbox',
  },
};
