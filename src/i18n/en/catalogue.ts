export const catalogue = {
  archived: 'Archived',
  tagInstalled: 'Tag installed',
  noTag: 'No tag',
  sharedTag: 'Shared tag',
  zeroEnergyTest: 'Zero-energy test',
  testFor: 'Test for {{code}}',
  passFail: 'Pass or fail',
  limits: '{{expected}} ± {{tolerance}}',
  locksOn_zero: 'No locks on',
  locksOn_one: '{{count}} lock on',
  locksOn_other: '{{count}} locks on',
  hiddenLocks: {
    title: 'There may be locks that you can’t see',
    message: 'Your profile shows only your own permits.',
  },
  notDownloaded:
    'The catalogue is not on this phone yet. Connect to the server to download it.',
  actionsFor: 'Actions for {{name}}',
  commands: {
    archive: {
      action: 'Archive',
      title: 'Archive {{name}}?',
      equipment:
        'It and its points can’t be used in new permits. Its history is kept, and you can restore it.',
      energyPoint:
        'A LOTO tree that contains this point or its tests can’t be used in new permits. You can restore it.',
      testPoint:
        'A LOTO tree that contains this test can’t be used in new permits. You can restore it.',
      inUse: 'It is in use by {{permitNumbers}}.',
      done: '{{name}} archived',
    },
    restore: { action: 'Restore', done: '{{name}} restored' },
    delete: {
      title: 'Delete {{name}}?',
      equipment:
        'Its points and its draft LOTO tree are deleted with it. This can’t be undone.',
      energyPoint: 'Its tests are deleted with it. This can’t be undone.',
      testPoint: 'This can’t be undone.',
      published:
        'It is part of a published LOTO tree, so it can only be archived.',
      done: '{{name}} deleted',
    },
  },
  list: {
    title: 'Equipment',
    searchLabel: 'Search equipment',
    searchPlaceholder: 'Code, name or location',
    filterLabel: 'Filter equipment',
    filters: {
      all: 'All {{count}}',
      underPermit: 'Under permit {{count}}',
      archived: 'Archived {{count}}',
    },
    empty: {
      all: {
        title: 'No equipment yet',
        editorMessage: 'Add the machines that you lock out.',
        message:
          'Equipment appears here once a safety planner adds it to the catalogue.',
      },
      underPermit: {
        title: 'Nothing is under permit',
        message: 'Equipment appears here while it has an open permit.',
      },
      archived: {
        title: 'Nothing is archived',
        message: 'Equipment that is taken out of the catalogue is kept here.',
      },
    },
  },
  equipment: {
    title: 'Equipment',
    energyPoints: 'Energy points',
    testPoints: 'Test points',
    searchLabel: 'Search points',
    searchPlaceholder: 'Point code or name',
    writeMissingTags_one: 'Write {{count}} missing tag',
    writeMissingTags_other: 'Write {{count}} missing tags',
    writeTestTags: 'Write tags for test points',
    archivedMessage:
      'This equipment is kept for its history. It can’t be used in new permits.',
    notFound: {
      title: 'Equipment not found',
      message: 'It is no longer in the catalogue.',
    },
    noTests: {
      title: 'No tests yet',
      message: 'Each energy point needs a test that proves zero energy.',
    },
    noPoints: {
      title: 'No energy points yet',
      message:
        'A safety planner adds a point for each source of energy that feeds this equipment.',
      editorMessage:
        'Add a point for each source of energy that feeds this equipment.',
    },
    newPermit: 'New permit',
    workStopped: 'Work stopped',
    testFailed: 'A test has failed',
    permitStates: {
      draft: 'Permit in draft',
      isolating: 'Being isolated',
      ready: 'Waiting for work to start',
      in_progress: 'Work in progress',
      restoring: 'Being restored',
      closed: 'Permit closed, still locked',
      cancelled: 'Permit cancelled, still locked',
    },
    tree: {
      title: 'LOTO tree',
      summary_one: 'Version {{version}} · {{count}} step',
      summary_other: 'Version {{version}} · {{count}} steps',
      unpublished: 'Needed for permits',
      published: 'Published',
      draft: 'Draft',
      none: 'None yet',
    },
  },
  point: {
    title: 'Point',
    locks: 'Locks',
    noLocks: 'No locks recorded',
    noLocksMessage: 'Treat this point as energised.',
    permits: 'Open permits',
    position: 'Where to find {{code}}',
    isolation: 'How to isolate',
    test: 'How to test',
    device: 'Device',
    normalState: 'Normal state',
    isolatedState: 'Isolated state',
    expected: 'Expected',
    instrument: 'Instrument',
    tests: 'Zero-energy tests',
    workAtPoint: 'Lock, test or unlock',
    belongsTo: 'Belongs to',
    notEditable: 'An archived point can’t be edited.',
    archivedMessage: 'This point is no longer used for isolation.',
    notFound: {
      title: 'Point not found',
      message: 'It is no longer in the catalogue.',
    },
  },
} as const;
