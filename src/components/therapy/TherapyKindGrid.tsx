import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { THERAPY_KINDS, type TherapyKind } from '../../diary';
import { Chip, type ChipProps } from '../controls/Chip';

const COLUMNS = [THERAPY_KINDS.slice(0, 2), THERAPY_KINDS.slice(2)];

interface TherapyKindGridProps {
  getChipProps: (kind: TherapyKind) => Omit<ChipProps, 'label' | 'style'>;
}

/** One chip for each kind, in two columns that become one when they do not fit. */
export function TherapyKindGrid({ getChipProps }: TherapyKindGridProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {COLUMNS.map((kinds, index) => (
        <View key={index} style={styles.column}>
          {kinds.map((kind) => (
            <Chip key={kind} {...getChipProps(kind)} label={t(`record.therapyKindShort.${kind}`)} style={styles.chip} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  column: { flexGrow: 1, gap: 6, maxWidth: '100%' },
  chip: { paddingHorizontal: SPACING.tiny },
});
