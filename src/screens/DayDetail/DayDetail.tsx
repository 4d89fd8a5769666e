import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ScrollScreen,
  SectionHeader,
  SessionCard,
  StackHeader,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { deleteDayEntry, findOnDate, getSessionUnits, selectOnDate, type DayEntry } from '../../diary';
import { useDeleteRecord, useDiary, useFormatter, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { EntryCards } from './EntryCards';

export function DayDetail({ route }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRecentDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const deleteRecord = useDeleteRecord();
  const entry = findOnDate(diary.dayEntries, date);
  const sessions = selectOnDate(diary.therapySessions, date);
  const unitsBySessionId = useMemo(() => getSessionUnits(diary), [diary]);
  const isFuture = date > today;

  const openQuickLog = () => navigation.navigate('QuickLog', { date });

  async function deleteEntry({ id }: DayEntry) {
    const sentences = [
      t('calendar.day.deletion.message', { date: formatRecentDate(date, today) }),
      sessions.length > 0 && t('calendar.day.deletion.sessionsStay', { count: sessions.length }),
    ];
    await deleteRecord((current) => deleteDayEntry(current, id), {
      title: t('calendar.day.deletion.title'),
      message: sentences.filter(Boolean).join(' '),
      successMessage: t('calendar.day.deletion.done'),
    });
  }

  const title = `${formatDate(date, 'weekday')}, ${formatRecentDate(date, today)}`;
  const editButton = entry && (
    <IconButton icon="pencil-outline" accessibilityLabel={t('calendar.day.editEntry')} onPress={openQuickLog} />
  );

  return (
    <ScrollScreen header={<StackHeader title={title} action={editButton} />}>
      {entry ? (
        <EntryCards entry={entry} onPress={openQuickLog} />
      ) : (
        <Card>
          <EmptyState
            icon="calendar-blank-outline"
            title={t('calendar.day.empty.title')}
            hint={t(isFuture ? 'calendar.day.empty.futureHint' : 'calendar.day.empty.hint')}
          >
            {!isFuture && <Button label={t('calendar.day.empty.action')} icon="plus" onPress={openQuickLog} />}
          </EmptyState>
        </Card>
      )}
      {(sessions.length > 0 || !isFuture) && <SectionHeader title={t('common.tabs.therapy')} />}
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} unit={unitsBySessionId.get(session.id)} />
      ))}
      {!isFuture && (
        <Button
          label={t('therapy.addSession')}
          variant="secondary"
          icon="plus"
          onPress={() => navigation.navigate('SessionEditor', { date })}
        />
      )}
      {entry && (
        <Button
          label={t('calendar.day.deleteEntry')}
          variant="destructive"
          icon="trash-can-outline"
          onPress={() => deleteEntry(entry)}
          style={styles.deleteButton}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: SPACING.large } });
