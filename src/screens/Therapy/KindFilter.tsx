import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../components';
import { SPACING } from '../../constants/theme';
import { THERAPY_KINDS, type TherapyKind } from '../../diary';

/** Leaves the edge of the preceding chip visible. */
const SCROLL_MARGIN = 64;

interface KindFilterProps {
  /** Undefined shows every kind. */
  kind: TherapyKind | undefined;
  onChange: (kind: TherapyKind | undefined) => void;
}

export function KindFilter({ kind, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<TherapyKind | undefined, number>());

  // A filter that arrives with the route can lie beyond the screen's edge.
  const scrollToSelectedChip = useCallback(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, (chipOffsets.current.get(kind) ?? 0) - SCROLL_MARGIN) });
  }, [kind]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function handleChipLayout(option: TherapyKind | undefined, { nativeEvent }: LayoutChangeEvent) {
    chipOffsets.current.set(option, nativeEvent.layout.x);
    scrollToSelectedChip();
  }

  return (
    <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t('therapy.filter')} style={styles.chips}>
        {[undefined, ...THERAPY_KINDS].map((option) => (
          <View key={option ?? 'all'} onLayout={(event) => handleChipLayout(option, event)}>
            <Chip
              role="radio"
              label={option ? t(`record.therapyKindShort.${option}`) : t('therapy.allKinds')}
              isSelected={option === kind}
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
