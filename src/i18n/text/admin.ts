import type { AdminRefusal } from '@models/admin/codes';
import type { Wording } from '../wording';
import { permissionText } from './adminPermissions';

export const adminText = {
  title: 'Admin',
  pick: 'Pick what you want to manage.',
  needsConnection: 'Changes here need a connection.',
  groups: { people: 'Company and people', plant: 'Places and data' },
  links: {
    company: {
      title: 'Company settings',
      hint: 'Name, time zone, currency, labor rate',
    },
    users: { title: 'Users', hint: 'Invite people and set their access' },
    profiles: { title: 'Profiles', hint: 'What each kind of user may do' },
    departments: { title: 'Departments', hint: 'Who the equipment belongs to' },
    locations: { title: 'Locations', hint: 'Buildings, floors and rooms' },
    labels: { title: 'QR labels', hint: 'Print codes for assets and places' },
    importAssets: { title: 'Import assets', hint: 'From a CSV or Excel file' },
    importStock: { title: 'Import stock', hint: 'From a CSV or Excel file' },
  },
  setup: {
    title: 'Set up {{company}}',
    progress: '{{done}} of {{all}} done',
    next: 'Continue',
    import: 'Import assets',
    department: {
      title: 'Add a department',
      hint: 'Such as Production or Surgery',
    },
    location: {
      title: 'Add a location',
      hint: 'Such as Boiler room or Line 2',
    },
    asset: {
      title: 'Add an asset',
      hint: 'It gets a QR code to print and scan',
    },
    users: {
      title: 'Add your team',
      hint: 'People to report, plan and repair',
    },
  },
  company: {
    one: 'Company',
    card: 'Your company',
    hint: 'These apply to everyone in it.',
    name: 'Company name',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides when each day starts and ends',
    currency: 'Currency',
    laborRate: 'Labor rate per hour',
    laborRateHint: 'For costing orders. It is not anyone’s pay.',
    saved: 'Company settings saved',
    relabel: {
      title: 'Nothing is converted',
      body: 'Every amount already recorded keeps its figure: 100 {{from}} will read 100 {{to}}. Change this only to correct a wrong choice.',
    },
  },
  users: {
    one: 'User',
    add: 'Add user',
    search: 'Name, e-mail or profile',
    show: 'Show',
    views: {
      active: 'Active',
      invited: 'Invited',
      inactive: 'Deactivated',
    },
    empty: {
      active: {
        title: 'No users yet',
        body: 'Add the people who report, plan and repair.',
      },
      invited: {
        title: 'No open invitations',
        body: 'People you invite by e-mail wait here until they join.',
      },
      inactive: {
        title: 'Nobody is deactivated',
        body: 'Open a user to turn off their access. Their history stays.',
      },
    },
    marks: {
      you: 'You',
      lapsed: 'Lapsed',
      oneTime: 'New login',
      left: 'Left',
    },
    invitedAs: '{{email}}\n{{profile}} · invited {{when}}',
    card: 'Who they are',
    cardHint: 'Their profile decides what they may do.',
    name: 'Name',
    emailExample: 'name@company.com',
    way: 'How they sign in',
    ways: { email: 'Invitation', login: 'No mailbox' },
    wayHint_email:
      'They get a password reset e-mail, choose a password, sign in and accept. Tell them to expect it.',
    wayHint_login: 'You get a login and a one-time password to hand over.',
    departments: 'Departments',
    departmentsHint: 'Decides which alerts reach them',
    rate: 'Own labor rate per hour',
    rateHint:
      'Leave empty to use the company’s {{rate}}. Past work keeps its rate.',
    submit_email: 'Send invitation',
    submit_login: 'Create login',
    invited: 'Invitation sent to {{email}}',
    mailFailed:
      'The invitation is saved, but its e-mail was not sent. Send it again from Invited.',
    resend: 'Send again',
    withdraw: 'Withdraw invitation',
    withdrawn: 'Invitation withdrawn',
    saved: '{{name}} was saved',
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateBody:
      'They lose access at once. Their scheduled orders go back to the tray, and running ones are paused. You can restore them later.',
    deactivated: '{{name}} was deactivated',
    inactiveNote: 'This user is deactivated and cannot see or change anything.',
    restore: 'Restore',
    restored: '{{name}} was restored',
    releaseReason: 'The assignee no longer has access',
  },
  login: {
    renew: 'New password',
    renewTitle: 'Issue a new password for {{name}}?',
    renewBody: 'Their present password stops working, and they are signed out.',
    title: 'Login for {{name}}',
    body: 'Hand these over now: the password is not shown again. They then choose their own.',
    email: 'Login, typed as the e-mail',
    password: 'One-time password',
    copy: 'Copy',
    copied: 'Copied',
    notCopied:
      'Copying is not allowed here. Select the text, or write it down.',
    asText: 'Wrenchwell login: {{email}}\nOne-time password: {{password}}',
  },
  profiles: {
    one: 'Profile',
    add: 'New profile',
    intro: 'A profile can never do more than its parent.',
    users_zero: 'No users',
    users_one: '1 user',
    users: '{{count}} users',
    permissions_one: '1 permission',
    permissions: '{{count}} permissions',
    cardHint: 'It can hold only what its parent holds.',
    name: 'Profile name',
    parent: 'Parent profile',
    held: '{{held}} of {{all}}',
    parentLacks: 'Locked: {{name}} does not have this',
    youLack: 'Locked: you do not have this',
    alsoOn: 'Also turns on: {{names}}',
    neededBy_one: 'Needed for: {{names}}',
    neededBy: 'Needed for {{count}} others, which turn off with it',
    saved: '{{name}} was saved',
    losses: {
      title_one: '1 profile loses permissions',
      title: '{{count}} profiles lose permissions',
      body: 'This takes effect at once. Giving them back later restores them only to the profile that you edit.',
      releases:
        'Their scheduled orders go back to the tray, and running ones are paused.',
      confirm: 'Take away and save',
    },
    delete: 'Delete profile',
    deleteTitle: 'Delete {{name}}?',
    deleted: '{{name}} was deleted',
  },
  areas: {
    requests: 'Requests',
    orders: 'Orders and plans',
    assets: 'Assets',
    stock: 'Stock',
    insight: 'Dashboards and assistant',
    admin: 'Administration',
  },
  permissions: permissionText,
  refusals: {
    grantsMore: 'You cannot give more access than you have yourself.',
    holdsMore:
      'You cannot change a user or profile that has more access than you.',
    ownAccess: 'You cannot change your own access. Ask another admin.',
    lastAdmin:
      'You are the only admin. Make someone else an admin first. If there is nobody, add an admin with “No mailbox”.',
    hasLeft:
      'This person left and deleted their sign-in. To bring them back, add them again.',
    alreadyUser: '{{name}} already uses this address here.',
    alreadyUser_inactive:
      '{{name}} has this address and is deactivated. Restore them instead.',
    reservedAddress:
      'This address cannot receive mail. Choose “No mailbox” instead.',
    ownsPassword: 'They reset their own password, with “Forgot password?”.',
    rootFixed:
      'The top profile always holds every permission, and cannot be changed.',
    beyondParent: 'A profile cannot hold more than its parent, {{name}}.',
    incomplete: 'One of these permissions needs another that is turned off.',
    cycle: 'A profile cannot go under itself or one of its own.',
    nameTaken: 'Another profile has this name.',
    tooManyProfiles: 'A company can have {{limit}} profiles at most.',
    hasChildren: 'Move or delete the profiles under this one first.',
    profileInUse:
      'Users or invitations still have this profile, perhaps deactivated ones. Give them another first.',
    currencyFixed:
      'Amounts are already recorded in {{from}}. {{to}} has a different number of decimals, so they would read wrong.',
  } satisfies Wording<AdminRefusal>,
};
