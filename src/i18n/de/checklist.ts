import type { checklist as english } from '../en/checklist';

export const checklist: typeof english = {
  title: 'Checkliste',
  percent: '{{percent}}\u202F%',
  stepsLeft_one: 'Noch ein Schritt',
  stepsLeft_other: 'Noch {{count}} Schritte',
  allComplete: 'Dein Nachweis ist vollständig',
  explanation: 'Das zeigt, wie vollständig dein Nachweis ist. Über eine OP entscheiden deine Ärztinnen und Ärzte.',
  state: { empty: 'noch offen', partial: 'begonnen', complete: 'erledigt' },
  documentedDays: {
    title: '{{target}} Tage dokumentiert',
    hint_one: 'Noch ein Tag',
    hint_other: 'Noch {{count}} Tage',
    completeHint: 'Trag bis zu deinem Termin weiter ein',
  },
  compression: {
    title: 'Kompression belegt',
    hint: 'An mindestens {{target}} der letzten {{windowDays}} Tage getragen',
  },
  therapy: {
    title: 'Regelmäßige Therapie',
    value_one: '{{count}} Woche',
    value_other: '{{count}} Wochen',
    hint: '{{target}} Wochen mit Lymphdrainage oder manueller Therapie',
  },
  profile: {
    title: 'Vollständiges Profil',
    completeHint: 'Größe, Geburtsdatum, Therapiebeginn und BMI-Grenze sind eingetragen',
    missing: {
      heightCm: 'Trag deine Größe ein',
      birthDate: 'Trag dein Geburtsdatum ein',
      both: 'Trag deine Größe und dein Geburtsdatum ein',
    },
  },
  weight: {
    title: 'Gewicht im Verlauf',
    hint: 'Zwei Werte mit mindestens {{spanDays}} Tagen Abstand',
    nextHint: 'Mit einem Gewicht ab dem {{date}} ist dieser Schritt erledigt',
  },
  report: {
    title: 'Klinikbericht',
    hint: 'Dein Tagebuch als PDF, CSV oder Excel',
    lockedHint: 'PDF, CSV oder Excel, mit Premium',
  },
  clinics: {
    title: 'Was Kliniken in Deutschland fragen',
    decision: 'Deine Klinik entscheidet.',
    span: {
      title: 'Tagebuch umfasst sechs Monate',
      yes: 'Ja',
      notYet: 'Noch nicht',
      hint: 'Sechs Kalendermonate sind mit einem Eintrag ab dem {{date}} erreicht.',
      noEntries: 'Die sechs Monate beginnen mit deinem ersten Eintrag.',
    },
    weight: {
      title: 'Gewichts\u00ADveränderung',
      hint: 'In den letzten sechs Monaten: {{range}}',
      missing: 'Dafür braucht es zwei Werte aus den letzten sechs Monaten.',
    },
    waist: {
      title: 'Taille ÷ Größe',
      range: 'Gefragt bei einem BMI von {{min}} bis {{max}}.',
      limit: 'Grenze in deinem Alter: {{limit}}.',
      noBirthDate: 'Die Grenze hängt vom Alter ab: Trag dein Geburtsdatum im Profil ein.',
      add: 'Taille eintragen',
    },
    source:
      'Nach Presseberichten zum Beschluss des Gemeinsamen Bundesausschusses vom {{date}} (Deutsches Ärzteblatt, aponet), nicht nach der Richtlinie selbst. Diese Werte ändern weder deine Ampeln noch deine Prozentzahl.',
  },
};
