export const floorPlan = {
  title: 'Floor plan',
  listTitle: 'Floor plans',
  showOnPlan: 'Show on plan',
  showPointOnPlan: 'Show {{code}} on plan',
  addPlan: 'Add floor plan',
  addPlanHint: 'See every lock on a drawing',
  editPlan: 'Edit this plan',
  switchPlan: 'Switch plan',
  imageLabel: 'Floor plan of {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  position: '{{x}}% across, {{y}}% down',
  onPlan: 'On {{name}}',
  notPlaced: 'Not on a plan',
  markerLabel_one: '{{label}}, {{state}}',
  markerLabel_other: '{{label}}, worst state: {{state}}',
  crosshair: {
    hint: 'Move or tap the plan to aim the crosshair.',
    left: 'Move left',
    up: 'Move up',
    down: 'Move down',
    right: 'Move right',
    confirm: 'Place here',
  },
  image: {
    offline: {
      title: 'This drawing is not on the phone yet',
      message: 'Connect to the server to download it.',
    },
    failed: {
      title: 'The drawing could not be loaded',
      message: 'Check your connection, then try again.',
    },
  },
  empty: {
    title: 'No floor plans yet',
    editorMessage:
      'Add a drawing of an area and place its points to see every lock at a glance.',
    readerMessage:
      'Plans appear here once an administrator or a safety planner adds them.',
  },
  notFound: {
    title: 'Floor plan not found',
    message: 'It has been deleted.',
  },
  filter: {
    title: 'Show on the plan',
    label: 'Filter: {{value}}',
    allPoints: 'All points',
    allPointsDescription: 'Also those that no permit covers',
    openPermits: 'All open permits',
    openPermitsDescription: 'A shared point shows its worst state',
  },
  counts: {
    unlocked: 'Unlocked',
    locked: 'Locked',
    tested: 'Tested',
    failed: 'Failed',
  },
  list: {
    title: 'Points on this plan',
    summary_zero: 'No points to show',
    summary_one: '{{count}} point shown',
    summary_other: '{{count}} points shown',
    open: 'Search or choose from a list',
    changeFilter: 'Choose All points to see the others.',
    nonePlaced: 'None has been placed on this plan yet.',
    empty: 'No point on this plan is in that state.',
    samePosition: 'Points at this spot',
  },
  failure: {
    title_one: '{{code}} failed its test',
    title_other: '{{count}} points failed a test',
    openList: 'See which ones',
  },
  missing: {
    title: 'Not on this plan',
    count_one: '{{count}} point not on this plan',
    count_other: '{{count}} points not on this plan',
  },
  review: {
    badge: 'Check positions',
    title: 'The drawing was replaced',
    readerMessage:
      'Markers may be in the wrong place. Go by the tag on the device.',
    editorMessage: 'Check that every marker is in place.',
    confirm: 'Positions are correct',
    done: 'Positions confirmed',
  },
  editor: {
    eyebrow: 'Edit floor plan',
    actions: 'Plan actions',
    rename: 'Rename or replace drawing',
    tray_zero: 'No points left to place',
    tray_one: '{{count}} point to place',
    tray_other: '{{count}} points to place',
    trayHint:
      'Drag one up onto the plan, or tap it. Hold a marker to drag it again.',
    markerHint: 'Hold a marker to drag it, or tap it to move or remove it.',
    findPoint: 'Find a point',
    noSitePoints:
      'This site has no energy points yet. Add them to its equipment first.',
    place: 'Place {{code}}',
    move: 'Move {{code}}',
    remove: 'Remove from plan',
    dropOutside: 'Drop it on the drawing to place it.',
    saving: 'Saving…',
    saved: '{{code}} saved',
    removed: '{{code}} removed from the plan',
    undo: 'Undo',
  },
  deletion: {
    action: 'Delete plan',
    message_zero: 'This can’t be undone.',
    message_one:
      'Its point stays in the catalogue but loses its position. This can’t be undone.',
    message_other:
      'Its {{count}} points stay in the catalogue but lose their positions. This can’t be undone.',
  },
  form: {
    editTitle: 'Name and drawing',
    fields: { name: 'Name', locationId: 'Location', imageUrl: 'Drawing' },
    namePlaceholder: 'Such as Ground floor',
    imageHint: 'A PNG or JPEG of the layout, up to 30 MB.',
    replaceHint:
      'Markers keep their positions on a new drawing. You are asked to check them.',
    imageRequired: 'Add a drawing.',
  },
  field: {
    label: 'Floor plan position',
    placeholder: 'Not on a plan',
    choosePlan: 'Plan: {{name}}',
    noPlans:
      'This site has no floor plan yet. Add one to a location on the Plant tab.',
  },
  placeOnPlan: 'Place on the plan',
} as const;
