export const permitDetail = {
  title: 'Permit',
  actions: 'Permit actions',
  scanTag: 'Scan tag',
  missing: {
    title: 'This permit is not available',
    message: 'It was deleted, or you are no longer on its crew.',
  },
  sections: {
    label: 'Permit sections',
    points: 'Points',
    people: 'People',
    history: 'History',
  },
  blockers: {
    point_not_locked_one: '{{count}} point to lock',
    point_not_locked_other: '{{count}} points to lock',
    test_pending_one: '{{count}} test to record',
    test_pending_other: '{{count}} tests to record',
    test_failed_one: '{{count}} failed test to repeat',
    test_failed_other: '{{count}} failed tests to repeat',
    scan_required_one: '{{count}} point to confirm at its tag',
    scan_required_other: '{{count}} points to confirm at their tags',
    sentence: '{{blockers}}.',
  },
  status: {
    draftTitle: 'Not released yet',
    draftMessage:
      'The crew can lock and test once an issuer releases this permit.',
    outdatedTitle: 'The LOTO tree has changed',
    outdatedMessage:
      'This draft must be saved with the new points before it is released.',
    blockedTitle: 'Work cannot start yet',
    failedTitle: 'Energy is still present. Keep clear.',
    queuedFailureTitle: 'A test failed on this phone',
    inProgressTitle: 'Work started {{time}}',
    inProgressMessage:
      'Every point stays locked until an issuer ends the work. This phone can warn you of a failed test only while Hasp is open.',
    inProgressNotLive:
      'Without live updates, this phone cannot warn you if the work is stopped.',
    stoppedTitle: 'Work is stopped. Keep clear.',
    stoppedResumable:
      'Every test has passed again. Wait until an issuer resumes the work.',
    restoringTitle: 'Work ended {{time}}',
    restoringMessage:
      'Treat the equipment as live. Remove the locks in the order below.',
    closedTitle: 'Closed {{time}}',
    cancelledTitle: 'Cancelled {{time}}',
    finishedMessage:
      'This permit has no locks on the equipment and allows no work.',
    remainingLocks_one:
      'No work is allowed. {{count}} lock still has to be removed.',
    remainingLocks_other:
      'No work is allowed. {{count}} locks still have to be removed.',
    overdue: 'The planned window ended {{age}}.',
    otherPermitsTitle: 'Also locked for {{numbers}}',
    otherPermitsMessage: 'Leave those locks on. Do not re-energise.',
  },
  ready: {
    title: 'Ready to start',
    live: 'Isolation completed {{time}}',
    staleTitle: 'Last seen ready',
    checking: 'Checking with the server…',
    stale: 'This may no longer be true.',
    locked_one: '{{count}} of {{count}} point locked',
    locked_other: '{{count}} of {{count}} points locked',
    tested_one: '{{count}} of {{count}} zero-energy test passed',
    tested_other: '{{count}} of {{count}} zero-energy tests passed',
    confirmed: 'Every point confirmed',
    untagged_one: '{{count}} point has no tag to scan',
    untagged_other: '{{count}} points have no tag to scan',
  },
  points: {
    reading: '{{code}} read {{reading}}',
    failedReading: '{{code}} failed at {{reading}}',
    passed: '{{code}} passed',
    failed: '{{code}} failed',
    nextTest: 'Next: test {{code}}',
    normalState: 'Normal state: {{normalState}}',
    removed: 'Unlocked',
  },
  people: {
    issuer: 'Issuer',
    assignee: 'Crew',
    formerAssignee: 'No longer on the crew',
    disabled: 'Account disabled',
    noLock: 'No lock of their own',
    currentUser: '{{name}} (you)',
  },
  about: {
    title: 'About this permit',
    shutdownFirst: 'Shut down first',
    shutdown: 'Shutdown instructions',
    restore: 'Return to service',
    treeVersion: 'LOTO tree version {{version}}',
    otherPermits: 'Other permits with locks here',
  },
} as const;
