import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../diary';
import { useCommitDiary, useDiary } from '../../hooks';
import { ProfileForm } from './ProfileForm';
import type { ProfileDetails } from './profileSchema';

export function ProfileEditor() {
  const { t } = useTranslation();
  const { profile } = useDiary();
  const commitDiary = useCommitDiary();

  async function handleSubmit(details: ProfileDetails, closeForm: () => void) {
    if (await commitDiary((diary) => saveProfile(diary, details), t('onboarding.profile.saved'))) {
      closeForm();
    }
  }

  return (
    <ProfileForm
      title={t('onboarding.profile.title')}
      submitLabel={t('common.save')}
      profile={profile}
      onSubmit={handleSubmit}
    />
  );
}
