import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useServices } from '../../hooks';
import { AppText, type TextVariant } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  labelVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function CheckboxRow({ label, value, onChange, hint, labelVariant = 'bodyStrong', style }: CheckboxRowProps) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Touchable role="checkbox" aria-checked={value} onPress={handlePress} style={[styles.row, style]}>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? 'accent' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <AppText variant={labelVariant} color="text">
          {label}
        </AppText>
        {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: SIZES.touchTarget },
  texts: { flex: 1 },
});
