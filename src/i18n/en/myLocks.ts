export const myLocks = {
  title: 'My locks',
  search: 'Lock number, point or permit',
  removeHint: 'Work has ended. Remove your locks in this order.',
  cancelledHint: 'The permit was cancelled. Remove your locks in this order.',
  emptyTitle: 'You have no locks on',
  emptyMessage:
    'Every padlock you apply stays on this list until you record its removal.',
} as const;
