import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
}

/** An inline message about a state, such as a denied permission. `children` are its buttons. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={tone} />
        <View accessible aria-live="polite" style={styles.texts}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="secondary" color={title === undefined ? 'text' : 'secondaryText'}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: SPACING.tiny / 2 },
});
