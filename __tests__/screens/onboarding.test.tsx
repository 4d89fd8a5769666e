import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/interactions';
import { createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

async function openProfileSetup() {
  const app = await renderApp();
  await pressControl(/not a medical device/, 'checkbox');
  await pressControl('Get started');
  return app;
}

test('does not start before the disclaimer is accepted', async () => {
  await renderApp();
  await pressControl('Get started');
  expect(screen.getByText('Please tick the box above to continue.')).toBeOnTheScreen();
  expect(screen.queryByText('About you')).toBeNull();
});

test('follows the language of the phone', async () => {
  await renderApp({ locale: 'de-DE' });
  expect(screen.getByText('Zehn Sekunden am Tag')).toBeOnTheScreen();
});

test('starts a diary with defaults when the optional fields are left empty', async () => {
  const app = await openProfileSetup();
  await pressControl('Start my diary');
  expect((await app.readDiary()).profile).toEqual({
    fullName: null,
    heightCm: null,
    birthDate: null,
    stage: null,
    therapyStartDate: '2027-03-17',
    bmiThreshold: 35,
    disclaimerAcceptedAt: expect.stringMatching(/^2027-03-17T19:30:00/),
  });
});

test('stores a height typed with a decimal comma and spaces', async () => {
  const app = await openProfileSetup();
  await enterText('Height', ' 165,5 ');
  await pressControl('Start my diary');
  expect((await app.readDiary()).profile.heightCm).toBe(165.5);
});

test('asks for centimetres when the height is typed in metres', async () => {
  const app = await openProfileSetup();
  await enterText('Height', '1,65');
  await pressControl('Start my diary');
  expect(screen.getByText('Enter your height in centimetres, for example 165.')).toBeOnTheScreen();
  expect(await app.readDiary()).toBeNull();
});

test('names the limit as soon as the name is too long', async () => {
  await openProfileSetup();
  await enterText('Name', 'a'.repeat(123));
  expect(screen.getByText('Up to 120 characters fit here. Remove 3.')).toBeOnTheScreen();
});

test('rejects a therapy start after today', async () => {
  const app = await openProfileSetup();
  await pressControl(/^Therapy start/);
  await app.pickDate('2027-03-18');
  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('keeps the form when the profile cannot be saved', async () => {
  const app = await openProfileSetup();
  await enterText('Height', '165');
  app.controls.setOutcomes({ disk: 'full' });
  await pressControl('Start my diary');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('165');
});

test('keeps typed input when the user declines to discard it', async () => {
  await openProfileSetup();
  await enterText('Height', '165');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('165');
});

test('edits the profile from Settings', async () => {
  const app = await renderApp({ diary: createDiary() });
  await pressControl('Settings');
  await pressControl(/^Profile/);
  await pressControl('Stage II', 'radio');
  await pressControl('Save');
  expect((await app.readDiary()).profile.stage).toBe('II');
});
