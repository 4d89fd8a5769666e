import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Ring } from '../../components';
import { MAX_COUNTS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks';

const max = MAX_COUNTS.freeDocuments;

/** `documentCount` exceeds the allowance after a refund or a restore. */
export function FreeAllowance({ documentCount: count }: { documentCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const state = count > max ? 'exceeded' : 'within';
  return (
    <Card onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      {!isLargeText && (
        <Ring fraction={Math.min(1, count / max)} size={48} tone="accent">
          <Icon name="folder-outline" size={20} color="accent" />
        </Ring>
      )}
      <View style={styles.texts}>
        <AppText variant="label">{t(`documents.allowance.${state}.title`, { count, max })}</AppText>
        <AppText variant="caption">{t(`documents.allowance.${state}.hint`, { max })}</AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap },
  texts: { flex: 1, gap: 2 },
});
