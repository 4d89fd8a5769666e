import { createDayEntry, createDiary, createPrescription, createSession } from '../../__tests__/support/records';
import type { Scene, SceneContext } from '../support/scenes';

const prescription = createPrescription('2027-03-01', '2027-05-01');

const diary = createDiary({
  dayEntries: [
    createDayEntry('2027-03-12', {
      compressionWorn: false,
      notWornReason: 'awaitingGarment',
      pain: 7,
      createdAt: '2027-03-16T20:00:00+01:00',
    }),
    createDayEntry('2027-03-16'),
    createDayEntry('2027-03-17', {
      pain: 4,
      swelling: 'mild',
      painZones: ['thighs', 'lowerLegs'],
      hotDay: true,
      note: 'A long day on my feet. Better after the drainage.',
    }),
  ],
  therapySessions: [createSession('2027-03-17', { note: 'Legs felt lighter.', prescriptionId: prescription.id })],
  prescriptions: [prescription],
});

async function openCalendar({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('common.tabs.calendar') }).click();
  await page.getByText(t('calendar.streaks.current')).waitFor();
}

async function openDay(context: SceneContext, dayOfMonth: number) {
  const { page, t } = context;
  await openCalendar(context);
  await page
    .getByRole('button')
    .filter({ hasText: new RegExp(`^${dayOfMonth}$`) })
    .click();
  await page.getByRole('button', { name: t('therapy.addSession') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'month', state: { sample: 'fourMonths' }, steps: openCalendar },
  { name: 'logged-today', state: { diary }, steps: openCalendar },
  { name: 'empty', state: { diary: createDiary() }, steps: openCalendar },
  {
    name: 'month-picker',
    state: { sample: 'fourMonths' },
    async steps(context) {
      await openCalendar(context);
      await context.page.getByRole('button', { name: context.t('calendar.chooseMonth') }).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
  { name: 'day', state: { diary }, steps: (context) => openDay(context, 17) },
  { name: 'day-not-worn', state: { diary }, steps: (context) => openDay(context, 12) },
  { name: 'day-empty', state: { diary }, steps: (context) => openDay(context, 10) },
  {
    name: 'day-deletion',
    state: { diary },
    async steps(context) {
      await openDay(context, 17);
      await context.page.getByRole('button', { name: context.t('calendar.day.deleteEntry') }).click();
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
];
