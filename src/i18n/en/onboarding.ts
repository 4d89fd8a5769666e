export const onboarding = {
  tagline: 'Six months of lipedema therapy, documented for your clinic.',
  features: {
    quick: { title: 'Ten seconds a day', description: 'Compression, pain and therapy' },
    private: { title: 'Stays on your phone', description: 'No account and no server' },
    report: { title: 'A report for your clinic', description: 'With Premium, a one-time purchase' },
  },
  acceptDisclaimer:
    'I understand that Semestra is not a medical device, does not replace medical advice and promises neither healing nor insurance approval.',
  disclaimerRequired: 'Please tick the box above to continue.',
  getStarted: 'Get started',
  restore: 'Restore a backup',
  profile: {
    setupTitle: 'About you',
    title: 'Profile',
    introduction: 'These details head your report. You can add or change them later.',
    name: 'Name',
    nameHint: 'Printed on your report, so the clinic can file it.',
    height: 'Height',
    birthDate: 'Date of birth',
    therapyStart: 'Therapy start',
    stage: 'Lipedema stage',
    stageOption: 'Stage {{stage}}',
    bmiThreshold: 'BMI limit',
    bmiThresholdHint: 'Change it if your clinic has named a different one.',
    startDiary: 'Start my diary',
    saved: 'Profile saved',
  },
};
