export const errors = {
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unexpected_response:
    'The Hasp server did not answer. It may be restarting, or this network may need you to sign in.',
  cancelled: 'You were signed out before this finished.',
  storage_failed:
    'This phone could not save it. Free some storage and try again.',
  unknown: 'Something went wrong. Try again.',
  permitMissing: 'This permit was deleted, or you no longer have access to it.',
} as const;
