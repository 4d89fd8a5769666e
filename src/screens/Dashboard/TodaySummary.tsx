import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Pill } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import type { DayEntry, TherapySession } from '../../diary';
import { useFormatter } from '../../hooks';

const MAX_NOTE_LINES = 4;

interface TodaySummaryProps {
  entry: DayEntry;
  sessions: readonly TherapySession[];
  onPress: () => void;
}

export function TodaySummary({ entry, sessions, onPress }: TodaySummaryProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatDuration } = useFormatter();
  const { compressionWorn, compressionHours, pain, swelling, note } = entry;
  const compressionLabel =
    compressionHours === null
      ? t(compressionWorn ? 'dashboard.summary.worn' : 'dashboard.summary.notWorn')
      : t('dashboard.summary.wornHours', { hours: formatDecimal(compressionHours) });

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <Icon name="check-circle" color="green" />
        <AppText variant="bodyStrong" style={styles.title}>
          {t('dashboard.summary.title')}
        </AppText>
        <Icon name="pencil-outline" size={20} color="accent" />
      </View>
      <View style={styles.pills}>
        <Pill tone={compressionWorn ? 'green' : 'amber'} label={compressionLabel} />
        <Pill tone="grey" label={t('calendar.day.pain', { pain })} />
        {swelling !== 'none' && <Pill tone="grey" label={t(`calendar.day.swelling.${swelling}`)} />}
        {sessions.map(({ id, kind, durationMin }) => (
          <Pill
            key={id}
            {...THERAPY_KIND_ICONS[kind]}
            label={`${t(`record.therapyKindShort.${kind}`)} ${formatDuration(durationMin)}`}
          />
        ))}
      </View>
      {note !== '' && (
        <AppText variant="secondary" color="text" numberOfLines={MAX_NOTE_LINES}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
