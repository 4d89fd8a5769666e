import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, overline, action }: TabHeaderProps) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.flexible}>
        {overline !== undefined && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

interface StackHeaderProps {
  /** Text, or a control such as the Quick Log's date button. */
  title?: ReactNode;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function StackHeader({ title, isModal, action }: StackHeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <View style={[styles.flexible, styles.centered]}>
        {typeof title === 'string' ? (
          <AppText variant="section" role="heading" isCentered numberOfLines={2} maxFontSizeMultiplier={1.15}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.actionSlot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  tabHeader: { minHeight: 70 },
  flexible: { flex: 1 },
  centered: { alignItems: 'center' },
  actionSlot: { minWidth: SIZES.touchTarget },
});
