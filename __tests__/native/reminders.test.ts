import { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { createReminders } from '../../src/services/native/reminders';
import { describeOn } from './platforms';

// Notifee's JavaScript, including its validation, runs unchanged on this native module.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    cancelNotification: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    requestPermission: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const reminders = createReminders();
const TEXT = { title: 'Good evening', body: 'How was your day?', channelName: 'Reminders' };

async function scheduleEvening() {
  await reminders.schedule('evening', '20:00', TEXT);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps the authorization status %d to %s', async (authorizationStatus, expectedState) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    await expect(reminders.getPermissionState()).resolves.toBe(expectedState);
  });

  test('resolves with denied when the user refuses the request', async () => {
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

    await expect(reminders.requestPermission()).resolves.toBe('denied');
  });

  describeOn('android', () => {
    test('treats a blocked channel as denied', async () => {
      nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
      nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

      await expect(reminders.getPermissionState()).resolves.toBe('denied');
    });
  });
});

describe('scheduling', () => {
  test('resolves with the fixed id of the kind', async () => {
    await expect(reminders.schedule('morning', '07:30', TEXT)).resolves.toBe('reminder-morning');
  });

  test('repeats daily', async () => {
    expect((await scheduleEvening()).trigger.repeatFrequency).toBe(RepeatFrequency.DAILY);
  });

  test.each([
    ['today when the time is ahead', new Date(2027, 5, 17, 19, 59), new Date(2027, 5, 17, 20)],
    ['tomorrow when the time has passed', new Date(2027, 5, 17, 20, 1), new Date(2027, 5, 18, 20)],
    ['tomorrow when the time is now', new Date(2027, 5, 17, 20), new Date(2027, 5, 18, 20)],
  ])('starts %s', async (_description, now, expectedStart) => {
    jest.useFakeTimers({ now });

    expect((await scheduleEvening()).trigger.timestamp).toBe(expectedStart.getTime());
  });

  test('rejects when the system refuses the notification', async () => {
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('Source is not authorized'));

    await expect(scheduleEvening()).rejects.toThrow('Source is not authorized');
  });

  describeOn('android', () => {
    test('posts to a channel with the translated name', async () => {
      const { notification } = await scheduleEvening();

      expect(nativeModule.createChannel).toHaveBeenLastCalledWith(
        expect.objectContaining({ id: notification.android.channelId, name: 'Reminders' }),
      );
    });

    test('uses an inexact alarm', async () => {
      expect((await scheduleEvening()).trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
    });

    test('opens the app on a press', async () => {
      expect((await scheduleEvening()).notification.android.pressAction).toEqual({
        id: 'default',
        launchActivity: 'default',
      });
    });

    test('cancels the alarm and its notification by id', async () => {
      await reminders.cancel('reminder-evening');

      expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['reminder-evening']);
    });
  });

  describeOn('ios', () => {
    test('cancels by id', async () => {
      await reminders.cancel('reminder-evening');

      expect(nativeModule.cancelNotification).toHaveBeenLastCalledWith('reminder-evening');
    });
  });
});
