import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  settings: 'Einstellungen',
  logToday: 'Heute eintragen',
  empty: { title: 'Noch keine Einträge', hint: 'Dein erster Tag dauert etwa zehn Sekunden.' },
  readiness: {
    title: 'Dein Nachweis für\u00A0die\u00A0Klinik',
    starting: 'Im Aufbau',
    advanced: 'Auf gutem Weg',
    complete: 'Vollständig',
    steps: '{{completeCount}} von {{total}} erledigt',
    ofTarget: 'von {{target}}',
    days: 'Tagen dokumentiert',
    documented: 'dokumentiert',
    dayUnit_one: 'Tag',
    dayUnit_other: 'Tage',
    streak: 'Kompressionsserie',
  },
  summary: {
    title: 'Heute ist eingetragen',
    worn: 'Kompression getragen',
    wornHours: 'Kompression {{hours}}\u00A0Std.',
    notWorn: 'Keine Kompression',
  },
  lights: {
    status: { green: 'Im Plan', amber: 'Teilweise', red: 'Wenig', grey: 'Am Anfang' },
    percentOfDays: { from: 'Ab {{value}}\u00A0% der Tage', below: 'Unter {{value}}\u00A0% der Tage' },
    perWeek: { unit: 'pro Woche', from: 'Ab {{value}} pro Woche', below: 'Unter {{value}} pro Woche' },
    sessionBasis_one: '{{sessions}} in den letzten 7 Tagen',
    sessionBasis_other: '{{sessions}} in den letzten {{count}} Wochen',
    firstWeekBasis: 'In deiner ersten Woche ist diese Ampel nur grün oder grau.',
    compression: {
      title: 'Kompression',
      value: '{{wornDayCount}} von {{dayCount}}',
      unit_one: 'Tag',
      unit_other: 'Tagen',
      basis: 'Tage, an denen du deine Kompression getragen hast',
      missing: { value: 'Kein Eintrag', basis: 'Diese Ampel startet mit deinem ersten Eintrag.' },
      rule: 'Es zählen die letzten 30 Tage, frühestens ab deinem ersten Eintrag. Ein Tag ohne Eintrag gilt als nicht getragen. Heute zählt, sobald du den Tag eingetragen hast.',
      open: 'Kalender öffnen',
    },
    bmi: {
      title: 'BMI',
      basis: 'Aus {{weight}} am {{date}}',
      missing: {
        weight: { value: 'Kein Gewicht', basis: 'Diese Ampel startet mit deinem ersten Gewicht.' },
        height: { value: 'Größe fehlt', basis: 'Trag deine Größe ein, um deinen BMI zu sehen.' },
      },
      from: 'Ab {{value}}',
      below: 'Unter {{value}}',
      rule: 'Dein letztes Gewicht wird mit der BMI-Grenze aus deinem Profil verglichen. Kliniken setzen verschiedene Grenzen, frag also bei deiner nach. Der BMI unterscheidet nicht zwischen Lipödem und anderem Gewebe.',
      open: 'Gewicht öffnen',
    },
    therapy: {
      title: 'Therapie',
      rule: 'Es zählen Lymphdrainage und manuelle Therapie, im Schnitt der letzten vier Wochen. In einem neuen Tagebuch sind es weniger Wochen.',
      open: 'Therapie öffnen',
    },
    exercise: {
      title: 'Bewegung',
      rule: 'Jede Einheit Bewegung zählt, auch eine kurze, im Schnitt der letzten vier Wochen. In einem neuen Tagebuch sind es weniger Wochen.',
      open: 'Bewegung öffnen',
    },
  },
  recommendations: {
    heading: 'Nächste Schritte',
    none: { title: 'Alles auf dem neuesten Stand', hint: 'Ein Eintrag am Tag genügt für deinen Nachweis.' },
    followUpPrescription: { title: 'Folge\u00ADverordnung fällig' },
    prescriptionExpiring: { title: 'Deine Verordnung läuft bald ab' },
    prescription: {
      unitsLeft_one: 'Noch {{count}} Einheit, gültig bis {{date}}.',
      unitsLeft_other: 'Noch {{count}} Einheiten, gültig bis {{date}}.',
      usedUp: 'Alle Einheiten sind genutzt. Frag deine Praxis nach der nächsten Verordnung.',
      expired: 'Deine Verordnung galt bis {{date}}. Frag deine Praxis nach der nächsten.',
    },
    earlyWarning: {
      pain: {
        title: 'Mehr Schmerzen in dieser Woche',
        hint: 'Im Schnitt {{recent}}, nach {{baseline}} in den drei Wochen davor.',
      },
      swelling: {
        title: 'Mehr Schwellung in dieser Woche',
        hint: 'Im Schnitt {{recent}} von 3, nach {{baseline}} in den drei Wochen davor.',
      },
      compression: {
        title: 'Weniger Kompression in dieser Woche',
        hint: '{{recent}}\u00A0% der eingetragenen Tage, nach {{baseline}}\u00A0% in den drei Wochen davor.',
      },
    },
    logYesterday: { title: 'Gestern eintragen', hint: 'Heute zählt der Eintrag noch als zeitnah.' },
    backup: {
      title: 'Sichere dein Tagebuch',
      firstHint: 'Eine Sicherung schützt deinen Nachweis, falls dein Handy verloren geht.',
      hint: 'Deine letzte Sicherung war vor {{dayCount}} Tagen.',
    },
    createReport: { title: 'Dein Nachweis ist vollständig', hint: 'Erstelle den Bericht für deine Klinik.' },
    compression: {
      title: 'Jeder Tag mit Kompression zählt',
      hint_one: 'An {{wornDayCount}} von {{count}} Tag getragen. Tage ohne Eintrag gelten als nicht getragen.',
      hint_other: 'An {{wornDayCount}} von {{count}} Tagen getragen. Tage ohne Eintrag gelten als nicht getragen.',
    },
    therapy: {
      title: 'Therapie eintragen',
      hint: 'Mit einer Lymphdrainage oder manuellen Therapie pro Woche bist du im Plan.',
    },
    firstWeight: {
      title: 'Erstes Gewicht eintragen',
      hint: 'Dein Nachweis braucht zwei, mit mindestens 90 Tagen Abstand.',
    },
    nextWeight: { title: 'Aktuelles Gewicht eintragen', hint: 'Damit ist dieser Schritt deiner Checkliste erledigt.' },
    completeProfile: { title: 'Profil ergänzen' },
    exercise: {
      title: 'Bewegung eintragen',
      hint: 'Auch Spazieren oder Schwimmen zählt. Mit zwei Einheiten pro Woche bist du im Plan.',
    },
  },
  links: { heading: 'Mehr für deinen Nachweis', weight: 'Gewicht und BMI' },
};
