import type { record as english } from '../en/record';

export const record: typeof english = {
  garmentType: { flat: 'Flachstrick', round: 'Rundstrick', other: 'Andere' },
  notWornReason: {
    illness: 'Krankheit',
    heat: 'Hitze',
    skin: 'Hautproblem',
    awaitingGarment: 'Warten auf Versorgung',
    other: 'Sonstiges',
  },
  swelling: { none: 'Keine', mild: 'Leicht', moderate: 'Mittel', severe: 'Stark' },
  bodyZone: {
    hips: 'Hüften',
    buttocks: 'Gesäß',
    thighs: 'Oberschenkel',
    knees: 'Knie',
    lowerLegs: 'Unterschenkel',
    upperArms: 'Oberarme',
    forearms: 'Unterarme',
  },
  therapyKind: { mld: 'Lymphdrainage', manual: 'Manuelle Therapie', exercise: 'Bewegung', nutrition: 'Ernährung' },
  therapyKindShort: { mld: 'Lymphdrainage', manual: 'Manuell', exercise: 'Bewegung', nutrition: 'Ernährung' },
  documentCategory: {
    prescription: 'Verordnung',
    doctor_letter: 'Arztbrief',
    certificate: 'Attest',
    photo: 'Foto',
    other: 'Sonstiges',
  },
  measurementSite: {
    waist: 'Taille',
    hips: 'Hüfte',
    leftThigh: 'Oberschenkel links',
    rightThigh: 'Oberschenkel rechts',
    leftCalf: 'Wade links',
    rightCalf: 'Wade rechts',
    leftUpperArm: 'Oberarm links',
    rightUpperArm: 'Oberarm rechts',
  },
};
