export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  inSentence: {
    today: 'at {{time}}',
    adjacentDay: '{{day}} at {{time}}',
    otherDay: 'on {{day}} at {{time}}',
  },
  justNow: 'just now',
  list: {
    and: '{{leadingItems}} and {{lastItem}}',
    or: '{{leadingItems}} or {{lastItem}}',
  },
} as const;
