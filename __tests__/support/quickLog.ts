import { pressControl, setPain } from './interactions';
import { createDayEntry, createDiary } from './records';
import { renderApp } from './renderApp';

export async function openQuickLog({ dayEntries = [createDayEntry('2027-03-16')], ...options } = {}) {
  const app = await renderApp({ diary: createDiary({ dayEntries }), ...options });
  await pressControl('Log today');
  return app;
}

export async function saveWithPain(app, pain) {
  await setPain(pain);
  await pressControl('Save');
  return (await app.readDiary()).dayEntries.at(-1);
}
