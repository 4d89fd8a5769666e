import { StyleSheet } from 'react-native';
import { AppText, type TextVariant } from '../../components';

interface ValueWithUnitProps {
  variant: TextVariant;
  value: string;
  unit?: string;
}

export function ValueWithUnit({ variant, value, unit }: ValueWithUnitProps) {
  return (
    <AppText variant={variant} style={styles.value}>
      {value}
      {unit !== undefined && <AppText variant="secondary" style={styles.unit}>{` ${unit}`}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  // A nested line height would replace that of the larger value on a phone.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
