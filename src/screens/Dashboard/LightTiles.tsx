import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, IconCircle, LightPill } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';
import { LightSheet } from './LightSheet';
import { useLightDescriptions, type LightDescription } from './useLightDescriptions';
import { ValueWithUnit } from './ValueWithUnit';

/** Below this width, measured in unscaled text points, a half-width tile has no room for its icon. */
const MIN_WIDTH_FOR_ICON = 350;

export function LightTiles() {
  const lights = useLightDescriptions();
  const [explainedKind, setExplainedKind] = useState<LightDescription['kind'] | null>(null);
  const explainedLight = lights.find(({ kind }) => kind === explainedKind);
  return (
    <View style={styles.grid}>
      {lights.map((light) => (
        <LightTile key={light.kind} light={light} onPress={() => setExplainedKind(light.kind)} />
      ))}
      {explainedLight && <LightSheet light={explainedLight} onClose={() => setExplainedKind(null)} />}
    </View>
  );
}

function LightTile({ light, onPress }: { light: LightDescription; onPress: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCompact = !isLargeText && width / fontScale < MIN_WIDTH_FOR_ICON;
  const title = t(`dashboard.lights.${light.kind}.title`);
  const statusLabel = light.statusLabels[light.status];
  return (
    <Card
      accessibilityLabel={`${title}: ${[light.value, light.unit].join(' ').trim()}, ${statusLabel}`}
      onPress={onPress}
      style={[styles.tile, isLargeText ? styles.fullWidth : styles.halfWidth, isCompact && styles.compact]}
    >
      <View style={styles.header}>
        {!isCompact && <IconCircle icon={light.icon} size={28} />}
        <AppText variant="secondary" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.value}>
        <ValueWithUnit variant={isCompact ? 'bodyStrong' : 'section'} value={light.value} unit={light.unit} />
      </View>
      <LightPill status={light.status} label={statusLabel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, gap: 6, padding: SPACING.gap },
  compact: { paddingHorizontal: 10 },
  halfWidth: { flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  value: { flexGrow: 1 },
});
