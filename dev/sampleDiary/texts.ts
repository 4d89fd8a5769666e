import type { Language, NotWornReason, TherapyKind } from '../../src/diary';

export interface SampleTexts {
  dayNotes: Record<'lowPain' | 'highPain' | 'hotDay', string[]>;
  notWornNotes: Record<NotWornReason, string>;
  sessionNotes: Record<TherapyKind, string[]>;
  documentTitles: Record<'diagnosis' | 'prescription' | 'certificate' | 'garmentLabel', string>;
  documentLines: Record<'diagnosis' | 'findings' | 'prescription' | 'certificate', string[]>;
  sampleNotice: string;
}

const en: SampleTexts = {
  dayNotes: {
    lowPain: [
      'Legs felt light for most of the day.',
      'Good day. Took the stairs at work.',
      'A little tight behind the knees, otherwise fine.',
      'Feet up for half an hour after dinner.',
      'Slept through the night.',
      'Garment sat well, no slipping.',
      'Worked from home and moved every hour.',
      'New bruise on the left thigh, no idea where from.',
    ],
    highPain: [
      'Heavy legs from midday, tender to the touch.',
      'On my feet all shift. Pressure in both calves.',
      'Long train journey, knees ached afterwards.',
      'Woke twice because my thighs were throbbing.',
      'Cancelled the evening walk and rested.',
      'Arms ached when drying my hair.',
    ],
    hotDay: ['Very warm. A cold shower helped.', 'Sprayed the garment with water to cool down.'],
  },
  notWornNotes: {
    illness: 'In bed with a fever.',
    heat: 'Over 30 degrees, could not bear the garment.',
    skin: 'Sore patch behind the right knee.',
    awaitingGarment: 'Garment is at the supplier for repair.',
    other: 'Both pairs were still damp from washing.',
  },
  sessionNotes: {
    mld: [
      'Both legs, much lighter afterwards',
      'Focus on the thighs',
      'Legs and upper arms',
      'Tissue softer today',
      '',
    ],
    manual: ['Hips and lower back', 'Knee mobilisation'],
    exercise: ['Aqua fitness', 'Swimming', 'Brisk walk in compression', 'Cycling', 'Nordic walking', 'Yoga', ''],
    nutrition: ['Meal plan reviewed', 'Went through my food diary'],
  },
  documentTitles: {
    diagnosis: 'Diagnosis',
    prescription: 'Drainage prescription',
    certificate: 'Aqua fitness attendance',
    garmentLabel: 'Garment label',
  },
  documentLines: {
    diagnosis: [
      'Diagnosis: lipedema of both legs, stage II.',
      'Advised: flat-knit compression and lymphatic drainage.',
    ],
    findings: ['Symmetrical tissue increase from hips to ankles.', 'Tender on pressure. Feet not affected.'],
    prescription: ['Manual lymphatic drainage, both legs.', '10 units, once a week.'],
    certificate: ['Attends the aqua fitness course regularly.'],
  },
  sampleNotice: 'SAMPLE - not a real medical document',
};

const de: SampleTexts = {
  dayNotes: {
    lowPain: [
      'Die Beine waren fast den ganzen Tag leicht.',
      'Guter Tag. Im Büro die Treppe genommen.',
      'Etwas eng in den Kniekehlen, sonst gut.',
      'Abends eine halbe Stunde die Beine hochgelegt.',
      'Durchgeschlafen.',
      'Die Kompression saß gut, nichts ist gerutscht.',
      'Homeoffice, jede Stunde kurz bewegt.',
      'Neuer blauer Fleck am linken Oberschenkel.',
    ],
    highPain: [
      'Ab mittags schwere Beine, sehr druckempfindlich.',
      'Die ganze Schicht gestanden. Druck in beiden Waden.',
      'Lange Zugfahrt, danach taten die Knie weh.',
      'Zweimal aufgewacht, weil die Oberschenkel pochten.',
      'Spaziergang abgesagt und ausgeruht.',
      'Die Arme schmerzten beim Föhnen.',
    ],
    hotDay: ['Sehr warm. Kalt duschen hat geholfen.', 'Kompression zum Kühlen mit Wasser eingesprüht.'],
  },
  notWornNotes: {
    illness: 'Mit Fieber im Bett.',
    heat: 'Über 30 Grad, die Kompression war nicht auszuhalten.',
    skin: 'Wunde Stelle in der rechten Kniekehle.',
    awaitingGarment: 'Die Versorgung ist zur Reparatur im Sanitätshaus.',
    other: 'Beide Paare waren noch feucht von der Wäsche.',
  },
  sessionNotes: {
    mld: ['Beide Beine, danach viel leichter', 'Vor allem Oberschenkel', 'Beine und Oberarme', 'Gewebe weicher', ''],
    manual: ['Hüfte und unterer Rücken', 'Knie mobilisiert'],
    exercise: [
      'Aquafitness',
      'Schwimmen',
      'Zügig spaziert, mit Kompression',
      'Radfahren',
      'Nordic Walking',
      'Yoga',
      '',
    ],
    nutrition: ['Essensplan besprochen', 'Ernährungstagebuch durchgegangen'],
  },
  documentTitles: {
    diagnosis: 'Diagnose',
    prescription: 'Verordnung Lymphdrainage',
    certificate: 'Teilnahme Aquafitness',
    garmentLabel: 'Etikett der Kompression',
  },
  documentLines: {
    diagnosis: ['Diagnose: Lipödem beider Beine, Stadium II.', 'Empfohlen: Flachstrick und Lymphdrainage.'],
    findings: ['Symmetrische Gewebevermehrung von der Hüfte bis zum Knöchel.', 'Druckschmerz. Füße nicht betroffen.'],
    prescription: ['Manuelle Lymphdrainage, beide Beine.', '10 Einheiten, einmal pro Woche.'],
    certificate: ['Nimmt regelmäßig am Aquafitness-Kurs teil.'],
  },
  sampleNotice: 'MUSTER - kein echtes medizinisches Dokument',
};

export const SAMPLE_TEXTS: Record<Language, SampleTexts> = { en, de };
