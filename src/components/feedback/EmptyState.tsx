import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { SixArcs } from '../display/BrandMark';
import { IconCircle } from '../display/Icon';

const ILLUSTRATION_SIZE = 132;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
}

/** An illustration, one bold line and one hint, centred in the free space. `children` is the action. */
export function EmptyState({ icon, title, hint, tone = 'accent', children }: EmptyStateProps) {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} viewBox="0 0 100 100" style={styles.arcs}>
          <SixArcs color={tint} strokeWidth={7} />
        </Svg>
        <IconCircle icon={icon} tone={tone} size={76} />
      </View>
      <AppText variant="section" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered style={styles.hint}>
        {hint}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.large,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.gap,
  },
  arcs: { position: 'absolute' },
  hint: { maxWidth: 310 },
  actions: { gap: SPACING.small, minWidth: 220, maxWidth: '100%', marginTop: SPACING.gap },
});
