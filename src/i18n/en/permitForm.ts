export const permitForm = {
  createTitle: 'New permit',
  editTitle: 'Edit draft',
  title: 'Title',
  titlePlaceholder: 'What work is to be done?',
  description: 'Description',
  equipment: 'Equipment',
  equipmentPlaceholder: 'Choose equipment',
  noTree: 'No published LOTO tree',
  noEquipment:
    'The catalogue has no equipment yet. Ask a safety planner to add it.',
  plannedStart: 'Planned start',
  plannedEnd: 'Planned end',
  save: 'Save draft',
  points: {
    summary: '{{points}} and {{tests}}',
    source: 'From version {{version}} of the LOTO tree',
    more_one: 'and {{count}} more point',
    more_other: 'and {{count}} more points',
  },
  outdatedTree: {
    title: 'The LOTO tree has changed',
    message:
      'Saving replaces this draft’s points with those of version {{version}}.',
  },
  errors: {
    titleRequired: 'Say what work is to be done.',
    equipmentRequired: 'Choose the equipment to isolate.',
    noTree:
      'This equipment has no published LOTO tree. Ask a safety planner to publish one.',
    endBeforeStart: 'The end must be after the start.',
  },
} as const;
