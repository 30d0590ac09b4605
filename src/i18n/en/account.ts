export const account = {
  title: 'Account',
  server: 'Signed in at {{address}}',
  email: 'E-mail',
  qualificationsFailed: 'Your qualifications could not be loaded',
  phone: 'Phone',
  phoneMissing: 'Add a number',
  phoneTitle: 'Your phone number',
  phoneSaved: 'Phone number saved',
} as const;
