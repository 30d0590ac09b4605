export const account = {
  title: 'Account',
  server: 'Signed in at {{address}}',
  phone: 'Phone',
  phoneMissing: 'Add a number',
  phoneTitle: 'Your phone number',
  phoneSaved: 'Phone number saved.',
} as const;
