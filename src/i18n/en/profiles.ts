export const profiles = {
  title: 'Profiles',
  add: 'Add profile',
  introduction:
    'A profile is what its people are allowed to do. Everyone has one.',
  userCount_zero: 'Nobody yet',
  userCount_one: '{{count}} person',
  userCount_other: '{{count}} people',
  permissions: {
    view: {
      label: 'View',
      description:
        'See every permit, the plant and live status on floor plans.',
    },
    lock: {
      label: 'Lock',
      description:
        'Apply locks on assigned permits. Also needs training and a health certificate.',
    },
    test: {
      label: 'Test',
      description:
        'Record zero-energy tests on assigned permits. Also needs training.',
    },
    issue_permit: {
      label: 'Issue permits',
      description:
        'Create and release permits, assign the crew, and start and end work.',
    },
    manage_catalogue: {
      label: 'Edit the plant',
      description:
        'Change locations, equipment, points, LOTO trees and floor plans, and write tags.',
    },
    manage_users: {
      label: 'Administer',
      description:
        'Manage people, health records, profiles and keys, and override other people’s locks.',
    },
  },
  editTitle: 'Edit profile',
  name: 'Name',
  namePlaceholder: 'Such as Shift supervisor',
  permissionsLabel: 'Permissions',
  permissionsRequired: 'Choose at least one permission.',
  effect_one:
    'A change applies straight away to the {{count}} person with this profile.',
  effect_other:
    'A change applies straight away to the {{count}} people with this profile.',
  ownAccessWarning:
    'You will no longer be an administrator. Only another administrator can undo this.',
  saved: 'Profile saved',
  deletion: {
    action: 'Delete profile',
    inUse: 'Give its people another profile first.',
    title: 'Delete “{{name}}”?',
    message: 'Nobody has this profile. Deleting it can’t be undone.',
    done: 'Profile deleted',
  },
} as const;
