export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'just now',
  list: '{{leadingItems}} and {{lastItem}}',
} as const;
