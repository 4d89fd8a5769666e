import type { quickLog as english } from '../en/quickLog';

export const quickLog: typeof english = {
  dateWithWeekday: '{{day}}, {{date}}',
  changeDate: '{{date}}. Anderen Tag öffnen',
  openAnotherDay: 'Anderen Tag öffnen',
  switchDay: {
    title: '{{date}} öffnen?',
    message: 'Deine Eingaben für den {{date}} sind noch nicht gespeichert.',
    confirm: 'Verwerfen und öffnen',
  },
  addedLater: 'Der Bericht zählt diesen Tag als nachgetragen.',
  compression: {
    worn: 'Kompression getragen',
    notWorn: 'Kompression nicht getragen',
    hours: 'Stunden',
    hoursValue: '{{hours}} Std.',
    class: 'Klasse',
    classValue: 'Klasse {{compressionClass}}',
    garmentType: 'Strickart',
    reason: 'Grund',
  },
  pain: {
    title: 'Schmerz',
    unset: 'Tippe auf die Skala',
    required: 'Tippe auf die Skala, um deinen Schmerz anzugeben. 0 heißt schmerzfrei.',
    spokenValue: '{{pain}} von 10, {{level}}',
    level: { none: 'schmerzfrei', mild: 'leicht', moderate: 'mittel', severe: 'stark' },
  },
  swelling: 'Schwellung',
  painZones: 'Wo tut es weh?',
  hotDay: 'Heißer Tag',
  period: 'Periode',
  therapy: {
    add: 'Einheit hinzufügen: {{kind}}',
    remove: 'Einheit {{number}} entfernen: {{kind}}',
    field: '{{field}}, Einheit {{number}}',
  },
  notePlaceholder: 'Wie war dein Tag?',
  saved: {
    message: '{{date}} gespeichert: {{details}}',
    worn: 'Kompression {{hours}} Std.',
    class: 'Klasse {{compressionClass}}',
    notWorn: 'keine Kompression',
    pain: 'Schmerz {{pain}}',
  },
};
