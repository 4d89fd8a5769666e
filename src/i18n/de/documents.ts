import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  add: 'Dokument hinzufügen',
  options: 'Optionen für {{title}}',
  empty: {
    title: 'Alle Unterlagen an einem Ort',
    hint: 'Sammle hier Verordnungen, Arztbriefe und Atteste. Sie bleiben auf deinem Handy.',
  },
  sections: {
    prescription: 'Verordnungen',
    doctor_letter: 'Arztbriefe',
    certificate: 'Atteste',
    photo: 'Fotos',
    other: 'Sonstiges',
  },
  types: { pdf: 'PDF', image: 'Bild' },
  sources: { camera: 'Kamera', library: 'Galerie', files: 'Dateien' },
  allowance: {
    within: {
      title: '{{count}} von {{max}} kostenlosen Plätzen belegt',
      hint: 'Premium hat Platz für mehr.',
    },
    exceeded: {
      title: 'Alle {{count}} Unterlagen bleiben dir erhalten',
      hint: 'Die kostenlose Version fasst {{max}}. Für weitere brauchst du Premium.',
    },
  },
  editor: {
    editTitle: 'Dokument bearbeiten',
    title: 'Titel',
    defaultTitle: 'Dokument',
    category: 'Kategorie',
    date: 'Datum des Dokuments',
    fileRequired: 'Mach zuerst ein Foto oder wähle eine Datei.',
    removeFile: 'Datei entfernen',
    saved: 'Dokument gespeichert',
  },
  deletion: {
    title: 'Dokument löschen?',
    message: '„{{title}}“ wird mit seiner Datei aus Semestra entfernt. Das lässt sich nicht rückgängig machen.',
    done: 'Dokument gelöscht',
  },
  tracking: {
    title: 'Verordnung im Blick behalten?',
    message: 'Semestra zählt deine Lymphdrainagen mit und zeigt dir, wann eine Folgeverordnung fällig ist.',
    confirm: 'Einheiten mitzählen',
  },
  pdf: {
    open: 'PDF öffnen',
    hint: 'Es öffnet sich in der PDF-Ansicht deines Handys.',
    noViewer: {
      title: 'Keine App für PDFs',
      message: 'Installiere eine PDF-App, um das Dokument zu lesen, oder teile es und öffne es woanders.',
    },
    failed: {
      title: 'Das PDF ließ sich nicht öffnen',
      message: 'Es ist weiterhin gespeichert. Du kannst es teilen und in einer anderen App öffnen.',
    },
  },
  missing: {
    label: 'Datei fehlt',
    title: 'Die Datei fehlt',
    hint: 'Sie ist nicht auf diesem Handy, etwa nach einem Wechsel. Du kannst sie erneut anhängen.',
    attach: 'Datei erneut anhängen',
    attached: 'Datei angehängt',
  },
  problems: {
    cancelled: { title: 'Nichts ausgewählt', message: 'Wähle erneut, wenn du so weit bist.' },
    cameraDenied: {
      title: 'Kein Zugriff auf die Kamera',
      message: 'Erlaube ihn in den Einstellungen deines Handys oder wähle aus deiner Galerie.',
    },
    libraryDenied: {
      title: 'Kein Zugriff auf deine Fotos',
      message: 'Erlaube ihn in den Einstellungen deines Handys oder nutze die Kamera.',
    },
    noCamera: { title: 'Keine Kamera verfügbar', message: 'Wähle stattdessen ein Bild aus deiner Galerie.' },
    unsupportedType: {
      title: 'Dieser Dateityp passt nicht',
      message: 'Wähle ein Bild als JPEG, PNG oder HEIC. Ein Dokument kann auch ein PDF sein.',
    },
    undecodableImage: {
      title: 'Das Bild ist nicht lesbar',
      message: 'Vielleicht ist es beschädigt. Wähle ein anderes.',
    },
    fileTooLarge: {
      title: 'Die Datei ist zu groß',
      message: 'Eine Datei darf bis zu {{maxFileSize}} groß sein. Wähle eine kleinere oder fotografiere die Seite.',
    },
    tooManyBytes: {
      title: 'Kein Platz für diese Datei',
      message: 'Unterlagen und Fotos dürfen zusammen {{maxTotalSize}} belegen. Lösche, was du nicht mehr brauchst.',
    },
    tooManyFiles: {
      title: 'Kein Platz für diese Datei',
      message: 'Das Tagebuch fasst bis zu {{maxFileCount}} Unterlagen und Fotos. Lösche, was du nicht mehr brauchst.',
    },
    freeLimit: {
      title: 'Kein Platz für diese Datei',
      message: 'Die kostenlose Version fasst {{maxFreeCount}} Unterlagen. Für weitere brauchst du Premium.',
    },
    storageFull: { title: 'Dein Handyspeicher ist voll', message: 'Schaffe etwas Platz und versuche es erneut.' },
    failed: {
      title: 'Das hat nicht geklappt',
      message: 'Die Datei ließ sich nicht lesen. Es wurde nichts verändert. Versuche es erneut.',
    },
  },
};
