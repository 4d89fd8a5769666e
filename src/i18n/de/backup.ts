import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sicherung',
  lastBackup: 'Letzte Sicherung: {{date}}',
  noBackup: 'Noch keine Sicherung',
  explanation:
    'Eine Datei mit deinem ganzen Tagebuch, allen Unterlagen und Fotos. Bewahre eine Kopie außerhalb dieses Handys auf.',
  notEncrypted: 'Wer die Datei hat, kann sie lesen. Wähle deshalb einen privaten Ort.',
  included: 'In der Sicherung',
  create: 'Sicherung erstellen',
  saved: 'Deine Sicherung ist gespeichert.',
  export: {
    running: 'Deine Daten werden gepackt …',
    storageFull: 'Nicht gespeichert: Dein Handy ist zu voll. Gib Speicher frei und versuche es erneut.',
    limitExceeded: 'Nicht gespeichert: Deine Einträge übersteigen die 64 MB, die eine Sicherung fasst.',
    failed: 'Die Datei konnte nicht gespeichert werden. Versuche es erneut oder wähle einen anderen Ort.',
  },
  collections: {
    profile: 'Profil',
    dayEntries: 'Tage',
    therapySessions: 'Therapieeinheiten',
    weightEntries: 'Gewichte',
    measurements: 'Umfänge',
    documents: 'Unterlagen',
    prescriptions: 'Verordnungen',
    progressPhotos: 'Verlaufsfotos',
    preferences: 'Einstellungen',
    reminders: 'Erinnerungen',
    entitlement: 'Premium-Status',
  },
  restore: {
    title: 'Wiederherstellen',
    introTitle: 'Hol dein Tagebuch zurück',
    introHint: 'Wähle die ZIP-Datei, die Semestra gespeichert hat. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    chooseFile: 'Sicherung auswählen',
    checking: 'Die Sicherung wird geprüft …',
    nothingChanged: 'Auf diesem Handy wurde nichts verändert.',
    backupFrom: 'Sicherung vom {{date}}',
    backupColumn: 'Sicherung',
    phoneColumn: 'Handy',
    replacesEverything: 'Die Sicherung ersetzt alles, was jetzt auf diesem Handy ist.',
    lostDays_one: '{{count}} neuerer Tag ginge verloren',
    lostDays_other: '{{count}} neuere Tage gingen verloren',
    backUpFirst: 'Vorher dieses Handy sichern',
    missingFiles_one: '{{count}} Datei fehlte schon bei dieser Sicherung. Du kannst sie neu anhängen.',
    missingFiles_other: '{{count}} Dateien fehlten schon bei dieser Sicherung. Du kannst sie neu anhängen.',
    confirm: 'Sicherung übernehmen',
    replace: 'Mein Tagebuch ersetzen',
    documents_one: '{{count}} Dokument',
    documents_other: '{{count}} Dokumente',
    done: 'Wiederhergestellt: {{days}}, {{sessions}}, {{documents}}',
  },
  refusals: {
    notBackup: {
      title: 'Das ist keine Semestra-Sicherung',
      hint: 'Suche eine ZIP-Datei, deren Name mit „Semestra-backup“ beginnt.',
    },
    damaged: {
      title: 'Diese Sicherung ist beschädigt',
      hint: 'Vielleicht wurde sie nicht vollständig kopiert oder geladen. Versuche eine andere Kopie.',
    },
    newerVersion: {
      title: 'Diese Sicherung braucht ein neueres Semestra',
      hint: 'Aktualisiere die App und versuche es dann erneut.',
    },
    invalidData: {
      title: 'Diese Sicherung enthält ungültige Einträge',
      hint: 'Vielleicht wurde sie bearbeitet. Versuche die Originaldatei.',
    },
    limitExceeded: {
      title: 'Diese Sicherung überschreitet eine Grenze',
      hint: 'Ein Wert, eine Datei (20 MB), die Einträge (64 MB) oder alle Dateien zusammen (2 GB) liegen außerhalb dessen, was Semestra annimmt.',
    },
    missingFile: {
      title: 'In dieser Sicherung fehlt eine Datei',
      hint: 'Sie nennt ein Dokument oder ein Foto, das sie nicht enthält. Versuche die Originaldatei.',
    },
    checksumMismatch: {
      title: 'Eine Datei dieser Sicherung wurde verändert',
      hint: 'Ein Dokument oder ein Foto weicht vom gesicherten Stand ab. Versuche eine andere Kopie.',
    },
    storageFull: { title: 'Dein Handy ist zu voll', hint: 'Gib Speicher frei und versuche es erneut.' },
    failed: {
      title: 'Das hat nicht geklappt',
      hint: 'Dein Handy konnte eine Datei nicht lesen oder schreiben. Bitte versuche es erneut.',
    },
  },
};
