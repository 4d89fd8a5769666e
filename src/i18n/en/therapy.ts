export const therapy = {
  filter: 'Filter by kind',
  allKinds: 'All',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  minutes: '{{minutes}} min',
  unit: 'unit {{unitNumber}} of {{unitsPrescribed}}',
  addSession: 'Add session',
  empty: {
    title: 'No sessions yet',
    hint: {
      all: 'Drainage, manual therapy, exercise and nutrition all belong in your record.',
      mld: 'Add each lymphatic drainage appointment, including past ones.',
      manual: 'Add each manual therapy appointment, including past ones.',
      exercise: 'A walk, a swim or a bike ride counts, however short.',
      nutrition: 'Nutrition counselling and courses belong here.',
    },
  },
  editor: {
    newTitle: 'New session',
    editTitle: 'Edit session',
    kind: 'Kind of therapy',
    duration: 'Duration',
    durationUnit: 'min',
    saved: '{{kind}} saved: {{minutes}} min',
  },
  prescription: {
    label: 'Prescription',
    none: 'No prescription',
    option_one: '{{date}} · {{count}} unit',
    option_other: '{{date}} · {{count}} units',
    noneValid: 'None of your prescriptions covers this day.',
  },
  deletion: {
    title: 'Delete this session?',
    message: '{{kind}} on {{date}} will be removed from your record.',
    done: 'Session deleted',
  },
};
