export const passwords = {
  newPassword: 'New password',
  hint: 'At least {{minLength}} characters. Try three random words.',
  tooShort: 'Use at least {{minLength}} characters.',
  change: {
    title: 'Change password',
    current: 'Current password',
    currentRequired: 'Enter your current password.',
    effect:
      'You stay signed in on this phone, and are signed out on any other.',
    done: 'Password changed',
  },
  forgot: {
    link: 'Forgot password?',
    title: 'Forgot password',
    heading: 'Get a code by e-mail',
    message:
      'Enter the address that you sign in with. The code lets you choose a new password.',
    noMail: 'No access to your e-mail? Your administrator can give you a code.',
    submit: 'Send code',
  },
  set: {
    link: 'I have a code',
    title: 'Set password',
    heading: 'Enter your code',
    message: 'It comes in an e-mail from Hasp, or from your administrator.',
    requestedHeading: 'Check your e-mail',
    requestedMessage:
      'If {{email}} has an account, a code is on its way. It lasts one hour.',
    code: 'Code',
    codePlaceholder: 'XXXX-XXXX',
    codeMalformed: 'Enter the {{length}} letters and digits of the code.',
    submit: 'Save and sign in',
  },
  code: {
    resendInvitation: 'Send invitation again',
    sendReset: 'Send password reset',
    mailDescription: 'E-mails a code to set a password',
    mailTitle: 'E-mail a code to {{name}}?',
    mailMessage: 'It goes to {{email}} and lets them choose a password.',
    send: 'Send',
    mailed: 'Code on its way to {{email}}',
    issue: 'Give a code',
    issueDescription: 'To set a password without e-mail',
    title: 'Code for {{name}}',
    warning:
      'Whoever has the code can set the password of this account. Give it to {{name}} only.',
    create: 'Create code',
    copy: 'Copy code',
    instructions:
      'On the sign-in screen, they choose “I\u00A0have a code” and enter it with {{email}}.',
    expiry: 'It works once and expires {{time}}. It is not shown again.',
  },
} as const;
