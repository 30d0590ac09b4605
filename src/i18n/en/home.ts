export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  syncNow: 'Sync now',
  synced: 'Everything is up to date.',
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
    passOrFail: 'Pass or fail',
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
    unsentFailureTitle: 'The failed test at {{pointCode}} is not sent',
    unsentFailureMessage:
      'Nobody else knows yet. Stop the work and call the issuer.',
    unsentTitle_one: '{{count}} action is waiting to be sent',
    unsentTitle_other: '{{count}} actions are waiting to be sent',
    unsentMessage: 'Saved on this phone, and sent when you are back online.',
  },
  override: {
    title: 'Your lock on {{pointCode}} was removed',
    message: '{{name}} removed it and gave this reason: {{reason}}',
    instruction:
      'It no longer protects you. Do not work on this equipment until you have spoken to the issuer.',
  },
  conflict: {
    titles: {
      lock: 'Your lock at {{pointCode}} was not accepted',
      test: 'Your test at {{pointCode}} was not accepted',
      remove: 'Your lock removal at {{pointCode}} was not accepted',
      confirm_point: 'Your scan at {{pointCode}} was not accepted',
      recordedFailure: 'Your failed test at {{pointCode}} needs follow-up',
      failure: 'Your failed test at {{pointCode}} was not accepted',
    },
    instructions: {
      lock: 'Your padlock may still be on {{pointCode}}, but it does not count as a lock. Speak to the issuer before you take it off.',
      test: 'The reading does not count. Check the permit before you test again.',
      remove: 'Check My locks. If the lock is still listed, tell the issuer.',
      confirm_point: 'Check the permit, and scan the tag again if it asks.',
      recordedFailure:
        'The failure is on record. Warn the crew and call the issuer.',
      failure:
        'The failure is not on record. Warn the crew and call the issuer.',
    },
  },
  unreadable: {
    title: 'A saved action could not be read',
    message: 'Something you recorded on this phone may not have been sent.',
    instruction:
      'Compare your padlocks and tests with your permits, and record what is missing.',
  },
  acknowledge: 'I understand',
} as const;
