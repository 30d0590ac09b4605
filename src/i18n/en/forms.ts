export const forms = {
  checkFields: 'Check the marked fields.',
  tooLong: 'Use at most {{maxLength}} characters.',
  nameRequired: 'Enter a name.',
  emailRequired: 'Enter an e-mail address.',
  emailMalformed: 'Enter an address like name@example.com.',
  outdated: 'This may be out of date',
  copied: 'Copied',
} as const;
