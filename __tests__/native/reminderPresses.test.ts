import notifee, { EventType } from '@notifee/react-native';
import { observeReminderPresses } from '../../src/services/native/reminderPresses';
import { describeOn } from './platforms';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  default: { onBackgroundEvent: jest.fn(), onForegroundEvent: jest.fn(), getInitialNotification: jest.fn() },
}));

const LAUNCH_PRESS = { notification: { id: 'reminder-evening' }, pressAction: { id: 'default' } };
const listener = jest.fn();

function emitEvent(handler: 'onForegroundEvent' | 'onBackgroundEvent', id: string, type = EventType.PRESS) {
  (notifee[handler] as jest.Mock).mock.lastCall[0]({ type, detail: { notification: { id } } });
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a press from %s', (handler) => {
  observeReminderPresses()(listener);

  emitEvent(handler, 'reminder-morning');

  expect(listener.mock.calls).toEqual([['morning']]);
});

test('keeps a press for the first subscriber', () => {
  const subscribe = observeReminderPresses();
  emitEvent('onForegroundEvent', 'reminder-evening');

  subscribe(listener);

  expect(listener.mock.calls).toEqual([['evening']]);
});

test('does not repeat a press for a later subscriber', () => {
  const subscribe = observeReminderPresses();
  emitEvent('onBackgroundEvent', 'reminder-evening');
  subscribe(jest.fn())();

  subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the same reminder again on the next day', () => {
  observeReminderPresses()(listener);

  emitEvent('onBackgroundEvent', 'reminder-evening');
  jest.advanceTimersByTime(86_400_000);
  emitEvent('onBackgroundEvent', 'reminder-evening');

  expect(listener.mock.calls).toEqual([['evening'], ['evening']]);
});

test('stops reporting after unsubscribing', () => {
  observeReminderPresses()(listener)();

  emitEvent('onForegroundEvent', 'reminder-evening');

  expect(listener).not.toHaveBeenCalled();
});

test.each([EventType.DELIVERED, EventType.DISMISSED])('ignores an event of type %d', (type) => {
  observeReminderPresses()(listener);

  emitEvent('onBackgroundEvent', 'reminder-evening', type);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a cold start once when it is both the initial notification and an event', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(LAUNCH_PRESS);
  observeReminderPresses()(listener);

  await jest.advanceTimersByTimeAsync(1000);
  emitEvent('onBackgroundEvent', 'reminder-evening');

  expect(listener.mock.calls).toEqual([['evening']]);
});

describeOn('android', () => {
  test('reports a cold start whose event was dropped', async () => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(LAUNCH_PRESS);
    observeReminderPresses()(listener);

    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['evening']]);
  });
});
