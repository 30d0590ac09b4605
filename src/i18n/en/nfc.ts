export const nfc = {
  sheet: {
    scanPrompt: 'Hold the top of your iPhone against the tag.',
    scanSuccess: 'Tag read',
    writePrompt:
      'Hold the top of your iPhone against the tag for {{pointCode}} and keep it still.',
    writeSuccess: 'Tag written and verified',
    protectSuccess: 'Tag protected',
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
        'It hasn’t enough memory for the record. Use an NTAG213 or larger tag.',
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
