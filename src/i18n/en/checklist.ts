export const checklist = {
  title: 'Checklist',
  percent: '{{percent}}%',
  stepsLeft_one: 'One step to go',
  stepsLeft_other: '{{count}} steps to go',
  allComplete: 'Your record is complete',
  explanation: 'This shows how complete your record is. Your doctors decide about surgery.',
  state: { empty: 'not started', partial: 'in progress', complete: 'complete' },
  documentedDays: {
    title: '{{target}} documented days',
    hint_one: 'One more day to go',
    hint_other: '{{count}} more days to go',
    completeHint: 'Keep logging until your appointment',
  },
  compression: {
    title: 'Compression proven',
    hint: 'Worn on at least {{target}} of the last {{windowDays}} days',
  },
  therapy: {
    title: 'Regular therapy',
    value_one: '{{count}} week',
    value_other: '{{count}} weeks',
    hint: '{{target}} weeks with drainage or manual therapy',
  },
  profile: {
    title: 'Complete profile',
    completeHint: 'Height, date of birth, therapy start and BMI limit are set',
    missing: {
      heightCm: 'Add your height',
      birthDate: 'Add your date of birth',
      both: 'Add your height and date of birth',
    },
  },
  weight: {
    title: 'Weight over time',
    hint: 'Two weights at least {{spanDays}} days apart',
    nextHint: 'A weight from {{date}} onwards completes this step',
  },
  report: {
    title: 'Clinic report',
    hint: 'Your diary as PDF, CSV or Excel',
    lockedHint: 'PDF, CSV or Excel, with Premium',
  },
  clinics: {
    title: 'What clinics in Germany ask',
    decision: 'Your clinic decides.',
    span: {
      title: 'Diary spans six months',
      yes: 'Yes',
      notYet: 'Not yet',
      hint: 'Six calendar months are reached with an entry from {{date}} onwards.',
      noEntries: 'The six months begin with your first entry.',
    },
    weight: {
      title: 'Weight change',
      hint: 'In the last six months: {{range}}',
      missing: 'This needs two weights from the last six months.',
    },
    waist: {
      title: 'Waist ÷ height',
      range: 'Asked at a BMI from {{min}} to {{max}}.',
      limit: 'Limit at your age: {{limit}}.',
      noBirthDate: 'The limit depends on your age: add your date of birth to your profile.',
      add: 'Add waist measurement',
    },
    source:
      'From press reports of the Federal Joint Committee’s decision of {{date}} (Deutsches Ärzteblatt, aponet), not from the directive itself. These figures change neither your lights nor your percentage.',
  },
};
