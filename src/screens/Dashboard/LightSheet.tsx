import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomSheet, Button, LightPill } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { RATED_STATUSES, type LightDescription } from './useLightDescriptions';
import { ValueWithUnit } from './ValueWithUnit';

/** Explains the rule of one traffic light, and leads to the screen that holds its records. */
export function LightSheet({ light, onClose }: { light: LightDescription; onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function handleOpenScreen() {
    onClose();
    light.openScreen();
  }

  return (
    <BottomSheet
      title={t(`dashboard.lights.${light.kind}.title`)}
      onClose={onClose}
      footer={<Button label={t(`dashboard.lights.${light.kind}.open`)} onPress={handleOpenScreen} />}
    >
      <View style={styles.reading}>
        <View accessible style={styles.row}>
          <ValueWithUnit variant="title" value={light.value} unit={light.unit} />
          <LightPill status={light.status} label={light.statusLabels[light.status]} />
        </View>
        <AppText variant="secondary">{light.basis}</AppText>
      </View>
      <View style={styles.ranges}>
        {RATED_STATUSES.map((status) => (
          <View key={status} accessible style={styles.row}>
            <LightPill status={status} label={light.statusLabels[status]} />
            <AppText variant="label">{light.ranges[status]}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary">{t(`dashboard.lights.${light.kind}.rule`)}</AppText>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reading: { gap: SPACING.tiny },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  ranges: {
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.track,
  },
}));
