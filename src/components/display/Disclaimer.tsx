import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" isCentered style={styles.text}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACING.small } });
