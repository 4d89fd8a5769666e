import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Sechs Monate Lipödem-Therapie, dokumentiert für deine Klinik.',
  features: {
    quick: { title: 'Zehn Sekunden am Tag', description: 'Kompression, Schmerz und Therapie' },
    private: { title: 'Bleibt auf deinem Handy', description: 'Kein Konto und kein Server' },
    report: { title: 'Ein Bericht für deine Klinik', description: 'Mit Premium, einem einmaligen Kauf' },
  },
  acceptDisclaimer:
    'Mir ist klar, dass Semestra kein Medizinprodukt ist, keine ärztliche Beratung ersetzt und weder Heilung noch eine Kostenübernahme verspricht.',
  disclaimerRequired: 'Bitte setze oben das Häkchen, um fortzufahren.',
  getStarted: 'Los geht’s',
  restore: 'Sicherung wiederherstellen',
  profile: {
    setupTitle: 'Über dich',
    title: 'Profil',
    introduction: 'Diese Angaben stehen oben in deinem Bericht. Du kannst sie später ergänzen oder ändern.',
    name: 'Name',
    nameHint: 'Steht im Bericht, damit die Klinik ihn zuordnen kann.',
    height: 'Größe',
    birthDate: 'Geburtsdatum',
    therapyStart: 'Therapiebeginn',
    stage: 'Lipödem-Stadium',
    stageOption: 'Stadium {{stage}}',
    bmiThreshold: 'BMI-Grenze',
    bmiThresholdHint: 'Ändere sie, wenn deine Klinik eine andere genannt hat.',
    startDiary: 'Tagebuch beginnen',
    saved: 'Profil gespeichert',
  },
};
