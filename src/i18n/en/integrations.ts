export const integrations = {
  title: 'Integrations',
  introduction:
    'Other systems reach Hasp with an API key, under the same rules as people.',
  create: 'Create key',
  emptyTitle: 'No API keys yet',
  emptyMessage:
    'Create a key for each system that needs permits and point states.',
  inUse: 'In use',
  revoked: 'Revoked',
  lastUsed: 'Last used {{age}}',
  neverUsed: 'Never used',
  key: 'Key',
  access: 'Access',
  actsAs: 'Acts as',
  createdAt: 'Created',
  createdBy: 'Created by',
  lastUsedAt: 'Last used',
  scopes: {
    read: {
      label: 'Read',
      description: 'See permits and the state of their points.',
    },
    write: {
      label: 'Write',
      description:
        'Act on permits in one person’s name. It can never override a lock.',
    },
  },
  revocation: {
    action: 'Revoke key',
    title: 'Revoke “{{name}}”?',
    message:
      'The system that uses this key loses access at once. This can’t be undone.',
    confirm: 'Revoke',
    done: 'Key revoked',
  },
  form: {
    title: 'New API key',
    name: 'Name',
    namePlaceholder: 'Such as Maintenance system',
    nameHint: 'Appears in permit history.',
    scopesRequired: 'Choose what the key may do.',
    userPlaceholder: 'Choose a person',
    userHint: 'Their profile, training and assignments apply.',
    userRequired: 'Choose the person that the key acts as.',
  },
  created: {
    title: 'Key created',
    copy: 'Copy key',
    warningTitle: 'Copy it now',
    warning: 'Hasp cannot show this key again. Keep it as safe as a password.',
    reference: 'API description',
    leaveTitle: 'Leave without copying the key?',
    leaveMessage: 'It cannot be shown again.',
    leave: 'Leave',
    stay: 'Stay',
  },
} as const;
