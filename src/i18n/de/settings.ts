import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  therapySince: 'In Therapie seit {{date}}',
  premiumActive: 'Aktiv. Danke!',
  premiumOffer: 'Einmal kaufen oder Kauf wiederherstellen',
  preferences: 'Tagebuch und Anzeige',
  cycleTracking: 'Zyklus erfassen',
  cycleTrackingHint: 'Periodentage beim Eintragen markieren',
  language: 'Sprache',
  languages: { en: 'English', de: 'Deutsch', system: 'System' },
  appearance: 'Darstellung',
  appearances: { dark: 'Dunkel', light: 'Hell', system: 'System' },
  data: 'Deine Daten',
  createBackup: 'Tagebuch sichern',
  deleteAll: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message_one:
      'Dein Profil, {{count}} eingetragener Tag und alle Unterlagen und Fotos werden von diesem Handy entfernt. Nur eine Sicherung bringt sie zurück.',
    message_other:
      'Dein Profil, {{count}} eingetragene Tage und alle Unterlagen und Fotos werden von diesem Handy entfernt. Nur eine Sicherung bringt sie zurück.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
    failed: 'Deine Daten konnten nicht gelöscht werden. Bitte versuche es erneut.',
  },
};
