import { createDayEntries, createDiary } from '../../__tests__/support/records';
import type { Analysis } from '../../src/screens/Insights/analyses';
import type { Scene, SceneContext } from '../support/scenes';

const FILLED = { sample: 'fourMonths', premium: true, preferences: { cycleTracking: true } } as const;
const CALM = { sample: 'sevenMonths', premium: true } as const;
const FIRST_WEEK = { sample: 'week', premium: true } as const;
const EMPTY = { diary: createDiary({ profile: { therapyStartDate: '2027-03-17' } }), premium: true };
const LATE_START = { diary: createDiary({ dayEntries: createDayEntries('2027-03-12', 9) }), premium: true };

async function openOverview({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('common.tabs.insights') }).click();
  await page.getByRole('heading', { name: t('common.tabs.insights') }).waitFor();
}

export function createAnalysisSteps(analysis: Analysis) {
  return async (context: SceneContext) => {
    const name = context.t(`insights.analyses.${analysis}.name`);
    await openOverview(context);
    await context.page.getByRole('button', { name }).click();
    await context.page.getByRole('heading', { name, exact: true }).waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'overview', state: FILLED, steps: openOverview },
  { name: 'overview-calm', state: CALM, steps: openOverview },
  { name: 'overview-empty', state: EMPTY, steps: openOverview },
  { name: 'overview-locked', state: { sample: 'week' }, steps: openOverview },
  { name: 'warnings', state: FILLED, steps: createAnalysisSteps('EarlyWarnings') },
  { name: 'warnings-calm', state: CALM, steps: createAnalysisSteps('EarlyWarnings') },
  { name: 'warnings-first-week', state: FIRST_WEEK, steps: createAnalysisSteps('EarlyWarnings') },
  { name: 'body-map', state: FILLED, steps: createAnalysisSteps('BodyMap') },
  { name: 'body-map-first-week', state: FIRST_WEEK, steps: createAnalysisSteps('BodyMap') },
  { name: 'body-map-empty', state: EMPTY, steps: createAnalysisSteps('BodyMap') },
  { name: 'triggers', state: FILLED, steps: createAnalysisSteps('TriggerRadar') },
  { name: 'triggers-first-week', state: FIRST_WEEK, steps: createAnalysisSteps('TriggerRadar') },
  { name: 'gaps', state: FILLED, steps: createAnalysisSteps('Gaps') },
  { name: 'gaps-late-start', state: LATE_START, steps: createAnalysisSteps('Gaps') },
  { name: 'gaps-empty', state: EMPTY, steps: createAnalysisSteps('Gaps') },
  { name: 'review', state: FILLED, steps: createAnalysisSteps('MonthReview') },
  { name: 'review-first-week', state: FIRST_WEEK, steps: createAnalysisSteps('MonthReview') },
  { name: 'review-empty', state: EMPTY, steps: createAnalysisSteps('MonthReview') },
];
