import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useServices } from '../../hooks';
import { AppText } from '../display/AppText';
import { createAdjustableProps, stepValue, type AdjustableValue } from './adjustableProps';
import { IconButton } from './IconButton';

/** Shows `valueText` between a minus and a plus button. */
export function Stepper(adjustable: AdjustableValue) {
  const { label, value, valueText, range, onChange } = adjustable;
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handleStep(direction: 1 | -1) {
    haptics.playSelection();
    onChange(stepValue(adjustable, direction));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="square"
        accessibilityLabel={t('common.decreaseField', { field: label })}
        isDisabled={value === range.min}
        onPress={() => handleStep(-1)}
      />
      <View {...createAdjustableProps(adjustable)} style={styles.value}>
        <AppText variant="figure">{valueText}</AppText>
      </View>
      <IconButton
        icon="plus"
        variant="square"
        accessibilityLabel={t('common.increaseField', { field: label })}
        isDisabled={value === range.max}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  value: { minWidth: 72, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
