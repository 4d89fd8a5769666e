import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../../components';
import { createThemedStyles } from '../../hooks';

/** Continues the native launch screen while the store loads. */
export function Launch() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().screen}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
