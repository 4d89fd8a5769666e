import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useServices } from '../../hooks';

/** The last item of the scrolling content, so that a banner that loads late moves and covers nothing. */
export function AdSlot() {
  const { AdBanner } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View testID="ad-slot" aria-hidden={!isLoaded} style={[styles.slot, !isLoaded && styles.collapsed]}>
      <AdBanner onLoad={() => setIsLoaded(true)} onError={() => setIsLoaded(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: RADII.control, overflow: 'hidden' },
  // Absolute, because a zero-height child in the flow still adds its parent's gap.
  collapsed: { position: 'absolute', left: 0, right: 0, height: 0 },
});
