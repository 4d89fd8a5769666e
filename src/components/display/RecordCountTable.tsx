import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordCounts } from '../../backup';
import { SPACING } from '../../constants/theme';
import { useFormatter, useIsLargeText } from '../../hooks';
import { AppText } from './AppText';
import { Card } from './Card';

interface RecordCountColumn {
  heading: string;
  counts: RecordCounts;
}

const TABLES: (keyof RecordCounts)[] = [
  'dayEntries',
  'therapySessions',
  'weightEntries',
  'measurements',
  'documents',
  'prescriptions',
  'progressPhotos',
];

/** The number of records in each table. Tables that are empty in every column are left out, except the days. */
export function RecordCountTable({ columns }: { columns: RecordCountColumn[] }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const isLargeText = useIsLargeText();
  const tables = TABLES.filter((table) => table === 'dayEntries' || columns.some(({ counts }) => counts[table] > 0));
  const cellStyle = isLargeText || columns.length === 1 ? styles.wideCell : styles.cell;

  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        {columns.map(({ heading }) => (
          <AppText key={heading} variant="caption" style={cellStyle}>
            {heading}
          </AppText>
        ))}
      </View>
      {tables.map((table) => (
        <View key={table} accessible style={styles.row}>
          <AppText color="secondaryText" style={isLargeText ? styles.fullWidthLabel : styles.label}>
            {t(`backup.collections.${table}`)}
          </AppText>
          {columns.map(({ heading, counts }) => (
            <AppText
              key={heading}
              variant="bodyStrong"
              accessibilityLabel={`${heading}: ${counts[table]}`}
              style={columns.length === 1 ? undefined : cellStyle}
            >
              {formatCount(counts[table])}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.small },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flex: 1 },
  fullWidthLabel: { flexBasis: '100%' },
  cell: { width: 64, textAlign: 'right' },
  wideCell: { flex: 1, textAlign: 'right' },
});
