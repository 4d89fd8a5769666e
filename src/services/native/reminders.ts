import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { parseLocalTime, type LocalTime } from '../../diary';
import { getReminderId, type PermissionState, type Reminders } from '../reminders';
import { observeReminderPresses } from './reminderPresses';

const CHANNEL_ID = 'reminders';

/** Notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

async function resolvePermissionState({ authorizationStatus }: NotificationSettings): Promise<PermissionState> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // Android lets the user turn off the channel while the app's permission stays granted.
  const isDenied = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

function getNextTimestamp(time: LocalTime): number {
  const now = new Date();
  const timeOfDay = { ...parseLocalTime(time), seconds: 0, milliseconds: 0 };
  const todayTimestamp = set(now, timeOfDay).getTime();
  return todayTimestamp - now.getTime() >= MIN_LEAD_TIME_MS
    ? todayTimestamp
    : set(addDays(now, 1), timeOfDay).getTime();
}

export function createReminders(): Reminders {
  return {
    async getPermissionState() {
      return resolvePermissionState(await notifee.getNotificationSettings());
    },

    async requestPermission() {
      return resolvePermissionState(await notifee.requestPermission({ alert: true, sound: true, badge: false }));
    },

    async schedule(kind, time, { title, body, channelName }) {
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
      return notifee.createTriggerNotification(
        {
          id: getReminderId(kind),
          title,
          body,
          // Without `pressAction`, a press does not open the app.
          android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getNextTimestamp(time),
          repeatFrequency: RepeatFrequency.DAILY,
          // Fires in Doze mode and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: (id) => notifee.cancelNotification(id),
    subscribeToPresses: observeReminderPresses(),
  };
}
