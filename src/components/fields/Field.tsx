import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { AppText } from '../display/AppText';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldProps extends FieldLabelProps, PropsWithChildren {
  /** Replaces the hint. */
  error?: string;
}

/** A label above a control, with a hint or an error below it. */
export function Field({ label, hint, isOptional, error, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="secondary">{isOptional ? `${label} (${t('common.optional')})` : label}</AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText role="alert" variant="secondary" color="red">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The filled box of text and date fields. */
export const useFieldBoxStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: tones.accent.foreground },
  invalid: { borderColor: tones.red.foreground },
}));
