import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconCircle, Notice, Pill, Ring } from '../../components';
import { RANGES } from '../../constants/limits';
import { getPainLevel } from '../../constants/painLevels';
import { SPACING } from '../../constants/theme';
import { getTimestampDate, isLateEntry, type DayEntry } from '../../diary';
import { useFormatter, useIsLargeText, usePreferences, useToday } from '../../hooks';

const SYMBOL_SIZE = 56;

interface EntryCardProps {
  entry: DayEntry;
  onPress: () => void;
}

export function EntryCards({ entry, onPress }: EntryCardProps) {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatter();
  const createdDate = formatRecentDate(getTimestampDate(entry.createdAt), useToday());
  return (
    <>
      <CompressionSummary entry={entry} onPress={onPress} />
      <SymptomsSummary entry={entry} onPress={onPress} />
      {entry.note !== '' && (
        <Card onPress={onPress} style={styles.note}>
          <AppText variant="secondary">{t('common.note')}</AppText>
          <AppText>{entry.note}</AppText>
        </Card>
      )}
      {isLateEntry(entry) && (
        <Notice tone="grey" icon="history" message={t('calendar.day.addedLater', { date: createdDate })} />
      )}
    </>
  );
}

function CompressionSummary({ entry, onPress }: EntryCardProps) {
  const { compressionWorn, compressionHours, compressionClass, garmentType, notWornReason } = entry;
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const isLargeText = useIsLargeText();
  const tone = compressionWorn ? 'green' : 'amber';
  const details = [
    compressionHours !== null && t('quickLog.compression.hoursValue', { hours: formatDecimal(compressionHours) }),
    compressionClass && t('quickLog.compression.classValue', { compressionClass }),
    garmentType && t(`record.garmentType.${garmentType}`),
    notWornReason && t(`record.notWornReason.${notWornReason}`),
  ].filter(Boolean);

  return (
    <Card tone={tone} onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <IconCircle
          icon={compressionWorn ? 'shield-check-outline' : 'shield-off-outline'}
          tone={tone}
          size={SYMBOL_SIZE}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="section">
          {t(compressionWorn ? 'quickLog.compression.worn' : 'quickLog.compression.notWorn')}
        </AppText>
        {details.length > 0 && <AppText variant="secondary">{details.join(' · ')}</AppText>}
      </View>
    </Card>
  );
}

function SymptomsSummary({ entry, onPress }: EntryCardProps) {
  const { pain, swelling, painZones, hotDay, menstruating } = entry;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPeriodShown = usePreferences().cycleTracking && menstruating === true;
  const { tone } = getPainLevel(pain);

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        {!isLargeText && (
          <View aria-hidden>
            <Ring fraction={pain / RANGES.pain.max} size={SYMBOL_SIZE} tone={tone}>
              <AppText variant="section">{pain}</AppText>
            </Ring>
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="section">{t('calendar.day.pain', { pain })}</AppText>
          <AppText variant="secondary">{t(`calendar.day.swelling.${swelling}`)}</AppText>
        </View>
      </View>
      {(painZones.length > 0 || hotDay || isPeriodShown) && (
        <View style={styles.pills}>
          {painZones.map((zone) => (
            <Pill key={zone} tone="grey" label={t(`record.bodyZone.${zone}`)} />
          ))}
          {hotDay && <Pill tone="orange" icon="white-balance-sunny" label={t('quickLog.hotDay')} />}
          {isPeriodShown && <Pill tone="red" icon="water" label={t('quickLog.period')} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  texts: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: { gap: SPACING.tiny },
});
