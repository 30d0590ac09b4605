export const pointAction = {
  label: 'Point',
  notInPermit: {
    title: 'Not in this permit',
    message: 'This point is not part of the permit. Treat it as live.',
  },
  stepPosition: 'Step {{stepNumber}} of {{stepCount}}',
  order: {
    title: 'Do this step out of order?',
    message:
      'The procedure has “{{step}}” first. The order can matter for safety.',
    confirm: 'Continue anyway',
    cancel: 'Go back',
  },
  steps: {
    lock: 'Lock {{code}}',
    test: 'Test {{code}}',
    confirm: 'Confirm {{code}}',
    remove: 'Remove lock from {{code}}',
  },
  identification: {
    scanned: 'Tag scanned',
    scannedAndEligible: 'Tag scanned · your qualifications are valid',
    notScannedTitle: 'Tag not scanned',
    notScannedMessage: 'Work cannot start until a scan confirms this point.',
    scan: 'Scan the tag',
    untagged: 'No tag here. Check that the label reads {{code}}.',
  },
  otherPermits: {
    lockTitle: 'Also locked for {{permitNumbers}}',
    lockMessage: 'Do not re-energise. Leave those locks on and add your own.',
    removeTitle: 'Do not re-energise',
    removeMessage:
      'This point or its equipment is still locked for {{permitNumbers}}.',
  },
  lock: {
    isolatedState: 'Isolated position: {{state}}',
    lockNumber: 'Your lock number',
    lockNumberPlaceholder: 'As stamped on the padlock',
    submit: 'Apply lock',
  },
  test: {
    subtitle: 'Zero-energy test for {{code}}',
    measuredValue: 'Measured value',
    changeSign: 'Change sign',
    range: 'Passes from {{minimum}} to {{maximum}}',
    exactValue: 'Passes only at {{value}}',
    energyTitle: 'Energy is still present',
    energyMessage:
      'Keep clear of the equipment. Recording this alerts the issuer and blocks the start of work.',
    failureOnly: 'You can report a failed test, but not record a pass.',
    submit: 'Record test',
    submitFailure: 'Record failed test',
    passed: 'Passed',
    failed: 'Failed',
  },
  confirm: {
    scanInstruction:
      'Check that what was recorded without a scan was done at this point.',
    reasonInstruction:
      'Go to the point and check its label, its lock and its test yourself.',
    reason: 'Why can’t the tag be scanned?',
    askIssuer:
      'If the tag is unreadable, a permit issuer other than the person who recorded this can confirm it.',
    submit: 'Confirm point',
  },
  remove: {
    waitInstruction: 'Leave the padlock on until the removal is recorded.',
    normalState: 'Normal position: {{state}}',
    lastLockTitle: 'This is the last lock on the point',
    lastConfirmedLockTitle: 'This is the last confirmed lock on the point',
    lastLockMessage:
      'Its tests are reset. It must be locked and tested again before work can start.',
    lastLockDuringWork:
      'It must stay on until a colleague’s lock is on and confirmed, or the issuer ends the work.',
    submit: 'Remove lock',
    needsConnection:
      'The server must accept this removal before the padlock comes off.',
  },
  override: {
    title: 'This lock belongs to {{name}}',
    message: 'An override is kept in the history, and {{name}} is notified.',
    isOwnerUnable: '{{name}} cannot remove the lock',
    isOwnerClear: '{{name}} is clear of the equipment',
    isContactTried: 'I tried to contact {{name}}',
    checkRequired: 'Confirm this before you override the lock.',
    reason: 'Reason for the override',
    submit: 'Override lock',
  },
  overview: {
    locks: 'Locks',
    noLocks: 'No lock is on this point',
    tests: 'Zero-energy tests',
    addLock: 'Add my lock',
    removeLock: 'Remove {{name}}’s lock',
    rejected: 'Not accepted. It does not count as a lock.',
    unconfirmedTitle: 'Not confirmed by a scan',
    testStates: { pending: 'Not tested', tested: 'Passed', failed: 'Failed' },
    pointDetail: 'About this point',
  },
  result: {
    locked: '{{code}} is locked',
    passed: '{{code}} passed',
    readingSaved: 'Reading saved',
    failed: '{{code}} failed',
    confirmed: '{{code}} is confirmed',
    confirmationSaved: 'Scan saved',
    removed: 'Take the padlock off',
    queuedMessage:
      'Saved on this phone. It counts once the server has accepted it.',
    failedMessage: 'Keep everyone clear. Warn the crew and call the issuer.',
    queuedFailureMessage:
      'Nobody else knows yet. Stop the work and call the issuer.',
    restore: 'Return it to its normal position: {{state}}.',
    restoreUnchecked:
      'This phone could not check for other permits. Ask the issuer before you re-energise.',
    leaveIsolated:
      'Leave the point isolated, and leave every other padlock on.',
    next: 'Next: {{step}}',
    readyTitle: 'Every point is locked and tested',
    readyMessage: 'Wait for the issuer to start the work.',
    closedTitle: '{{permitNumber}} is closed',
    closedMessage: 'That was its last lock.',
  },
  refusal: {
    titles: {
      lock: 'You can’t lock {{code}}',
      test: 'You can’t test {{code}}',
      confirm: 'You can’t confirm {{code}}',
      remove: 'You can’t remove this lock',
    },
    notAccepted: 'Not accepted',
    notRecorded: 'Not recorded',
    notConfirmed: 'Not confirmed by the server',
    consequences: {
      lock: 'Nothing was locked.',
      test: 'Nothing was recorded.',
      confirm: 'Nothing was confirmed.',
      remove: 'Leave the padlock on.',
    },
    rejectedLock:
      'Your padlock is listed, but does not count as a lock. Speak to the issuer, then lock again or remove it.',
    reasons: {
      not_assigned: 'You are not assigned to this permit',
      point_not_locked: '{{code}} is not locked yet',
      not_lock_owner: 'Only {{name}} can remove it',
    },
    advice: {
      not_assigned: 'Ask the issuer to add you.',
      point_not_locked: 'Lock it first, then test.',
      not_lock_owner:
        'If they have left the site, an administrator can override it.',
      training: 'Ask an administrator to record your training.',
      health: 'Ask an administrator to record your new certificate.',
    },
    permission: {
      lock: {
        granted: 'Your profile may apply locks',
        denied: 'Your profile may not apply locks',
      },
      test: {
        granted: 'Your profile may record tests',
        denied: 'Your profile may not record tests',
      },
    },
    training: {
      valid: '{{energyType}} training valid until {{date}}',
      expired: '{{energyType}} training ended on {{date}}',
      missing: '{{energyType}} training not recorded',
    },
    health: {
      valid: 'Health certificate valid until {{date}}',
      expired: 'Health certificate ended on {{date}}',
      missing: 'No health certificate in force',
      unfit: 'Health certificate says unfit for lockout',
    },
    reportEnergy: 'Report energy present',
    tryAgain: 'Try again',
    backToPermit: 'Back to permit',
  },
} as const;
