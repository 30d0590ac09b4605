export const permitLifecycle = {
  edit: 'Edit draft',
  updateDraft: 'Update draft',
  delete: {
    action: 'Delete draft',
    title: 'Delete {{number}}?',
    message:
      'The draft “{{title}}” is deleted for everyone. This can’t be undone.',
    dismiss: 'Keep draft',
    done: '{{number}} deleted',
  },
  release: {
    action: 'Release for isolation',
    title: 'Release {{number}}?',
    message:
      'The crew can then lock and test {{equipmentCode}}. The equipment and its points can no longer be changed.',
    dismiss: 'Not yet',
    done: '{{number}} released',
  },
  withdraw: {
    action: 'Withdraw permit',
    title: 'Withdraw {{number}}?',
    message:
      'The locks stay on, but every test must be repeated before work can start. A withdrawn permit can be cancelled.',
    dismiss: 'Keep it ready',
    done: '{{number}} withdrawn',
  },
  cancel: {
    action: 'Cancel permit',
    title: 'Cancel {{number}}?',
    message:
      '“{{title}}” is called off and cannot be reopened. Any locks stay listed until they are removed.',
    dismiss: 'Keep permit',
    done: '{{number}} cancelled',
    withdrawFirst: 'Withdraw the permit first.',
  },
  resume: {
    action: 'Resume work',
    title: 'Resume work on {{number}}?',
    message:
      'Every point of {{equipmentCode}} is locked and tested again. Resume only if you know why the test failed and have checked with the crew.',
    dismiss: 'Keep it stopped',
    done: 'Work resumed on {{number}}',
  },
  reassign: {
    action: 'Change crew',
    save: 'Save crew',
    locksStay: 'The locks of {{names}} stay on until removed.',
    done: 'Crew changed',
  },
  extend: {
    action: 'Extend permit',
    currentEnd: 'The current end is {{time}}.',
    newEnd: 'New end',
    tooEarly: 'Choose a time after the current end.',
    inPast: 'Choose a time in the future.',
    done: 'The permit now ends {{time}}',
  },
  start: {
    action: 'Start work',
    title: 'Start work on {{equipmentCode}}?',
    offline: 'Work cannot start offline. Reconnect first.',
    notLive: 'Waiting for live status from the server.',
    pendingSync: 'Wait until the records on this phone have synced.',
    back: 'Back to permit',
    noLongerReady: 'This permit is no longer ready',
    confirmFirst: 'Confirm the above to start.',
    oldestTest: 'Oldest test: {{code}}, {{age}}',
    everyoneLocked: 'Everyone on the crew has a lock on',
    withoutLock: 'No lock of their own: {{names}}',
    insideWindow: 'Within the planned window',
    beforeWindow: 'Early: planned to start {{time}}',
    afterWindow: 'Late: the planned window ended {{time}}',
    acceptOmitted: 'This work is safe without a lock on {{codes}}',
    omittedReason:
      'If in doubt, do not start. Ask a safety planner to check the LOTO tree.',
    acceptUntagged_one: 'I accept {{count}} point without a tag',
    acceptUntagged_other: 'I accept {{count}} points without a tag',
    untaggedCodes: '{{codes}}: identified by code and photo only.',
    crewContacted: 'I have checked with {{names}}',
    unnamedCrew: 'the crew',
    crewContactedReason:
      'A failed test may be waiting on a phone that is offline.',
    refused: 'Work has not started',
    unknownTitle: 'Outcome unknown. Do not begin.',
    unknownMessage:
      'The server did not answer. Nobody may begin until this permit shows “In progress”.',
    done: 'Work started on {{number}}',
  },
  end: {
    action: 'End work',
    title: 'End work on {{equipmentCode}}?',
    message:
      'The locks can come off after this. Walk round the equipment first.',
    confirmFirst: 'Tick all four to end the work.',
    arePeopleClear: 'Everyone is clear of the equipment',
    areToolsRemoved: 'Tools and materials are out',
    areGuardsFitted: 'Guards are fitted',
    areControlsOff: 'Controls are off or in neutral',
    done: 'Work ended on {{number}}',
  },
  alarm: {
    title: 'Stop work',
    message:
      'Get everyone clear of {{equipmentCode}} now. Leave every lock on.',
  },
} as const;
