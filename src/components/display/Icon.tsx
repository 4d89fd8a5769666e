import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { getContentColor, type ContentColor } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={getContentColor(useTheme(), color)} />;
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'grey', size = 40 }: IconCircleProps) {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone === 'grey' ? 'text' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
