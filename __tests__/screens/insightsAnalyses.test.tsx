import { fireEvent, screen } from '@testing-library/react-native';
import { openAnalysis } from '../support/insights';
import { getButton, pressControl } from '../support/interactions';
import { createDayEntries } from '../support/records';

const YESTERDAY = '2027-03-16';

function createFourWeeks(baselineValues, recentValues) {
  return [...createDayEntries('2027-03-09', 21, baselineValues), ...createDayEntries(YESTERDAY, 7, recentValues)];
}

describe('early warnings', () => {
  test('counts the days that are still needed', async () => {
    await openAnalysis('Early warnings', { dayEntries: createDayEntries(YESTERDAY, 8) });
    expect(screen.getByRole('heading', { name: 'Log 6 more days' })).toBeOnTheScreen();
  });

  test('does not offer to log today twice', async () => {
    await openAnalysis('Early warnings', { dayEntries: createDayEntries('2027-03-17', 8) });
    expect(screen.queryByRole('button', { name: 'Log today' })).toBeNull();
  });

  test('is calm when nothing changed', async () => {
    await openAnalysis('Early warnings', { dayEntries: createFourWeeks() });
    expect(screen.getAllByText('No warning')).toHaveLength(3);
  });

  test.each([
    [{ pain: 5 }, '5.0 on average, up from 3.0 in the three weeks before.'],
    [{ swelling: 'moderate' }, '2.0 out of 3 on average, up from 0.0 in the three weeks before.'],
    [{ compressionWorn: false }, 'On 0% of logged days, down from 100% in the three weeks before.'],
  ])('states both values after a week of %j', async (recentValues, expectedText) => {
    await openAnalysis('Early warnings', { dayEntries: createFourWeeks({}, recentValues) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names a second warning too', async () => {
    await openAnalysis('Early warnings', { dayEntries: createFourWeeks({}, { pain: 5, swelling: 'severe' }) });
    expect(screen.getByText(/three weeks before\. Your swelling rose this week\.$/)).toBeOnTheScreen();
  });
});

describe('body map', () => {
  const dayEntries = [
    ...createDayEntries('2027-02-14', 10, { painZones: ['knees'] }),
    ...createDayEntries('2027-03-14', 8, { painZones: ['thighs'] }),
    ...createDayEntries(YESTERDAY, 2, { painZones: ['thighs', 'knees'] }),
  ];
  const KNEE_FIGURES = 'On 2 of 10 logged days (20%). Down from 100% in the 30 days before.';

  test('names the most frequent zone', async () => {
    await openAnalysis('Body map', { dayEntries });
    expect(screen.getByRole('heading', { name: 'Your thighs hurt most often' })).toBeOnTheScreen();
  });

  test('singles out no zone in a tie', async () => {
    await openAnalysis('Body map', { dayEntries: createDayEntries(YESTERDAY, 3, { painZones: ['hips', 'knees'] }) });
    expect(screen.getByRole('heading', { name: 'Several zones hurt equally often' })).toBeOnTheScreen();
  });

  test('shows the figures of a zone tapped on the figure', async () => {
    await openAnalysis('Body map', { dayEntries });
    fireEvent.press(screen.getByTestId('zone-back-left-knees', { includeHiddenElements: true }));
    expect(screen.getByText(KNEE_FIGURES)).toBeOnTheScreen();
  });

  test('shows the figures of a zone tapped in the ranking', async () => {
    await openAnalysis('Body map', { dayEntries });
    await pressControl(/^Knees/, 'radio');
    expect(screen.getByText(KNEE_FIGURES)).toBeOnTheScreen();
  });

  test('says how many entries the trend arrows need', async () => {
    await openAnalysis('Body map', { dayEntries: createDayEntries(YESTERDAY, 3, { painZones: ['hips'] }) });
    expect(screen.getByText(/need 7 entries .* You have 3 and 0\.$/)).toBeOnTheScreen();
  });
});

describe('trigger radar', () => {
  const dayEntries = [
    ...createDayEntries('2027-03-04', 6, { pain: 2, hotDay: false, menstruating: true, compressionHours: 6 }),
    ...createDayEntries(YESTERDAY, 5, { pain: 6, hotDay: true, menstruating: false }),
  ];
  const queryRadarLegend = () => screen.queryByText('With the factor', { includeHiddenElements: true });

  test('states the strongest link', async () => {
    await openAnalysis('Trigger radar', { dayEntries });
    expect(screen.getByRole('heading', { name: 'Pain is 4.0 higher on hot days' })).toBeOnTheScreen();
  });

  test('shows the day counts of both groups', async () => {
    await openAnalysis('Trigger radar', { dayEntries });
    expect(screen.getByText('Hot · 5 days')).toBeOnTheScreen();
    expect(screen.getByText('Not hot · 6 days')).toBeOnTheScreen();
  });

  test('draws the radar when all three factors qualify', async () => {
    await openAnalysis('Trigger radar', { dayEntries }, { preferences: { cycleTracking: true } });
    expect(queryRadarLegend()).not.toBeNull();
  });

  test('has no period factor and no radar while cycle tracking is off', async () => {
    await openAnalysis('Trigger radar', { dayEntries });
    expect(screen.queryByText(/period/i)).toBeNull();
    expect(queryRadarLegend()).toBeNull();
  });

  test('names only the group that lacks days', async () => {
    await openAnalysis('Trigger radar', { dayEntries: dayEntries.slice(0, -1) });
    expect(screen.getByText('Still needed: 1 more hot day.')).toBeOnTheScreen();
  });
});

describe('gaps and forecast', () => {
  const dayEntries = [...createDayEntries('2027-03-08', 4), ...createDayEntries(YESTERDAY, 5)];

  test('forecasts the 180th day', async () => {
    await openAnalysis('Gaps and forecast', { dayEntries: createDayEntries(YESTERDAY, 170) });
    expect(screen.getByRole('heading', { name: 'You should reach 180 days around 27 March' })).toBeOnTheScreen();
  });

  test('replaces the forecast from 180 entries on', async () => {
    await openAnalysis('Gaps and forecast', { dayEntries: createDayEntries(YESTERDAY, 180) });
    expect(screen.getByRole('heading', { name: 'You have reached 180 days' })).toBeOnTheScreen();
  });

  test('lists the days before the first entry separately', async () => {
    await openAnalysis('Gaps and forecast', { dayEntries });
    expect(screen.getByText('63 days before you began this diary')).toBeOnTheScreen();
  });

  test('opens the latest day of a gap for logging', async () => {
    await openAnalysis('Gaps and forecast', { dayEntries });
    await pressControl(/9 Mar – 11 Mar/);
    expect(getButton(/11 March/)).toBeOnTheScreen();
  });
});

describe('30-day review', () => {
  const dayEntries = createDayEntries(YESTERDAY, 12, { note: 'Private note' });

  test('shares a PNG named after its last day', async () => {
    const app = await openAnalysis('30-day review', { dayEntries });
    await pressControl('Share as image');
    expect(app.controls.calls.sharedFiles).toMatchObject([
      { name: 'Semestra-review-2027-03-16.png', mimeType: 'image/png' },
    ]);
  });

  test('leaves name, weight, notes and diagnosis out of the image', async () => {
    const profile = { fullName: 'Test Name', stage: 'II' };
    const weightEntries = [{ id: 'weight', date: YESTERDAY, weightKg: 93.5 }];
    await openAnalysis('30-day review', { profile, dayEntries, weightEntries });
    expect(screen.getByTestId('review-image')).not.toHaveTextContent(/Test Name|93|Private note|lip|stage/i);
  });

  test.each([{ disk: 'full' }, { sharing: 'fail' }])('reports a failure with %j', async (outcomes) => {
    const app = await openAnalysis('30-day review', { dayEntries });
    app.controls.setOutcomes(outcomes);
    await pressControl('Share as image');
    expect(screen.getByText(/The image could not be shared/)).toBeOnTheScreen();
  });
});
