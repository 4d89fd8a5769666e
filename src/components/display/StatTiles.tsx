import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';
import { AppText } from './AppText';
import { Card } from './Card';

interface Stat {
  value: string;
  label: string;
}

/** Two or three figures side by side. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {stats.map(({ value, label }) => (
        <Card key={label} style={[styles.tile, !isLargeText && styles.equalWidth]}>
          <View accessible>
            <AppText variant="figure">{value}</AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  tile: { padding: SPACING.gap },
  equalWidth: { flex: 1 },
});
