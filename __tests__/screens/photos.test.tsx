import { screen } from '@testing-library/react-native';
import { JPEG_FILE, listAllFiles } from '../support/files';
import { getButton, pressControl, selectTab } from '../support/interactions';
import { createDiary, createProgressPhoto } from '../support/records';
import { renderApp } from '../support/renderApp';

const armPhoto = createProgressPhoto('2027-01-02', { zone: 'upperArms' });
const threePhotos = [
  armPhoto,
  createProgressPhoto('2027-01-10', { zone: 'thighs' }),
  createProgressPhoto('2027-03-14', { zone: 'thighs' }),
];

async function openPhotos(progressPhotos, initialState = {}) {
  const files = Object.fromEntries(progressPhotos.map(({ filePath }) => [filePath, JPEG_FILE.base64]));
  const app = await renderApp({ diary: createDiary({ progressPhotos }), files, premium: true, ...initialState });
  await selectTab('Insights');
  await pressControl(/Photo comparison/);
  return app;
}

const readPhotos = async (app) => (await app.readDiary()).progressPhotos;
const getSelectedNames = () =>
  screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel);

test('adds a camera photo with its date and zone', async () => {
  const app = await openPhotos([]);
  await pressControl('Add photo');
  app.controls.enqueueFile(JPEG_FILE);
  await pressControl('Camera');
  await pressControl(/^Date/);
  await app.pickDate('2027-02-01');
  await pressControl('Knees', 'radio');
  await pressControl('Save');
  expect(await readPhotos(app)).toMatchObject([{ date: '2027-02-01', zone: 'knees' }]);
});

test('clears the zone of a photo', async () => {
  const app = await openPhotos([armPhoto]);
  await pressControl(/^Edit photo/);
  await pressControl('Upper arms', 'radio');
  await pressControl('Save');
  expect(await readPhotos(app)).toEqual([{ ...armPhoto, zone: null }]);
});

test('deletes a photo with its file after confirmation', async () => {
  const app = await openPhotos([armPhoto]);
  await pressControl(/^Edit photo/);
  await pressControl('Delete photo');
  await pressControl('Delete');
  expect(await readPhotos(app)).toEqual([]);
  expect(await listAllFiles(app)).toEqual([]);
});

test('keeps a file that was attached again when the form is then saved', async () => {
  const app = await openPhotos([armPhoto], { files: {} });
  await pressControl(/^Edit photo/);
  app.controls.enqueueFile(JPEG_FILE);
  await pressControl('Gallery');
  await pressControl('Knees', 'radio');
  await pressControl('Save');
  const [{ filePath }] = await readPhotos(app);
  expect(await listAllFiles(app)).toEqual([`/container/Documents/${filePath}`]);
});

test('preselects the newest photo and the oldest of its zone', async () => {
  await openPhotos(threePhotos);
  expect(getSelectedNames()).toEqual(['14 March 2027, Thighs', '10 January 2027, Thighs']);
});

test('releases the first choice when a third photo is selected', async () => {
  await openPhotos(threePhotos);
  await pressControl('2 January 2027, Upper arms', 'checkbox');
  expect(getSelectedNames()).toEqual(['14 March 2027, Thighs', '2 January 2027, Upper arms']);
});

test('needs two selected photos for a comparison', async () => {
  await openPhotos(threePhotos);
  await pressControl('14 March 2027, Thighs', 'checkbox');
  expect(getButton('1 of 2 selected')).toBeDisabled();
});

test('compares the earlier photo with the later one, whichever was selected first', async () => {
  await openPhotos(threePhotos);
  await pressControl('2 January 2027, Upper arms', 'checkbox');
  await pressControl('Compare');
  expect(await screen.findByText('2 months, 12 days apart')).toBeOnTheScreen();
});

describe('after a refund', () => {
  async function openPhotosFromSettings() {
    await renderApp({ diary: createDiary({ progressPhotos: threePhotos }) });
    await pressControl('Settings');
    await pressControl('Progress photos');
  }

  test('the photos open from Settings', async () => {
    await openPhotosFromSettings();
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test.each(['Add photo', 'Compare'])('%s opens the paywall', async (buttonName) => {
    await openPhotosFromSettings();
    await pressControl(buttonName);
    expect(screen.getByText('Buy for €9.99')).toBeOnTheScreen();
  });
});
