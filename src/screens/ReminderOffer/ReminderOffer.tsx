import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button, FeatureRow } from '../../components';
import { REMINDER_ICONS } from '../../constants/icons';
import { useCommit, useCommitPreferences, useFormatter, useServices, useStoredData, useToast } from '../../hooks';

/** Keeps the second tap of a double tap on Save from answering the offer. */
const OFFER_DELAY_MS = 700;

/** Offers both reminders once, when the user returns to the tabs after saving her first entry. */
export function ReminderOffer() {
  const hasEntries = useStoredData((data) => Boolean(data.diary?.dayEntries.length));
  const wasOffered = useStoredData((data) => data.preferences.remindersOffered);
  const hasReminder = useStoredData((data) => data.reminders.some(({ enabled }) => enabled));
  const [isPending, setIsPending] = useState(!hasEntries);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const isDue = useIsFocused() && isPending && hasEntries && !wasOffered && !hasReminder;

  useEffect(() => {
    if (isDue) {
      const timer = setTimeout(() => setHasDelayElapsed(true), OFFER_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isDue]);

  return isDue && hasDelayElapsed && <ReminderOfferSheet onAnswer={() => setIsPending(false)} />;
}

function ReminderOfferSheet({ onAnswer }: { onAnswer: () => void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { reminders: service } = useServices();
  const reminders = useStoredData((data) => data.reminders);
  const commit = useCommit();
  const commitPreferences = useCommitPreferences();
  const toast = useToast();

  function handleDecline() {
    onAnswer();
    commitPreferences({ remindersOffered: true });
  }

  async function handleAccept() {
    onAnswer();
    const isGranted = (await service.requestPermission()) === 'granted';
    const isSaved = await commit(
      (data) => ({
        ...data,
        reminders: data.reminders.map((reminder) => ({ ...reminder, enabled: true })),
        preferences: { ...data.preferences, remindersOffered: true },
      }),
      isGranted ? t('reminders.offer.enabled') : undefined,
    );
    if (isSaved && !isGranted) {
      toast.showError(t('reminders.denied.message'));
    }
  }

  return (
    <BottomSheet
      title={t('reminders.offer.title')}
      onClose={handleDecline}
      footer={
        <>
          <Button label={t('reminders.offer.accept')} onPress={handleAccept} />
          <Button label={t('common.notNow')} variant="text" onPress={handleDecline} />
        </>
      }
    >
      <AppText color="secondaryText">{t('reminders.offer.message')}</AppText>
      {reminders.map(({ kind, time }) => (
        <FeatureRow
          key={kind}
          {...REMINDER_ICONS[kind]}
          title={`${t(`reminders.${kind}.label`)} · ${formatTime(time)}`}
          description={t(`reminders.${kind}.purpose`)}
        />
      ))}
    </BottomSheet>
  );
}
