import type { SessionRefusal } from '@models/session/codes';
import type { Wording } from '../wording';

export const sessionText = {
  email: 'E-mail',
  emailPlaceholder: 'Your work e-mail',
  password: 'Password',
  signIn: { title: 'Sign in' },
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
    throttled: 'Too many tries. Wait a few minutes, or reset your password.',
    emailTaken: 'This e-mail already has an account. Sign in instead.',
    weakPassword: 'Choose a longer password.',
    disabled: 'This account has been turned off. Ask an admin.',
    alreadyMember: 'This account is already in a company.',
  } satisfies Wording<SessionRefusal>,
};
