import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import type { SessionUnit, TherapySession } from '../../diary';
import { useDeleteSession, useFormatter, useIsLargeText, useTheme } from '../../hooks';
import { SwipeToDelete } from '../controls/SwipeToDelete';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconCircle } from '../display/Icon';

interface SessionCardProps {
  session: TherapySession;
  /** Undefined for a session without a prescription. */
  unit: SessionUnit | undefined;
}

/** A tap opens the session's editor, and a swipe deletes it after confirmation. */
export const SessionCard = memo(function SessionRow({ session, unit }: SessionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const deleteSession = useDeleteSession();
  const { icon, tone } = THERAPY_KIND_ICONS[session.kind];
  const dateText = formatDate(session.date, 'weekdayShort');

  return (
    <SwipeToDelete onDelete={() => deleteSession(session)}>
      <Card onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })} style={styles.card}>
        <View style={[styles.stripe, { backgroundColor: tones[tone].fill }]} />
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <View style={!isLargeText && styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {t(`record.therapyKind.${session.kind}`)}
            </AppText>
            <AppText variant="label">{t('therapy.minutes', { minutes: session.durationMin })}</AppText>
          </View>
          <AppText variant="secondary">{unit ? `${dateText} · ${t('therapy.unit', { ...unit })}` : dateText}</AppText>
          {session.note !== '' && (
            <AppText variant="secondary" color="text" style={styles.note}>
              {session.note}
            </AppText>
          )}
        </View>
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.gap, paddingRight: SPACING.gap, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.small },
  title: { flexShrink: 1 },
  note: { marginTop: SPACING.tiny },
});
