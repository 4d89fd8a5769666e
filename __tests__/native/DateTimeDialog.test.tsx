import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimeDialog } from '../../src/services/native/DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const open = DateTimePickerAndroid.open as jest.Mock;
const props = {
  mode: 'date' as const,
  title: 'Date',
  value: new Date(2027, 5, 17, 12),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('opens once, however often it renders', () => {
  render(<DateTimeDialog {...props} />);

  screen.rerender(<DateTimeDialog {...props} value={new Date(2027, 5, 17, 12)} onConfirm={jest.fn()} />);

  expect(open).toHaveBeenCalledTimes(1);
});

test('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(<DateTimeDialog {...props} />);
  screen.rerender(<DateTimeDialog {...props} onConfirm={onConfirm} />);

  open.mock.lastCall[0].onValueChange({}, new Date(2027, 5, 3, 12));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 5, 3, 12));
});

test.each(['onDismiss', 'onError'])("reports the library's %s as a dismissal", (callback) => {
  render(<DateTimeDialog {...props} />);

  open.mock.lastCall[0][callback]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('uses spinners for a distant year', () => {
  render(<DateTimeDialog {...props} prefersYearSelection />);

  expect(open.mock.lastCall[0].display).toBe('spinner');
});

test('closes the dialog when unmounted', () => {
  render(<DateTimeDialog {...props} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
