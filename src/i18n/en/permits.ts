export const permits = {
  stopWork: 'Stop work',
  lastSeenReady: 'Last seen ready',
  isolatedCount: '{{testedCount}} of {{pointCount}} isolated',
  remainingLockCount_one: '{{count}} lock to remove',
  remainingLockCount_other: '{{count}} locks to remove',
  until: 'Until {{time}}',
  overdue: 'Was due {{time}}',
  call: 'Call {{name}}',
  callFailed: 'This device cannot place calls. The number is {{phone}}.',
  unknownPerson: 'Unknown person',
  omittedPoints: {
    title_one: '{{count}} energy point is left out',
    title_other: '{{count}} energy points are left out',
    tree_one:
      'The published LOTO tree does not lock {{codes}}, so permits leave it live.',
    tree_other:
      'The published LOTO tree does not lock {{codes}}, so permits leave them live.',
    permit_one: 'This permit does not lock {{codes}}. Treat it as live.',
    permit_other: 'This permit does not lock {{codes}}. Treat them as live.',
  },
  list: {
    title: 'Permits',
    create: 'New permit',
    searchLabel: 'Search permits',
    searchPlaceholder: 'Number, title or equipment',
    filterLabel: 'Permit state',
    open: 'Open',
    empty: {
      open: {
        title: 'No open permits',
        message:
          'A permit appears here from its release until its last lock comes off.',
      },
      draft: {
        title: 'No drafts',
        message: 'A new permit waits here until an issuer releases it.',
      },
      isolating: {
        title: 'Nothing is being isolated',
        message:
          'Permits appear here while the crew locks and tests their points.',
      },
      ready: {
        title: 'Nothing is ready to start',
        message: 'A permit is ready once every point is locked and tested.',
      },
      in_progress: {
        title: 'No work in progress',
        message: 'Permits appear here once an issuer starts the work.',
      },
      restoring: {
        title: 'Nothing is being restored',
        message:
          'Permits appear here after the work ends, while the locks come off.',
      },
      closed: {
        title: 'No closed permits',
        message: 'A permit closes when its last lock is removed.',
      },
      cancelled: {
        title: 'No cancelled permits',
        message:
          'Permits that were called off before the work started appear here.',
      },
    },
  },
  crew: {
    title: 'Crew',
    add: 'Add people',
    remove: 'Remove {{name}}',
    empty: 'Only the people on the crew can lock and test.',
    required: 'Add at least one person.',
    tooMany: 'A permit can have at most {{maxCount}} people.',
    canLock: 'May lock {{energyTypes}}',
    canLockAll: 'May lock every point',
    canLockNone: 'May not lock any of these points today',
    mayTestOnly: 'May test, but not lock',
    noLocker: 'Nobody on the crew may lock {{energyTypes}} points.',
    noTester: 'Nobody on the crew may test {{energyTypes}} points.',
    uncoveredTitle: 'Add someone who is qualified',
    eligibilityUnknown: 'Qualifications could not be checked',
  },
} as const;
