export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  upToDate: 'Everything is up to date',
  savedOnPhone: 'Saved on this phone',
  seeInstructions: 'See what to do',
  unsentFailure: 'The failed test at {{pointCode}} is not sent',
  failedTitle: 'The last sync failed',
  summary: {
    attention_one: '{{count}} action needs your attention',
    attention_other: '{{count}} actions need your attention',
    pending_one: '{{count}} action waiting to send',
    pending_other: '{{count}} actions waiting to send',
    sent: 'Everything is sent',
  },
  sent: {
    online: 'The server has every lock and test that you recorded here.',
    offline:
      'You can still scan, lock and test. It is saved on this phone and sent when you are back online.',
  },
  pending: {
    heading: 'Waiting to send',
    onPermit_one:
      '{{count}} action is pending sync. The server has not counted it yet.',
    onPermit_other:
      '{{count}} actions are pending sync. The server has not counted them yet.',
    offlineCaption:
      'Saved on this phone. They are sent in order as soon as you are back online.',
    onlineCaption:
      'Saved on this phone. Keep Hasp open until the server has answered.',
  },
  conflict: {
    heading: 'Needs your attention',
    titles: {
      numberedLock: 'Lock {{lockNumber}} was not accepted',
      lock: 'Your lock was not accepted',
      test: 'Your test was not accepted',
      remove: 'Your lock removal was not accepted',
      confirm_point: 'Your scan was not accepted',
      recordedFailure: 'Your failed test needs follow-up',
      failure: 'Your failed test was not accepted',
    },
    stateChanges: {
      draft: 'The permit is a draft again.',
      isolating:
        'The permit went back to isolation {{time}}, before this was sent.',
      ready: 'The permit became ready {{time}}, before this was sent.',
      in_progress: 'Work started {{time}}, before this was sent.',
      restoring: 'Work ended {{time}}, before this was sent.',
      closed: 'The permit was closed {{time}}, before this was sent.',
      cancelled: 'The permit was cancelled {{time}}, before this was sent.',
    },
    instructions: {
      lock: 'Your padlock may still be on {{pointCode}}. Speak to the issuer, then take it off.',
      activePermitLock:
        'Your padlock may still be on {{pointCode}}, but it does not count as a lock. Speak to the issuer, then lock again or take it off.',
      acceptedLock:
        'You do have a recorded lock on {{pointCode}}. Leave that padlock on.',
      test: 'The reading does not count. Check the permit before you test again.',
      remove: 'Check My locks. If the lock is still listed, tell the issuer.',
      confirm_point: 'Check the permit, and scan the tag again if it asks.',
      recordedFailure:
        'The failure is on record. Warn the crew and call the issuer.',
      failure:
        'The failure is not on record. Warn the crew and call the issuer.',
    },
    recordRemoval: 'I have taken it off',
    keepPadlock: 'Leave it on for now',
    removalRecorded: 'Removal from {{pointCode}} recorded',
    padlockKept: 'The padlock stays listed in My locks.',
  },
  unreadable: {
    title: 'A saved action could not be read',
    message: 'Something you recorded on this phone may not have been sent.',
    instruction:
      'Compare your padlocks and tests with your permits, and record what is missing.',
  },
  offlineUse: {
    heading: 'Your permits on this phone',
    ready: 'Available offline',
    downloading: 'Saving for offline use…',
    incomplete: 'Not fully saved for offline use',
  },
  reminders: {
    channel: 'Reminders',
    deniedTitle: 'Reminders are off',
    deniedMessage:
      'Allow notifications to be reminded of steps to do, unsent actions and locks left on.',
    openSettings: 'Open settings',
    titles: {
      pendingTasks_one: '{{count}} step is waiting for you',
      pendingTasks_other: '{{count}} steps are waiting for you',
      unsentActions_one: '{{count}} action has not been sent',
      unsentActions_other: '{{count}} actions have not been sent',
      unsentFailure: 'A failed test has not been sent',
      overdueLocks_one: 'Your lock is still on',
      overdueLocks_other: '{{count}} of your locks are still on',
    },
    bodies: {
      pendingTasks: '{{permit}}. Open the permit to carry on.',
      unsentActions: '{{permit}}. Open Hasp where you have a signal.',
      unsentFailure:
        '{{permit}}. Nobody else knows yet. Stop the work and call the issuer.',
      overdueLocks:
        '{{permit}} is past its planned end. Check with the issuer before you leave the site.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Hasp?',
    message: 'You will need a connection and your password to sign in again.',
    unsentFailure: 'A failed test has not been sent. Call the issuer first.',
    pending_one:
      '{{count}} action has not been sent, so nobody else knows about it. It stays on this phone until you sign in here again.',
    pending_other:
      '{{count}} actions have not been sent, so nobody else knows about them. They stay on this phone until you sign in here again.',
    attention_one: '{{count}} action still needs your attention in Sync.',
    attention_other: '{{count}} actions still need your attention in Sync.',
  },
} as const;
