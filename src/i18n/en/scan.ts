export const scan = {
  title: 'Scan',
  permitTitle: 'Scan tag',
  scanTag: 'Scan tag',
  scanAgain: 'Scan again',
  chooseManually: 'Choose the point from a list',
  syncAndRetry: 'Sync and check again',
  viewPoint: 'View {{code}}',
  otherPoint: 'This is {{scannedCode}}, not {{intendedCode}}.',
  manualHint:
    'You can choose the point from a list instead. Its tag must still be scanned before work can start.',
  listening: {
    title: 'Hold the phone to the tag',
    message: 'Keep it still until it vibrates. Scanning also works offline.',
  },
  idle: {
    title: 'Ready to scan',
    message: 'Press Scan tag, then hold the top of the phone against the tag.',
  },
  intendedPoint: {
    sharedTag: 'Scan the tag on {{code}}',
    untagged: '{{code}} has no tag to scan',
    untaggedMessage: 'Check the code on the device itself before you continue.',
    continue: 'Continue to {{code}}',
  },
  manual: {
    title: 'Choose a point',
    loading: 'Loading the points saved on this phone…',
    noPoints:
      'No points are saved on this phone yet. Connect to the server to download them.',
  },
  chooser: {
    title: 'Which permit is this for?',
    message:
      '{{code}} is in {{count}} of your permits. Each permit needs its own locks and tests.',
  },
  notInPermit: {
    title: 'Wrong point',
    subtitle: '{{code}} is not in this permit',
    message: 'Do not operate it. Locking it will not make your work safe.',
    scanned: '{{code}} belongs to',
    expected: '{{number}} is for',
    advice:
      'If this point does feed your equipment, call the issuer before anyone starts.',
  },
  failures: {
    unregistered: {
      title: 'Tag not registered',
      message:
        'No point in the catalogue has this tag. If it was installed just now, sync. Otherwise tell a safety planner.',
    },
    blank: {
      title: 'This tag is blank',
      message:
        'Nothing has been written to it. A safety planner can write it from the point’s page.',
    },
    foreign: {
      title: 'This is not a lockout tag',
      message:
        'It belongs to another system. Look for the lockout tag on the device, and keep cards away from the phone.',
    },
    malformed: {
      title: 'This tag is damaged',
      message:
        'Its record is incomplete. Choose the point from the list, and ask a safety planner to replace the tag.',
    },
    uid_mismatch: {
      title: 'This tag is a copy or was retired',
      message:
        'It names {{code}}, but it is not that point’s registered tag. Do not rely on it. Tell a safety planner.',
    },
    archived: {
      title: '{{code}} is archived',
      message:
        'This point is no longer used for isolation. Ask a safety planner which point replaces it.',
    },
    catalogue_missing: {
      title: 'Catalogue not downloaded yet',
      message:
        'Hasp needs it to recognise this tag. Connect to the server and sync.',
    },
  },
} as const;
