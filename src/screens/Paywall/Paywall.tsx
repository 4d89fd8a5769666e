import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FeatureRow, FormScreen, Notice, StackHeader } from '../../components';
import { MAX_COUNTS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useIsPremium } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { PurchaseActions } from './PurchaseActions';
import { SampleReport } from './SampleReport';
import { usePurchase, type PurchaseProblem } from './usePurchase';

const FEATURES = [
  { key: 'report', icon: 'file-document-check-outline', tone: 'accent' },
  { key: 'insights', icon: 'chart-box-outline', tone: 'orange' },
  { key: 'documents', icon: 'folder-multiple-outline', tone: 'purple' },
  { key: 'noAds', icon: 'advertisements-off', tone: 'green' },
] as const;

export function Paywall({ route }: ScreenProps<'Paywall'>) {
  const destination = route.params?.destination;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const purchase = usePurchase();

  useEffect(() => {
    if (isPremium) {
      navigation.dispatch(destination ? StackActions.replace(destination) : StackActions.pop());
    }
  }, [isPremium, destination, navigation]);

  return (
    <FormScreen
      // The key scrolls the content back to the top, where the message is.
      key={purchase.problem}
      header={<StackHeader title={t('paywall.title')} isModal />}
      footer={<PurchaseActions {...purchase} />}
    >
      {purchase.problem && <ProblemNotice problem={purchase.problem} />}
      <SampleReport />
      <View style={styles.headline}>
        <AppText variant="figure" role="heading" isCentered>
          {t(destination === 'DocumentEditor' ? 'paywall.documentsHeadline' : 'paywall.headline')}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('paywall.oneTimePurchase')}
        </AppText>
      </View>
      <View style={styles.features}>
        {FEATURES.map(({ key, icon, tone }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`paywall.features.${key}.title`)}
            description={t(`paywall.features.${key}.description`, { max: MAX_COUNTS.freeDocuments })}
          />
        ))}
      </View>
    </FormScreen>
  );
}

function ProblemNotice({ problem }: { problem: PurchaseProblem }) {
  const { t } = useTranslation();
  const isFailure = problem !== 'cancelled' && problem !== 'notOwned';
  return (
    <Notice
      tone={isFailure ? 'amber' : 'grey'}
      icon={isFailure ? 'alert-outline' : 'information-outline'}
      title={t(`paywall.problems.${problem}.title`)}
      message={t(`paywall.problems.${problem}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.tiny, paddingVertical: SPACING.tiny },
  features: { gap: 14, paddingHorizontal: SPACING.tiny },
});
