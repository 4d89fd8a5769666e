import { expect, test } from './support/test';

test('the preview keeps its data across a reload', async ({ app }) => {
  await app.open({ sample: 'fourMonths' });

  await app.reload();

  expect((await app.readStoredData()).diary.documents).toHaveLength(4);
});

test('the preview starts as a fresh install', async ({ app }) => {
  await app.open();

  expect((await app.readStoredData()).diary).toBeNull();
});
