import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  previousMonth: 'Vorheriger Monat',
  nextMonth: 'Nächster Monat',
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  chooseMonth: 'Monat wählen',
  changeMonth: '{{month}}. Monat wählen',
  status: { worn: 'Kompression getragen', notWorn: 'Kompression nicht getragen', notLogged: 'kein Eintrag' },
  hasSession: 'Therapie',
  legend: { worn: 'Getragen', notWorn: 'Nicht getragen', session: 'Therapie' },
  totals: {
    logged_one: 'Tag erfasst',
    logged_other: 'Tage erfasst',
    worn_one: 'Tag getragen',
    worn_other: 'Tage getragen',
    meanPain: 'Schmerz im Schnitt',
  },
  streaks: {
    current: 'Aktuelle Serie',
    longest: 'Längste Serien',
    since: 'Seit {{date}}',
    hint: 'Aufeinanderfolgende Tage mit Kompression ergeben eine Serie.',
  },
  day: {
    editEntry: 'Eintrag bearbeiten',
    deleteEntry: 'Eintrag löschen',
    pain: 'Schmerz {{pain}} von 10',
    swelling: {
      none: 'Keine Schwellung',
      mild: 'Leichte Schwellung',
      moderate: 'Mittlere Schwellung',
      severe: 'Starke Schwellung',
    },
    addedLater: 'Am {{date}} eingetragen. Der Bericht zählt diesen Tag als nachgetragen.',
    empty: {
      title: 'Kein Eintrag für diesen Tag',
      hint: 'Ein Eintrag dauert etwa zehn Sekunden.',
      futureHint: 'Du kannst diesen Tag eintragen, sobald er begonnen hat.',
      action: 'Diesen Tag eintragen',
    },
    deletion: {
      title: 'Diesen Eintrag löschen?',
      message: 'Der {{date}} zählt dann nicht mehr als dokumentierter Tag.',
      sessionsStay_one: 'Die Therapieeinheit dieses Tages bleibt in deinem Tagebuch.',
      sessionsStay_other: 'Die {{count}} Therapieeinheiten dieses Tages bleiben in deinem Tagebuch.',
      done: 'Eintrag gelöscht',
    },
  },
};
