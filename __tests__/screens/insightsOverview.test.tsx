import { screen } from '@testing-library/react-native';
import { openAnalysis, openInsights } from '../support/insights';
import { pressControl } from '../support/interactions';
import { createDayEntries, createProgressPhoto } from '../support/records';

const dayEntries = createDayEntries('2027-03-16', 28, { painZones: ['knees'] });

describe('for a free user', () => {
  test('shows seven locked cards', async () => {
    await openInsights({}, { premium: false });
    expect(screen.getAllByRole('button', { name: /Premium/ })).toHaveLength(7);
  });

  test('draws the same cards whatever the diary holds', async () => {
    const listCardTexts = () =>
      screen
        .getAllByRole('button', { name: /Premium/ })
        .flatMap((card) => card.findAllByType('Text').map(({ children }) => children.join('')));
    await openInsights({}, { premium: false });
    const textsWithoutEntries = listCardTexts();
    screen.unmount();

    await openInsights({ dayEntries }, { premium: false });

    expect(textsWithoutEntries).toContain('Body map');
    expect(listCardTexts()).toEqual(textsWithoutEntries);
  });

  test.each([/Body map/, 'Report'])('opens the paywall from %s', async (name) => {
    await openInsights({}, { premium: false });
    await pressControl(name);
    expect(screen.getByRole('heading', { name: 'Semestra Premium' })).toBeOnTheScreen();
  });
});

describe('for a premium user', () => {
  test('says on each card what an empty diary still needs', async () => {
    await openInsights();
    for (const text of [
      'Log 14 more days',
      'Log 1 day to start your map',
      'Still needed: 5 more hot days and 5 more days that are not hot.',
      'Log 1 day to see your forecast',
      'No prescription yet',
      'Add 2 photos to compare',
      'Log 1 day to start your review',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [['2027-03-01'], 'Add 1 more photo to compare'],
    [['2027-03-01', '2027-03-01'], 'Your photos are from one day'],
    [['2027-03-01', '2027-03-04', '2027-03-10'], 'Your photos span 10 days'],
  ])('describes photos of %j as "%s"', async (dates, expectedTitle) => {
    await openInsights({ progressPhotos: dates.map((date) => createProgressPhoto(date)) });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  describe.each([
    ['without entries', {}],
    ['with entries', { dayEntries }],
  ])('%s', (_description, tables) => {
    test.each(['Early warnings', 'Body map', 'Trigger radar', 'Gaps and forecast', 'Prescriptions', '30-day review'])(
      'repeats the disclaimer on the screen "%s"',
      async (name) => {
        await openAnalysis(name, tables);
        expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
        expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
      },
    );
  });
});
