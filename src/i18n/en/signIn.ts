export const signIn = {
  tagline: 'Locked. Tested. Then work starts.',
  title: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  submit: 'Sign in',
  notices: {
    badCredentials: {
      title: 'Wrong e-mail or password',
      message: 'Check both and try again.',
    },
    disabled: {
      title: 'This account is disabled',
      message: 'Ask your administrator to turn it back on.',
    },
    unreachable: {
      title: 'Can’t reach the server',
      message: 'Check your connection and the server address, then try again.',
    },
    expired: {
      title: 'Your session has ended',
      message:
        'Sign in again. Anything you recorded offline is still on this phone.',
    },
  },
  server: {
    current: 'Server: {{address}}',
    change: 'Change',
    missing: 'No server set',
    set: 'Set server',
    title: 'Your Hasp server',
    address: 'Server address',
    placeholder: 'hasp.example.com',
    hint: 'Your administrator can give you this.',
    errors: {
      empty: 'Enter the server address.',
      malformed: 'Enter an address like hasp.example.com.',
      insecure:
        'Use an https:// address. An http:// address would not protect your password.',
    },
  },
} as const;
