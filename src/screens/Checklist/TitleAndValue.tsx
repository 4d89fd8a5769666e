import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';

export function TitleAndValue({ title, value }: { title: string; value?: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <AppText variant="bodyStrong" style={!isLargeText && styles.title}>
        {title}
      </AppText>
      {value !== undefined && <AppText variant="label">{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.small },
  title: { flex: 1 },
});
