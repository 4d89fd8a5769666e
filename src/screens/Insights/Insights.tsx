import { useTranslation } from 'react-i18next';
import { AppText, Button, Disclaimer, IconButton, ScrollScreen, TabHeader } from '../../components';
import { useIsLargeText, useIsPremium } from '../../hooks';
import { useOpenPremiumScreen } from '../../navigation/useOpenPremiumScreen';
import { ANALYSES } from './analyses';
import { FindingCards } from './FindingCards';
import { LockedCard } from './LockedCard';

export function Insights() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const openPremiumScreen = useOpenPremiumScreen();
  const isLargeText = useIsLargeText();
  const openReport = () => openPremiumScreen('Report');
  const reportButton = isLargeText ? (
    <IconButton icon="file-document-outline" accessibilityLabel={t('insights.report')} onPress={openReport} />
  ) : (
    <Button
      variant="secondary"
      isCompact
      icon={isPremium ? 'file-document-outline' : 'lock-outline'}
      label={t('insights.report')}
      onPress={openReport}
    />
  );

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.insights')} action={reportButton} />}>
      {isPremium ? (
        <FindingCards />
      ) : (
        <>
          <AppText variant="secondary">{t('insights.lockedIntroduction')}</AppText>
          {ANALYSES.map((analysis) => (
            <LockedCard key={analysis} analysis={analysis} />
          ))}
        </>
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}
