export const tree = {
  title: 'LOTO tree',
  searchLabel: 'Search steps',
  searchPlaceholder: 'Code, name or instruction',
  stepTitles: { lock: 'Lock {{code}}', test: 'Test {{code}}' },
  unknownPoint: 'Unknown point',
  otherEquipment: 'On {{code}}',
  statuses: {
    draft: 'Draft v{{version}}',
    published: 'Published v{{version}}',
    retired: 'Replaced v{{version}}',
  },
  viewer: {
    steps: 'Steps',
    versions: 'Versions',
    build: 'Build the tree',
    edit: 'Edit tree',
    continueDraft: 'Continue draft',
    empty: {
      title: 'No published tree',
      message:
        'A permit needs a LOTO tree: the locks and tests that isolate this equipment, in order.',
    },
    retired: {
      title: 'This is an earlier version',
      message: 'Only permits released with it still use it.',
      action: 'Show the current version',
    },
    invalid: {
      title: 'This tree needs a safety planner',
      message: 'The marked points have changed since it was published.',
    },
  },
  editor: {
    menu: 'Tree options',
    undo: 'Undo last change',
    nothingToUndo: 'There are no unsaved changes.',
    hint: 'Drag a handle up or down to reorder, and sideways to nest. Tap a step for more.',
    saveDraft: 'Save draft',
    saved: 'Draft saved',
    unchanged: 'Nothing has changed since version {{version}}.',
    offline:
      'Saving needs a connection. Keep this screen open to keep your changes.',
    descendants_one: '+{{count}} step',
    descendants_other: '+{{count}} steps',
    empty: {
      title: 'No steps yet',
      message:
        'Start with a lock for each energy point of {{code}} and its tests, then put them in order.',
      action: 'Draft from points',
    },
    noPoints: {
      title: 'No energy points yet',
      message:
        'Add the energy points of {{code}} first, or use points of other equipment.',
      action: 'Add energy point',
    },
    invalid: {
      title_one: 'Fix {{count}} step to publish',
      title_other: 'Fix {{count}} steps to publish',
      action: 'Show step {{number}}',
    },
    conflict: {
      title: 'Someone else changed this tree',
      message:
        'Your steps are still here, unsaved. Saving them replaces the other changes.',
      loadTheirs: 'Load theirs',
      saveMine: 'Save mine',
      loaded: 'Their steps are loaded. Undo brings yours back.',
    },
  },
  add: {
    title: 'Add steps',
    pointsTitle: 'Add steps from {{code}}',
    confirm_one: 'Add {{count}} step',
    confirm_other: 'Add {{count}} steps',
    otherEquipment: 'Use other equipment',
    equipmentTitle: 'Equipment on this site',
    noPoints: '{{code}} has no points left to add.',
    tooMany: 'A tree holds at most {{max}} steps. This would make {{total}}.',
  },
  step: {
    topLevelPosition: 'Step {{number}}',
    nestedPosition: 'Step {{number}}, under {{parent}}',
    moves: {
      up: 'Move up',
      down: 'Move down',
      outdent: 'Outdent',
      indent: 'Indent',
    },
    addInstruction: 'Add instruction',
    editInstruction: 'Edit instruction',
    openPoint: 'Open point',
    remove: 'Remove step',
    removeTitle: 'Remove {{title}}?',
    removeMessage_zero: 'The point stays in the catalogue.',
    removeMessage_one:
      'The step under it is removed too. The points stay in the catalogue.',
    removeMessage_other:
      'The {{count}} steps under it are removed too. The points stay in the catalogue.',
  },
  instructions: {
    title: 'Instructions',
    none: 'None yet',
    step: {
      label: 'Instruction',
      hint: 'What else to do at this step, such as drain, cool or block.',
    },
    shutdownInstructions: {
      title: 'Shutdown',
      label: 'Shutdown instructions',
      hint: 'How to stop the equipment before the first lock goes on.',
    },
    restoreInstructions: {
      title: 'Return to service',
      label: 'Restore instructions',
      hint: 'What to check and do when the locks come off.',
    },
  },
  check: {
    create: 'Add a check',
    add: 'Add Test {{code}}',
    move: 'Move Test {{code}} here',
    created: 'Pass or fail check {{code}} added. Tap it to review its method.',
    methods: {
      electrical:
        'Check that everyone is clear, then try to start the equipment. Nothing may run or light up. Set the controls back to off.',
      pneumatic:
        'Stand clear and open the vent slowly. No air may flow once it has bled down.',
      hydraulic:
        'Support any load and release the pressure. Stand clear and open the drain slowly. Nothing may flow once it has emptied.',
      mechanical:
        'From outside the guards, check that every moving part has stopped and cannot move.',
      thermal:
        'Without touching it, check that the equipment has reached a safe temperature.',
      chemical:
        'Wearing the protection for this chemical, check at the bleed that nothing passes the isolation.',
      gravitational:
        'Without going under it, check that every raised part is lowered or rests on its block.',
      other: 'Check that no stored energy remains.',
    },
  },
  publish: {
    action: 'Publish',
    title: 'Publish the tree for {{code}}?',
    message:
      'New permits will use these {{count}} steps. Open permits keep the version they have.',
    confirm: 'Publish version {{version}}',
    done: 'Version {{version}} published',
    omittedTitle_one: '{{count}} energy point is left out',
    omittedTitle_other: '{{count}} energy points are left out',
    omittedMessage: 'Permits will let work start without a lock on {{points}}.',
  },
  discard: {
    action: 'Discard draft',
    noDraft: 'No draft is saved.',
    title: 'Discard the draft for {{code}}?',
    message:
      'The draft is deleted for every planner. Published versions are kept.',
    done: 'Draft discarded',
  },
} as const;
