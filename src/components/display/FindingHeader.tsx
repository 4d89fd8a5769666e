import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';

/** The result of an analysis. `title` states it as a sentence. */
export interface Finding {
  title: string;
  detail: string;
}

/** Opens an analysis screen. */
export function FindingHeader({ title, detail }: Finding) {
  return (
    <View style={styles.header}>
      <AppText variant="figure" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.tiny, paddingVertical: SPACING.tiny },
  title: { fontVariant: ['proportional-nums'] },
});
