export const more = {
  title: 'More',
  myLocks: 'My locks',
  lockCount_zero: 'No padlocks on equipment',
  lockCount_one: '{{count}} padlock on equipment',
  lockCount_other: '{{count}} padlocks on equipment',
  administration: 'Administration',
  descriptions: {
    People: 'Accounts, training and health',
    QualificationTypes: 'What each training covers',
    Profiles: 'Who is allowed to do what',
    Integrations: 'API keys for other systems',
    AuditLog: 'Who changed what, and when',
  },
  version: 'Hasp {{version}}',
} as const;
