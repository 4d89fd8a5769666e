import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'Semestra Premium',
  headline: 'Dein Tagebuch als Nachweis',
  documentsHeadline: 'Platz für alle deine Unterlagen',
  oneTimePurchase: 'Einmal kaufen. Kein Abo.',
  features: {
    report: {
      title: 'Der Bericht für die Klinik',
      description: 'Ein PDF mit Grafiken und Anlagen, dazu CSV und Excel',
    },
    insights: {
      title: 'Sieben Analysen',
      description: 'Frühwarnung, Körperkarte, Trigger-Radar, Prognose, Verordnungen, Fotos, 30-Tage-Rückblick',
    },
    documents: { title: 'Unbegrenzt Unterlagen', description: 'Die kostenlose Version fasst {{max}}' },
    noAds: { title: 'Keine Werbung', description: 'Nur du und dein Tagebuch' },
  },
  sample: {
    description: 'Ein Musterbericht mit Kennzahlen, sechs Monaten Kompression und zwei Grafiken',
    title: 'Nachweis konservativer Therapie',
    subtitle: 'Muster · 181 Tage · Selbstauskunft',
    documented: 'Tage dokumentiert',
    worn: 'Tage getragen',
    sessions: 'Lymphdrainagen',
  },
  loadingPrice: 'Preis wird geladen',
  buy: 'Für {{price}} kaufen',
  restore: 'Kauf wiederherstellen',
  unlocked: 'Premium ist freigeschaltet',
  problems: {
    unavailable: {
      title: 'Der Store ist nicht erreichbar',
      message: 'Prüfe deine Verbindung und versuche es später erneut. Tagebuch und Sicherungen funktionieren auch so.',
    },
    failed: {
      title: 'Das hat nicht geklappt',
      message: 'Der Store hat einen Fehler gemeldet. Bitte versuche es erneut.',
    },
    timeout: {
      title: 'Der Store antwortet nicht',
      message: 'Bitte versuche es erneut. Falls schon abgebucht wurde, tippe auf „Kauf wiederherstellen“.',
    },
    refused: {
      title: 'Der Store hat den Kauf abgelehnt',
      message: 'Prüfe die Zahlungsmethode und die Kaufbeschränkungen deines Store-Kontos.',
    },
    cancelled: { title: 'Kauf abgebrochen', message: 'Es wurde nichts abgebucht.' },
    notOwned: {
      title: 'Kein Kauf gefunden',
      message: 'Prüfe, ob dieses Handy das Store-Konto nutzt, mit dem du Premium gekauft hast.',
    },
  },
};
