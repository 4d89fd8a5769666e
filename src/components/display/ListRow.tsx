import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import { createThemedStyles, useIsLargeText } from '../../hooks';
import { Touchable } from '../controls/Touchable';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, at the end of the row. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, value, icon, tone, accessory, onPress }: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && <AppText variant="secondary">{value}</AppText>;
  const content = (
    <>
      {icon && !isLargeText && <IconCircle icon={icon} tone={tone} size={36} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory ?? (onPress && <Icon name="chevron-right" color="secondaryText" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

/** A card of rows with separators between them. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1 },
  separator: { height: 1, marginHorizontal: SPACING.gutter, backgroundColor: colors.border },
}));
