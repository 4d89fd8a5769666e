import { useTranslation } from 'react-i18next';
import { ListGroup, Notice, OpenSettingsButton, SectionHeader } from '../../components';
import { changeReminder, type Reminder } from '../../diary';
import { useCommit, useStoredData } from '../../hooks';
import { ReminderRow } from './ReminderRow';
import { useNotificationPermission } from './useNotificationPermission';

export function ReminderSection() {
  const { t } = useTranslation();
  const reminders = useStoredData((data) => data.reminders);
  const commit = useCommit();
  const { isDenied, requestPermission } = useNotificationPermission();

  // A reminder stays enabled without permission, so that it starts as soon as permission is granted.
  async function updateReminder({ kind }: Reminder, changes: Partial<Reminder>) {
    if (changes.enabled) {
      await requestPermission();
    }
    await commit((data) => ({
      ...data,
      reminders: changeReminder(data.reminders, kind, changes),
    }));
  }

  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      {isDenied && (
        <Notice
          tone="amber"
          icon="bell-off-outline"
          title={t('reminders.denied.title')}
          message={t('reminders.denied.message')}
        >
          <OpenSettingsButton />
        </Notice>
      )}
      <ListGroup>
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.kind}
            reminder={reminder}
            onChange={(changes) => updateReminder(reminder, changes)}
          />
        ))}
      </ListGroup>
    </>
  );
}
