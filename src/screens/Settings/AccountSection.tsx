import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import { useDiary, useFormatter, useIsPremium } from '../../hooks';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { fullName, therapyStartDate } = useDiary().profile;
  const isPremium = useIsPremium();

  return (
    <ListGroup>
      <ListRow
        icon="account-outline"
        tone="accent"
        title={t('onboarding.profile.title')}
        subtitle={fullName ?? t('settings.therapySince', { date: formatDate(therapyStartDate, 'medium') })}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <ListRow
        icon={isPremium ? 'check-decagram-outline' : 'star-four-points-outline'}
        tone={isPremium ? 'green' : 'amber'}
        title={t('paywall.title')}
        subtitle={t(isPremium ? 'settings.premiumActive' : 'settings.premiumOffer')}
        onPress={isPremium ? undefined : () => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
