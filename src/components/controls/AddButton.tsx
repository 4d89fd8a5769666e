import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles, useBottomInset } from '../../hooks';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** Floats over a list, which needs `useContentPadding({ hasAddButton: true })`. */
export function AddButton({ accessibilityLabel, onPress }: AddButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.gutter;
  return (
    <View style={[styles.anchor, { bottom }]}>
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
        <Icon name="plus" size={28} color="onAction" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    right: SPACING.gutter,
    borderRadius: RADII.round,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  button: {
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.action,
  },
}));
