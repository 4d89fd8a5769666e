import { pressControl } from './interactions';
import { createDayEntries, createDiary } from './records';
import { renderApp } from './renderApp';

export const CREATE_LABEL = 'Create and share PDF';

export async function openReport(tables = {}, state = {}) {
  const dayEntries = createDayEntries('2027-03-17', 10);
  const diary = createDiary({ profile: { fullName: 'Ada Example' }, dayEntries, ...tables });
  const app = await renderApp({ diary, premium: true, ...state });
  await pressControl(/^Clinic report/);
  return app;
}

/** Presses the control, and advances the timers until the task that it starts has finished. */
export async function runTask(app, name) {
  await pressControl(name);
  await app.advanceTime(1000);
}

export const getSharedNames = (app) => app.controls.calls.sharedFiles.map(({ name }) => name);
