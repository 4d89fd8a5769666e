import type { therapy as english } from '../en/therapy';

export const therapy: typeof english = {
  filter: 'Nach Art filtern',
  allKinds: 'Alle',
  thisWeek: 'Diese Woche',
  lastWeek: 'Letzte Woche',
  minutes: '{{minutes}} Min.',
  unit: 'Einheit {{unitNumber}} von {{unitsPrescribed}}',
  addSession: 'Einheit hinzufügen',
  empty: {
    title: 'Noch keine Einheiten',
    hint: {
      all: 'Lymphdrainage, manuelle Therapie, Bewegung und Ernährung gehören in deinen Nachweis.',
      mld: 'Trag jeden Termin zur Lymphdrainage ein, auch vergangene.',
      manual: 'Trag jeden Termin zur manuellen Therapie ein, auch vergangene.',
      exercise: 'Spazieren, Schwimmen oder Radfahren zählt, auch wenn es nur kurz ist.',
      nutrition: 'Ernährungsberatung und Kurse gehören hierher.',
    },
  },
  editor: {
    newTitle: 'Neue Einheit',
    editTitle: 'Einheit bearbeiten',
    kind: 'Art der Therapie',
    duration: 'Dauer',
    durationUnit: 'Min.',
    saved: '{{kind}} gespeichert: {{minutes}} Min.',
  },
  prescription: {
    label: 'Verordnung',
    none: 'Ohne Verordnung',
    option_one: '{{date}} · {{count}} Einheit',
    option_other: '{{date}} · {{count}} Einheiten',
    noneValid: 'Keine deiner Verordnungen gilt an diesem Tag.',
  },
  deletion: {
    title: 'Diese Einheit löschen?',
    message: '{{kind}} am {{date}} wird aus deinem Nachweis entfernt.',
    done: 'Einheit gelöscht',
  },
};
