export const reminders = {
  title: 'Reminders',
  morning: { label: 'Morning', purpose: 'Put on your compression', timeLabel: 'Morning reminder time' },
  evening: { label: 'Evening', purpose: 'Log your day', timeLabel: 'Evening reminder time' },
  // A lock screen is visible to others, so these name neither the diagnosis nor the therapy.
  notification: {
    morning: { title: 'Good morning', body: 'Time for your morning routine.' },
    evening: { title: 'How was your day?', body: 'Log it in ten seconds.' },
  },
  denied: {
    title: 'Notifications are off',
    message: 'Reminders cannot appear until you allow notifications for Semestra in your phone’s settings.',
  },
  offer: {
    title: 'Your first day is logged',
    message:
      'Would you like a nudge each day? Reminders never show your diagnosis, and you can change the times in Settings.',
    accept: 'Turn on reminders',
    enabled: 'Reminders are on',
  },
};
