import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText, FieldError, Slider, SLIDER_THUMB_SIZE } from '../../components';
import { RANGES } from '../../constants/limits';
import { getPainLevel } from '../../constants/painLevels';
import { SPACING } from '../../constants/theme';
import { useServices, useTheme } from '../../hooks';
import type { DayLogSectionProps } from './dayLogSchema';

const PAIN_VALUES = Array.from({ length: RANGES.pain.max + 1 }, (_, value) => value);

export interface PainFieldProps extends DayLogSectionProps {
  /** Called with the field's view when a save finds the pain unset. */
  onFocusPain: (view: View) => void;
}

export function PainField({ control, onFocusPain }: PainFieldProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control, name: 'pain' });
  const view = useRef<View>(null);
  useImperativeHandle(field.ref, () => ({ focus: () => view.current && onFocusPain(view.current) }));
  const pain = field.value;
  const level = pain === null ? null : getPainLevel(pain);
  const levelText = level ? t(`quickLog.pain.level.${level.name}`) : t('quickLog.pain.unset');

  function handleChange(value: number) {
    haptics.playSelection();
    field.onChange(value);
  }

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <View style={styles.titleRow}>
        <AppText variant="section" role="heading">
          {t('quickLog.pain.title')}
        </AppText>
        <View aria-hidden style={styles.reading}>
          {level && (
            <AppText variant="figure" color={level.tone}>
              {pain}
            </AppText>
          )}
          <AppText variant="secondary" color={level ? 'secondaryText' : 'accent'} maxFontSizeMultiplier={1.5}>
            {levelText}
          </AppText>
        </View>
      </View>
      <Slider
        label={t('quickLog.pain.title')}
        value={pain}
        valueText={level ? t('quickLog.pain.spokenValue', { pain, level: levelText }) : t('common.notSet')}
        range={RANGES.pain}
        onChange={handleChange}
        trackFill={<PainGradient />}
        scale={<PainScale pain={pain} />}
      />
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </View>
  );
}

function PainGradient() {
  const { green, amber, red } = useTheme().tones;
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="pain" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={green.fill} />
          <Stop offset={0.5} stopColor={amber.fill} />
          <Stop offset={1} stopColor={red.fill} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#pain)" />
    </Svg>
  );
}

function PainScale({ pain }: { pain: number | null }) {
  return (
    <View aria-hidden style={styles.scale}>
      {PAIN_VALUES.map((value) => (
        <View key={value} style={styles.tick}>
          <AppText
            variant={value === pain ? 'captionStrong' : 'caption'}
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.tickLabel}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    minHeight: 28,
  },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  // Ticks have no width, so that each label is centred on the thumb's position for its value.
  scale: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SLIDER_THUMB_SIZE / 2 },
  tick: { width: 0, alignItems: 'center' },
  tickLabel: { width: SLIDER_THUMB_SIZE },
});
