import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Erinnerungen',
  morning: { label: 'Morgens', purpose: 'Kompression anziehen', timeLabel: 'Uhrzeit am Morgen' },
  evening: { label: 'Abends', purpose: 'Den Tag eintragen', timeLabel: 'Uhrzeit am Abend' },
  notification: {
    morning: { title: 'Guten Morgen', body: 'Zeit für deine Morgenroutine.' },
    evening: { title: 'Wie war dein Tag?', body: 'Trag ihn in zehn Sekunden ein.' },
  },
  denied: {
    title: 'Mitteilungen sind aus',
    message: 'Erinnerungen erscheinen erst, wenn du Mitteilungen für Semestra in den Handy-Einstellungen erlaubst.',
  },
  offer: {
    title: 'Dein erster Tag ist eingetragen',
    message:
      'Möchtest du täglich erinnert werden? Deine Diagnose wird dabei nie angezeigt, und die Uhrzeiten kannst du in den Einstellungen ändern.',
    accept: 'Erinnerungen einschalten',
    enabled: 'Erinnerungen sind an',
  },
};
