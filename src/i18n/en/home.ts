export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  counts: {
    openPermits_one: 'Open permit',
    openPermits_other: 'Open permits',
    tasks_one: 'Task to do',
    tasks_other: 'Tasks to do',
    myLocks: 'My locks',
    inProgress: 'In progress',
    failed: 'Test failed',
  },
  shortcuts: {
    scan: 'Scan',
    newPermit: 'New permit',
    myLocks: 'My locks',
    floorPlan: 'Floor plan',
    catalogue: 'Catalogue',
  },
  tasks: {
    heading: 'Your next steps',
    showMore: 'Show more',
    lock: 'Lock {{name}}',
    test: 'Test {{name}}',
    retest: 'Retest {{name}}',
    confirm: 'Confirm {{name}} by scan',
    remove: 'Remove your lock from {{name}}',
    resolveStop: 'Resume or end work on {{name}}',
    reviewFailure: 'Check failed test on {{name}}',
    start: 'Start work on {{name}}',
    extend: 'Extend the permit for {{name}}',
    release: 'Release permit for {{name}}',
    expectedReading: 'Expect {{reading}}',
    ineligible: 'You can’t do this: {{reason}}',
  },
  permits: {
    own: 'Your permits',
    plant: 'Across the plant',
  },
  empty: {
    workerTitle: 'Nothing to do right now',
    workerMessage:
      'When an issuer assigns you to a permit, your next steps appear here.',
    plantTitle: 'No open permits',
    plantMessage: 'Permits appear here as soon as they are released.',
    issuerMessage: 'Create a permit to isolate equipment for a job.',
    createPermit: 'Create a permit',
  },
  alerts: {
    heading: 'Needs your attention',
    openPermit: 'Open permit',
    workStopped: 'Work is stopped on {{equipmentCode}}',
  },
  override: {
    title: 'Your lock on {{pointCode}} was removed',
    message: '{{name}} removed it and gave this reason: {{reason}}',
    instruction:
      'It no longer protects you. Do not work on this equipment until you have spoken to the issuer.',
  },
} as const;
