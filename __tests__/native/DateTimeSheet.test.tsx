import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayHost } from '../../src/components';
import { DARK_THEME } from '../../src/constants/theme';
import { ThemeContext } from '../../src/hooks';
import { createI18n } from '../../src/i18n';
import { DateTimeSheet } from '../../src/services/native/DateTimeSheet';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');
jest.mock('../../src/hooks', () => ({
  ...jest.requireActual('../../src/hooks'),
  useLanguage: () => 'de',
  useServices: () => ({ deviceSettings: { getLocale: () => ({ region: 'AT', uses24HourClock: true }) } }),
}));

const JUNE_3 = new Date(2027, 5, 3, 12);
const JUNE_17 = new Date(2027, 5, 17, 12);

const getPicker = () => screen.root.find((node) => String(node.type) === 'SystemPicker');

function renderSheet(props = {}) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <I18nextProvider i18n={createI18n('de')}>
          <ThemeContext value={DARK_THEME}>
            <OverlayHost>
              <DateTimeSheet mode="date" title="Datum" value={JUNE_17} {...callbacks} {...props} />
            </OverlayHost>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  return callbacks;
}

beforeEach(() => jest.useFakeTimers());

test('confirms the selection with Done', () => {
  const { onConfirm } = renderSheet();

  fireEvent(getPicker(), 'valueChange', {}, JUNE_3);
  fireEvent.press(screen.getByText('Fertig'));

  expect(onConfirm.mock.calls).toEqual([[JUNE_3]]);
});

test('discards the selection when closed', () => {
  const { onConfirm, onDismiss } = renderSheet();

  fireEvent(getPicker(), 'valueChange', {}, JUNE_3);
  fireEvent.press(screen.getByLabelText('Schließen'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms the maximum when the initial value lies after it', () => {
  const { onConfirm } = renderSheet({ maximumDate: JUNE_3 });

  fireEvent.press(screen.getByText('Fertig'));

  expect(onConfirm).toHaveBeenCalledWith(JUNE_3);
});

test("follows the app's language and theme", () => {
  renderSheet();

  expect(getPicker().props).toMatchObject({ locale: 'de_AT@fw=mon;hours=h23', themeVariant: 'dark' });
});

test.each([
  [{ mode: 'date' }, 'inline'],
  [{ mode: 'date', prefersYearSelection: true }, 'spinner'],
  [{ mode: 'time' }, 'spinner'],
])('displays %j as %s', (props, expectedDisplay) => {
  renderSheet(props);

  expect(getPicker().props.display).toBe(expectedDisplay);
});
