export const settings = {
  title: 'Settings',
  therapySince: 'In therapy since {{date}}',
  premiumActive: 'Active. Thank you!',
  premiumOffer: 'Buy once, or restore your purchase',
  preferences: 'Preferences',
  cycleTracking: 'Cycle tracking',
  cycleTrackingHint: 'Mark period days when you log',
  language: 'Language',
  languages: { en: 'English', de: 'Deutsch', system: 'System' },
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'System' },
  data: 'Your data',
  createBackup: 'Back up your diary',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message_one:
      'This removes your profile, {{count}} logged day and every document and photo from this phone. Only a backup can bring them back.',
    message_other:
      'This removes your profile, {{count}} logged days and every document and photo from this phone. Only a backup can bring them back.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: 'Your data could not be deleted. Please try again.',
  },
};
