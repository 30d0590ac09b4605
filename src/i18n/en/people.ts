export const people = {
  title: 'People',
  add: 'Add person',
  searchLabel: 'Search people',
  searchPlaceholder: 'Name or e-mail',
  filterLabel: 'Show people',
  filters: {
    all: 'All',
    expiring: 'Expiring',
    expired: 'Expired',
    disabled: 'Disabled',
  },
  disabled: 'Disabled',
  invited: 'Invited',
  empty: {
    all: {
      title: 'Add your crew',
      message: 'Everyone who locks, tests or issues permits needs an account.',
    },
    expiring: {
      title: 'Nothing is due',
      message: 'No training or health certificate ends in the next 30 days.',
    },
    expired: {
      title: 'Nothing has expired',
      message:
        'People appear here when their training or health certificate ends.',
    },
    disabled: {
      title: 'No disabled accounts',
      message:
        'When someone leaves, disable their account. Their history stays.',
    },
  },
  person: {
    title: 'Person',
    edit: 'Edit person',
    contact: 'Contact',
    call: 'Call',
    sendMail: 'Send e-mail',
    mailFailed: 'This phone has no mail app. The address is {{email}}.',
    locks: 'Locks on equipment',
    showAllLocks: 'Show all {{lockCount}} locks',
    access: 'Access',
    disabledNotice: {
      title: 'This account is disabled',
      message: '{{name}} cannot sign in.',
    },
    invitedNotice: {
      title: 'Invited',
      message: '{{name}} has not set a password yet.',
      action: 'No e-mail? Give a code',
    },
  },
  disable: {
    action: 'Disable account',
    title: 'Disable {{name}}’s account?',
    message:
      'They are signed out everywhere at once and cannot sign in. Their history and records stay.',
    ownMessage:
      'This is your own account. You will be signed out, and only another administrator can turn it back on.',
    locksTitle_one: '{{count}} lock stays on equipment',
    locksTitle_other: '{{count}} locks stay on equipment',
    locksMessage:
      'Removing a disabled account’s lock takes an administrator’s override.',
    done: '{{name}} can no longer sign in',
  },
  enable: {
    action: 'Enable account',
    title: 'Enable {{name}}’s account?',
    message: 'They can sign in again, with the {{profileName}} profile.',
    done: '{{name}} can sign in again',
  },
  form: {
    createTitle: 'Add person',
    editTitle: 'Edit person',
    name: 'Full name',
    email: 'E-mail',
    inviteHint: 'The invitation goes to this address.',
    emailHint: 'They sign in with this address.',
    phone: 'Phone (optional)',
    phoneHint: 'Colleagues on a permit can call this number.',
    phoneMalformed: 'Enter a number like +44 7700 900123.',
    profile: 'Profile',
    profileRequired: 'Choose a profile.',
    invite: 'Send invitation',
    invited: 'Invitation on its way to {{email}}',
    saved: 'Changes saved',
  },
} as const;
