import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Verlaufsfotos',
  add: 'Foto hinzufügen',
  editPhoto: 'Foto vom {{name}} bearbeiten',
  compare: 'Vergleichen',
  selectedCount: '{{count}} von 2 gewählt',
  selectionHint: 'Wähle zwei Fotos zum Vergleichen.',
  secondPhotoHint: 'Für einen Vergleich fehlt noch ein zweites Foto.',
  privacy: 'Hier aufgenommene Fotos landen nicht in deiner Galerie. Sie bleiben in Semestra und deinen Sicherungen.',
  empty: {
    title: 'Sieh, was sich verändert',
    hint: 'Mach heute ein Foto und in ein paar Wochen das nächste. Dann kannst du beide überblenden.',
  },
  editor: {
    editTitle: 'Foto bearbeiten',
    zone: 'Körperzone',
    tip: 'Gleicher Ort, gleicher Abstand, gleiches Licht: So lassen sich Fotos gut vergleichen.',
    photoRequired: 'Mach oder wähle zuerst ein Foto.',
    removePhoto: 'Foto entfernen',
    saved: 'Foto gespeichert',
  },
  deletion: {
    action: 'Foto löschen',
    title: 'Dieses Foto löschen?',
    message: 'Es wird aus Semestra entfernt. Das lässt sich nicht rückgängig machen.',
    done: 'Foto gelöscht',
  },
  comparison: {
    before: 'Vorher',
    after: 'Nachher',
    image: 'Das spätere Foto, über das frühere geblendet',
    blend: 'Überblendung',
    blendValue: '{{percent}} % des späteren Fotos',
    months_one: '{{count}} Monat',
    months_other: '{{count}} Monate',
    apart: '{{time}} Abstand',
    sameDay: 'Am selben Tag',
    alignmentHint: 'Richte das spätere Foto mit zwei Fingern aus.',
  },
};
