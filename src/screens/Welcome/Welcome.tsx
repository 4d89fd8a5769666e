import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, Button, Card, CheckboxRow, FeatureRow, FieldError, ScrollScreen } from '../../components';
import { SPACING } from '../../constants/theme';

const FEATURES = [
  { key: 'quick', icon: 'timer-outline', tone: 'accent' },
  { key: 'private', icon: 'lock-outline', tone: 'green' },
  { key: 'report', icon: 'file-document-check-outline', tone: 'purple' },
] as const;

export function Welcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAccepted, setIsAccepted] = useState(false);
  const [hasTriedToStart, setHasTriedToStart] = useState(false);

  function handleStart() {
    setHasTriedToStart(true);
    if (isAccepted) {
      navigation.navigate('ProfileSetup');
    }
  }

  return (
    <ScrollScreen>
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <BrandMark size={96} />
          <AppText variant="title" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color="secondaryText" isCentered style={styles.tagline}>
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ key, icon, tone }) => (
            <FeatureRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`onboarding.features.${key}.title`)}
              description={t(`onboarding.features.${key}.description`)}
            />
          ))}
        </View>
      </View>
      <Card style={styles.disclaimerCard}>
        <CheckboxRow
          label={t('onboarding.acceptDisclaimer')}
          labelVariant="secondary"
          value={isAccepted}
          onChange={setIsAccepted}
          style={styles.disclaimer}
        />
      </Card>
      {hasTriedToStart && !isAccepted && <FieldError message={t('onboarding.disclaimerRequired')} />}
      <View style={styles.actions}>
        <Button label={t('onboarding.getStarted')} onPress={handleStart} />
        <Button label={t('onboarding.restore')} variant="text" onPress={() => navigation.navigate('Restore')} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 32, paddingVertical: SPACING.gutter },
  brand: { alignItems: 'center', gap: SPACING.tiny },
  name: { marginTop: SPACING.gutter, fontSize: 34, lineHeight: 40 },
  tagline: { maxWidth: 280 },
  features: { gap: SPACING.gutter, paddingHorizontal: SPACING.small },
  disclaimerCard: { padding: 0, overflow: 'hidden' },
  disclaimer: { alignItems: 'flex-start', padding: 14 },
  actions: { gap: SPACING.tiny },
});
