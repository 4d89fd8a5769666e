import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { createDiary } from '../support/records';
import { renderApp } from '../support/renderApp';

async function renderWithFailingComponent() {
  const app = await renderApp({ diary: createDiary() });
  const { BlurSurface } = app.services;
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  app.services.BlurSurface = () => {
    throw new Error('BlurSurface failed to render');
  };
  await app.restart();
  return { repairComponent: () => Object.assign(app.services, { BlurSurface }) };
}

test('shows a message in place of a screen that throws', async () => {
  await renderWithFailingComponent();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('returns to the diary when the retry succeeds', async () => {
  const { repairComponent } = await renderWithFailingComponent();
  repairComponent();
  await pressControl('Try again');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});
