import { useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { Icon } from '../display/Icon';

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Asks for confirmation and deletes. The row slides back when the promise settles. */
  onDelete: () => Promise<unknown>;
}

/** A shortcut only: the row's editor also needs a Delete button, which screen readers can reach. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  async function handleOpen() {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}

function renderDeleteAction() {
  return <DeleteAction />;
}

function DeleteAction() {
  return (
    <View style={useStyles().action}>
      <Icon name="trash-can-outline" color="red" />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  action: {
    width: 72,
    marginLeft: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: tones.red.tint,
  },
}));
