import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openPaywall(outcomes = {}) {
  const app = await renderApp({ diary: createDiary(), outcomes });
  await pressControl('Settings');
  await pressControl(/^Semestra Premium/);
  return app;
}

async function readIsPremium(app) {
  return (await app.readStoredData()).entitlement.premium;
}

test('a purchase stores the entitlement with its token', async () => {
  const app = await openPaywall();
  await pressControl('Buy for €9.99');
  expect((await app.readStoredData()).entitlement).toMatchObject({
    premium: true,
    purchaseToken: 'fake-purchase-token',
  });
});

test('a purchase returns to the screen that opened the paywall', async () => {
  await openPaywall();
  await pressControl('Buy for €9.99');
  expect(await screen.findByText('Active. Thank you!')).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'That did not go through'],
  ['timeout', 'The store did not answer'],
  ['refuse', 'The store declined the purchase'],
])('the outcome %s shows its message and grants nothing', async (billing, expectedMessage) => {
  const app = await openPaywall({ billing });
  await pressControl('Buy for €9.99');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readIsPremium(app)).toBe(false);
});

test('an unavailable store can be asked again', async () => {
  const app = await openPaywall({ billing: 'unavailable' });
  expect(screen.getByText('The store is not available')).toBeOnTheScreen();
  app.controls.setOutcomes({ billing: 'succeed' });
  await pressControl('Try again');
  expect(screen.getByText('Buy for €9.99')).toBeOnTheScreen();
});

test('restoring unlocks an owned product', async () => {
  const app = await openPaywall();
  app.controls.setOutcomes({ ownership: 'owned' });
  await pressControl('Restore purchase');
  expect(await readIsPremium(app)).toBe(true);
});

test('restoring without a purchase says so', async () => {
  await openPaywall();
  await pressControl('Restore purchase');
  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

test('an unreachable store leaves premium in place', async () => {
  const app = await renderApp({ diary: createDiary(), premium: true });
  app.controls.setOutcomes({ billing: 'unavailable', ownership: 'notOwned' });
  await app.enterForeground();
  expect(await readIsPremium(app)).toBe(true);
});

test('a confirmed refund removes premium', async () => {
  const app = await renderApp({ diary: createDiary(), premium: true });
  app.controls.setOutcomes({ ownership: 'notOwned' });
  await app.enterForeground();
  expect(await readIsPremium(app)).toBe(false);
});

test('a refund closes an open premium screen', async () => {
  const app = await renderApp({ diary: createDiary(), premium: true });
  await pressControl(/^Clinic report/);
  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  app.controls.setOutcomes({ ownership: 'notOwned' });
  await app.enterForeground();
  await app.advanceTime(2000);
  expect(screen.queryByText('Nothing to report yet')).toBeNull();
});
