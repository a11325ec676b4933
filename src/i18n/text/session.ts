import type { SessionRefusal } from '@models/session/codes';
import type { Wording } from '../wording';

export const sessionText = {
  email: 'E-mail',
  emailPlaceholder: 'Your work e-mail',
  password: 'Password',
  newPassword: 'New password',
  currentPassword: 'Current password',
  passwordHint: 'At least 8 characters',
  signedInAs: 'Signed in as {{email}}',
  signIn: {
    title: 'Sign in',
    forgot: 'Forgot password?',
    newHere: 'New here?',
  },
  reset: {
    title: 'Reset your password',
    body: 'We will e-mail you a link to choose a new password. If you were invited, this is also how you get in.',
    send: 'Send reset link',
    sentTitle: 'Check your inbox',
    sent: 'If {{email}} has an account, a link is on its way. Choose a password there, then sign in.',
  },
  create: {
    title: 'Create your company',
    body: 'You will be its first admin.',
    name: 'Your name',
    submit: 'Create company',
  },
  welcome: {
    title: 'Welcome',
    invitedAs: '{{inviterName}} invited you as {{profileName}}',
    join: 'Join',
    decline: 'Decline',
    declineTitle: 'Decline the invitation from {{companyName}}?',
    declineBody: 'They would have to invite you again.',
    free: 'You are not in a company yet. An invitation to this address will appear here, or you can start your own.',
    unverified:
      'Expecting an invitation? Show that this address is yours: open the link that we e-mail you, choose a password, and sign in again.',
    sendLink: 'E-mail me the link',
    linkSent: 'The link is on its way',
  },
  firstPassword: {
    title: 'Choose your password',
    body: 'The password that you were given works only until you choose your own.',
    submit: 'Save and continue',
  },
  deactivated: {
    title: 'Your access is turned off',
    body: 'An admin of your company can restore it. Work that was not sent stays on this device until then.',
  },
  stuck: {
    title: 'Still opening',
    body: 'Your company is not on this device yet, and the server has not answered. We keep trying. Unsent work is kept if you sign out.',
  },
  account: {
    title: 'Account',
    invitedTitle: '{{companyName}} has invited you',
    invited: 'An account is in one company at a time. Leave this one to join.',
    changePassword: 'Change password',
    passwordChanged: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out with unsent work?',
    changes_one: '1 change',
    changes: '{{count}} changes',
    files_one: '1 file',
    files: '{{count}} files',
    body: 'Not sent yet: {{work}}. This stays on the device, unseen by anyone else, until you sign in here again.',
    stay: 'Stay signed in',
  },
  leave: {
    action: 'Leave the company',
    hint: 'Deletes your sign-in for good',
    title: 'Leave the company?',
    body: 'Your sign-in is deleted for good, and any unsent work is lost. The company keeps your name and address with your past work. You can then join or create another company.',
    submit: 'Leave for good',
    done: 'You have left the company',
    done_invited:
      'You have left. Open the link that we e-mailed you to join your new company.',
  },
  defaultProfiles: {
    admin: 'Admin',
    planner: 'Planner',
    technician: 'Technician',
    requester: 'Requester',
    storekeeper: 'Storekeeper',
    manager: 'Manager',
  },
  refusals: {
    wrongPassword: 'That e-mail and password do not match.',
    wrongPassword_current: 'That is not your current password.',
    throttled: 'Too many tries. Wait a few minutes, or reset your password.',
    emailTaken:
      'This e-mail already has an account. Sign in, or use “Forgot password?” to get into it.',
    weakPassword: 'Choose a longer password.',
    disabled: 'This account has been turned off. Ask an admin.',
    alreadyMember: 'This account is already in a company.',
    unverified:
      'Open the link in your e-mail first, to show that this address is yours.',
    invitationGone:
      'This invitation was withdrawn or has lapsed. Ask for a new one.',
    noMailbox: 'This login has no mailbox. Ask an admin for a new password.',
    oneTimePassword:
      'Choose a password of your own, unlike the one that you were given.',
    signInAgain: 'Sign out, then sign in again with your latest password.',
    unsentWork:
      'Some of your work is not sent yet. Send or discard it under Sync first.',
  } satisfies Wording<SessionRefusal>,
};
