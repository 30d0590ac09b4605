export const more = {
  title: 'More',
  work: 'Your work',
  myLocks: 'My locks',
  lockCount_zero: 'No padlocks on equipment',
  lockCount_one: '{{count}} padlock on equipment',
  lockCount_other: '{{count}} padlocks on equipment',
  account: 'Account',
  email: 'E-mail',
  phone: 'Phone',
  server: 'Server',
  version: 'Hasp {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Hasp?',
    message: 'You will need a connection and your password to sign in again.',
    pendingMessage_one:
      '{{count}} action has not been sent, so nobody else knows about it. It stays on this phone until you sign in here again.',
    pendingMessage_other:
      '{{count}} actions have not been sent, so nobody else knows about them. They stay on this phone until you sign in here again.',
  },
} as const;
