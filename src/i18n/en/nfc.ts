export const nfc = {
  sheet: {
    scanPrompt: 'Hold the top of your iPhone against the tag.',
    scanSuccess: 'Tag read',
    writePrompt:
      'Hold the top of your iPhone against the tag for {{pointCode}} and keep it still.',
    writeSuccess: 'Tag written and verified',
    protectSuccess: 'Tag protected',
  },
  openSettings: 'Open NFC settings',
  tryAgain: 'Try again',
  holdPhone: {
    title: 'Hold the phone to the tag',
    message:
      'Keep it there until it vibrates. If it is already on the tag, lift it away first.',
  },
  keepStill: {
    title: 'Keep the phone still',
    message: 'Hold it against the tag until it vibrates.',
  },
  pointMissing: {
    title: 'Point not found',
    message: 'It may have been removed from the catalogue.',
  },
  section: {
    title: 'NFC tag',
    installedOn: 'Written on {{date}}',
    noTagHint: 'Workers identify this point by its code.',
    sharedTagHint: 'Workers scan the tag on {{code}} for this test.',
    write: 'Write NFC tag',
    manage: 'Manage tag',
    menuTitle: 'Tag of {{pointCode}}',
    replace: 'Replace tag',
    protect: 'Protect tag',
    retire: 'Retire tag',
    retireTitle: 'Retire the tag of {{pointCode}}?',
    retireMessage:
      'Scanning it will no longer identify {{pointCode}}. Take it off the equipment.',
    retireInUseMessage:
      'Scanning it will no longer identify {{pointCode}}, which is part of {{permitNumbers}}. Write a new tag so that the crew can scan it.',
    retired: 'Tag retired',
  },
  writer: {
    title: 'Write NFC tag',
    position: '{{position}} of {{total}}',
    replace: {
      title: 'Tap the new tag',
      message: 'The current tag stops working once the new one is installed.',
    },
    write: 'Write tag',
    overwrite: 'Overwrite this tag',
    useAnotherTag: 'Use another tag',
    retryBinding: 'Register again',
    skip: 'Skip',
    next: 'Next point',
    finish: 'Finish',
    offline: {
      title: 'Writing a tag needs a connection',
      message:
        'Each tag is registered with the server. Hasp carries on when you are back online.',
    },
    paused: {
      title: 'Ready to write',
      message: 'Press Write tag when you are at the tag.',
    },
    secondTap: {
      title: 'Tap the tag once more',
      message:
        'It has been formatted. Lift the phone away, then hold it to the same tag to verify it.',
    },
    binding: {
      title: 'Registering the tag',
      message: 'You can take the phone away.',
    },
    installed: {
      title: '{{pointCode}} is ready to scan',
      message:
        'Fix the tag at the point, then scan it once to check that it reads there.',
    },
    bindingFailed: {
      title: 'Written, but not registered',
      message:
        'The tag won’t work until it is registered. You don’t need to hold the phone to it again.',
    },
    alreadyBound: {
      title: 'This tag belongs to another point',
      message:
        'It was registered a moment ago, and has now been overwritten. Write it again for that point, and use another tag here.',
    },
    steps: {
      inspect: {
        pending: 'Find a writable tag',
        active: 'Looking for a tag…',
        done: 'Writable tag found',
      },
      write: {
        pending: 'Write the record',
        active: 'Writing the record…',
        done: 'Record written',
      },
      verify: {
        pending: 'Read it back to verify',
        active: 'Reading it back to verify…',
        done: 'Read back and verified',
      },
      bind: {
        pending: 'Register the tag',
        active: 'Registering with the server…',
        done: 'Tag installed',
      },
    },
  },
  summary: {
    title_one: '{{installedCount}} of {{count}} tag installed',
    title_other: '{{installedCount}} of {{count}} tags installed',
    complete: 'Scan each tag once it is mounted.',
    incomplete:
      'Workers identify the skipped points by their codes until they have tags.',
    skipped: 'Skipped',
    writeSkipped_one: 'Write the skipped tag',
    writeSkipped_other: 'Write {{count}} skipped tags',
  },
  protection: {
    title: 'Protect tag',
    intro: {
      title: 'Protect this tag permanently?',
      message:
        'Every phone can still scan it, but nobody can rewrite or erase it.',
    },
    warningTitle: 'This can’t be undone',
    warningMessage:
      'The tag can never be used for a point other than {{pointCode}}.',
    confirm: 'Protect permanently',
    done: {
      title: 'Tag protected',
      message: 'It is now read-only and scans as before.',
    },
    noTag: {
      title: 'No tag to protect',
      message: 'Write a tag for this point first.',
    },
  },
  errors: {
    nfc_unsupported: {
      title: 'This phone has no NFC',
      message: 'It can’t read or write tags. Use a phone with NFC for that.',
    },
    nfc_disabled: {
      title: 'NFC is off',
      message:
        'Switch NFC on in your phone’s settings. Hasp carries on when you come back.',
    },
    cancelled: {
      title: 'Cancelled',
      message: 'Try again when you are at the tag.',
    },
    timeout: {
      title: 'No tag found',
      message:
        'Move the top half of your phone slowly over the tag. Close the camera and take off any thick case.',
    },
    system_busy: {
      title: 'The NFC reader is busy',
      message:
        'Wait a few seconds and try again. If it stays busy, restart the phone.',
    },
    configuration_error: {
      title: 'Hasp isn’t allowed to use NFC',
      message:
        'This copy of the app has no NFC access. Ask your administrator for an update.',
    },
    unknown: {
      title: 'The NFC reader stopped',
      message: 'Try again. If it keeps stopping, restart the phone.',
    },
    tag_lost: {
      title: 'The tag moved away too soon',
      message:
        'Hold the phone against the same tag again, and keep it still until it vibrates.',
    },
    not_ndef: {
      title: 'This tag isn’t formatted',
      message:
        'This phone can’t read or format it. Use a preformatted NTAG213 or NTAG215 tag.',
    },
    unsupported_tag: {
      title: 'This kind of tag isn’t supported',
      message:
        'Hasp needs a tag with a fixed serial number that every phone can read, such as NTAG213 or NTAG215.',
    },
    tag_read_only: {
      title: 'This tag is read-only',
      message:
        'It has been write-protected and can’t be changed. Use a new tag.',
    },
    capacity_too_small: {
      title: 'This tag is too small',
      message:
        'It doesn’t have enough memory for the record. Use an NTAG213 or larger tag.',
    },
    write_failed: {
      title: 'The tag couldn’t be written',
      message:
        'Try again, keeping the phone still. On metal, use an on-metal tag.',
    },
    read_back_mismatch: {
      title: 'The read-back didn’t match',
      message:
        'The tag doesn’t hold this point’s record. Write it again, and discard it if it fails twice.',
    },
    protection_failed: {
      title: 'The tag couldn’t be protected',
      message:
        'Some tags can’t be protected by some phones. Try again, or use another phone.',
    },
    bound_to_other_point: {
      title: 'This tag belongs to {{pointCode}}',
      message:
        'It wasn’t changed. Use another tag, or retire the tag of {{pointCode}} first.',
    },
    other_point_content: {
      title: 'This tag was written for {{pointCode}}',
      message:
        'It isn’t registered as that point’s tag. Overwrite it only if it isn’t mounted at {{pointCode}}.',
    },
    foreign_content: {
      title: 'This tag isn’t blank',
      message:
        'It holds data that Hasp doesn’t recognise. Overwriting erases that data for good.',
    },
    wrong_tag: {
      title: 'That is a different tag',
      message:
        'It wasn’t changed. Try again with the tag that was written for this point.',
    },
  },
} as const;
