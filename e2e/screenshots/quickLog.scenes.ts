import { createDayEntries, createDiary, createPrescription } from '../../__tests__/support/records';
import { tapPain } from '../support/gestures';
import type { Scene, SceneContext } from '../support/scenes';

const diary = createDiary({
  dayEntries: createDayEntries('2027-03-16', 3),
  prescriptions: [createPrescription('2027-03-01', '2027-05-01')],
});

async function openQuickLog({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('dashboard.logToday') }).click();
  await page.getByRole('slider', { name: t('quickLog.pain.title') }).waitFor();
}

async function setPain({ page, t }: SceneContext, pain: number) {
  // A trial click scrolls the slider into view.
  await page.getByRole('slider', { name: t('quickLog.pain.title') }).click({ trial: true });
  await tapPain(page, pain, t('quickLog.pain.title'));
}

async function addSession({ page, t }: SceneContext, kind: 'mld' | 'exercise') {
  const name = t('quickLog.therapy.add', { kind: t(`record.therapyKindShort.${kind}`) });
  await page.getByRole('button', { name }).click();
}

async function pickDate({ page, app, t }: SceneContext, date: string) {
  await page.getByRole('button', { name: t('quickLog.openAnotherDay') }).click();
  await app.pickDate(date);
}

const pressSave = ({ page, t }: SceneContext) => page.getByRole('button', { name: t('common.save') }).click();

export const scenes: Scene[] = [
  { name: 'new', state: { diary }, steps: openQuickLog },
  {
    name: 'filled',
    state: { diary, preferences: { cycleTracking: true } },
    async steps(context) {
      const { page, t } = context;
      await openQuickLog(context);
      await addSession(context, 'mld');
      await addSession(context, 'exercise');
      await page.getByRole('radio', { name: t('record.swelling.mild') }).click();
      await page.getByRole('checkbox', { name: t('record.bodyZone.thighs') }).click();
      await setPain(context, 4);
    },
  },
  {
    name: 'pain-missing',
    state: { diary },
    async steps(context) {
      await openQuickLog(context);
      await addSession(context, 'exercise');
      await pressSave(context);
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'invalid-duration',
    state: { diary },
    async steps(context) {
      const { page, t } = context;
      await openQuickLog(context);
      await addSession(context, 'mld');
      await page.getByRole('textbox', { name: t('therapy.editor.duration') }).fill('0');
      await setPain(context, 2);
      await pressSave(context);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'earlier-day-not-worn',
    state: { diary },
    async steps(context) {
      const { page, t } = context;
      await openQuickLog(context);
      await pickDate(context, '2026-09-24');
      await page.getByText(t('quickLog.addedLater')).waitFor();
      await page.getByRole('switch', { name: t('quickLog.compression.worn') }).click();
      await page.getByRole('radio', { name: t('record.notWornReason.skin') }).click();
    },
  },
  {
    name: 'switch-day',
    state: { diary },
    async steps(context) {
      await openQuickLog(context);
      await setPain(context, 8);
      await pickDate(context, '2027-03-16');
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'saved',
    state: { diary },
    async steps(context) {
      await openQuickLog(context);
      await setPain(context, 3);
      await pressSave(context);
      await context.page.getByRole('status').waitFor();
    },
  },
  {
    name: 'reminder-offer',
    state: { diary: createDiary() },
    async steps(context) {
      await openQuickLog(context);
      await setPain(context, 3);
      await pressSave(context);
      await context.page.getByText(context.t('reminders.offer.title')).waitFor();
    },
  },
];
