import { pressControl, selectTab } from './interactions';
import { createDiary } from './records';
import { renderApp } from './renderApp';

/** Starts the app with a diary of `tables`, premium unless `options` says otherwise, and opens the Insights tab. */
export async function openInsights(tables = {}, options = {}) {
  const app = await renderApp({ diary: createDiary(tables), premium: true, ...options });
  await selectTab('Insights');
  return app;
}

/** Opens the analysis whose card is titled `name`. */
export async function openAnalysis(name, tables, options) {
  const app = await openInsights(tables, options);
  await pressControl(new RegExp(name));
  return app;
}
