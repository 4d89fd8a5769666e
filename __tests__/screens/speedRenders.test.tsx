import { fireEvent, screen } from '@testing-library/react-native';
import { BlendSlider } from '../../src/screens/PhotoComparison/BlendSlider';
import { DayLogForm } from '../../src/screens/QuickLog/DayLogForm';
import { NoteCard } from '../../src/screens/QuickLog/NoteCard';
import { enterText, pressControl, selectTab, setPain } from '../support/interactions';
import { createDayEntries, createDiary, createProgressPhoto } from '../support/records';
import { renderApp } from '../support/renderApp';
import { listRendersOutside } from '../support/renders';

async function openQuickLog() {
  const app = await renderApp({ diary: createDiary({ dayEntries: createDayEntries('2027-03-16', 10) }) });
  await pressControl('Log today');
  await app.advanceTime(1000);
}

test('typing a note renders nothing outside the form', async () => {
  await openQuickLog();
  const renders = await listRendersOutside(DayLogForm, async () => {
    await enterText('Note', 'H');
    await enterText('Note', 'He');
  });
  expect(renders).toEqual([]);
});

test('moving the pain slider renders nothing outside the form', async () => {
  await openQuickLog();
  expect(await listRendersOutside(DayLogForm, () => setPain(3))).toEqual([]);
});

test('moving the blend slider renders nothing outside its card', async () => {
  const progressPhotos = [createProgressPhoto('2027-01-10'), createProgressPhoto('2027-03-14')];
  const app = await renderApp({ diary: createDiary({ progressPhotos }), premium: true });
  await selectTab('Insights');
  await pressControl(/Photo comparison/);
  await pressControl('Compare');
  await app.advanceTime(1000);
  const renders = await listRendersOutside(BlendSlider, () =>
    fireEvent(screen.getByLabelText('Blend'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );
  expect(renders).toEqual([]);
});

test('listRendersOutside names an element that renders outside the boundary', async () => {
  await openQuickLog();
  expect(await listRendersOutside(NoteCard, () => setPain(3))).toContain('Slider');
});
