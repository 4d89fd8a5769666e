import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Chip } from './Chip';

/** Leaves the edge of the preceding chip visible. */
const SCROLL_MARGIN = 64;

interface ChipStripProps<T> {
  accessibilityLabel: string;
  options: readonly T[];
  getLabel: (option: T) => string;
  value: T;
  onChange: (value: T) => void;
}

/** A single choice in one scrolling row, as the filter between a screen's header and its list. */
export function ChipStrip<T>({ accessibilityLabel, options, getLabel, value, onChange }: ChipStripProps<T>) {
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<T, number>());

  // A value that the screen sets itself can lie beyond its edge.
  const scrollToSelectedChip = useCallback(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, (chipOffsets.current.get(value) ?? 0) - SCROLL_MARGIN) });
  }, [value]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function handleChipLayout(option: T, { nativeEvent }: LayoutChangeEvent) {
    chipOffsets.current.set(option, nativeEvent.layout.x);
    scrollToSelectedChip();
  }

  return (
    <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.chips}>
        {options.map((option) => (
          <View key={String(option)} onLayout={(event) => handleChipLayout(option, event)}>
            <Chip
              role="radio"
              label={getLabel(option)}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
});
