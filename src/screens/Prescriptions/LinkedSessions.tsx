import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon, Touchable } from '../../components';
import { SIZES, SPACING } from '../../constants/theme';
import type { TherapySession } from '../../diary';
import { useFormatter, useIsLargeText } from '../../hooks';

interface LinkedSessionsProps {
  sessions: readonly TherapySession[];
  isInitiallyExpanded: boolean;
}

/** A row that expands to the dates of a prescription's sessions. Each date opens its session. */
export function LinkedSessions({ sessions, isInitiallyExpanded }: LinkedSessionsProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <AppText variant="label" style={styles.label}>
          {t('prescriptions.linkedSessions', { count: sessions.length })}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <View style={styles.dates}>
          {sessions.map(({ id, date }, index) => (
            <View key={id} style={[styles.cell, isLargeText ? styles.growingCell : styles.columnCell]}>
              <Chip
                label={formatDate(date, 'dayMonthShort')}
                accessibilityLabel={t('prescriptions.sessionLabel', {
                  unitNumber: index + 1,
                  date: formatDate(date, 'dayMonthShort'),
                })}
                onPress={() => navigation.navigate('SessionEditor', { sessionId: id })}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  label: { flex: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.gutter - CELL_PADDING, paddingTop: 0 },
  cell: { padding: CELL_PADDING },
  columnCell: { width: '33.33%' },
  growingCell: { flexGrow: 1 },
});
