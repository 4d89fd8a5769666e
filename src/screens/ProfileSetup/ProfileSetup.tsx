import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDefaultProfile, createEmptyDiary, toTimestamp } from '../../diary';
import { useCommit, useServices, useToday } from '../../hooks';
import { ProfileForm, type ProfileDetails } from '../ProfileEditor';

export function ProfileSetup() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const commit = useCommit();
  // This screen opens at the moment when the user accepts the disclaimer.
  const [profile] = useState(() => createDefaultProfile(today, toTimestamp(clock.getNow())));

  // Once a diary exists, `RootNavigator` replaces the setup screens.
  async function handleSubmit(details: ProfileDetails) {
    await commit((data) => ({ ...data, diary: data.diary ?? createEmptyDiary({ ...profile, ...details }) }));
  }

  return (
    <ProfileForm
      title={t('onboarding.profile.setupTitle')}
      introduction={t('onboarding.profile.introduction')}
      submitLabel={t('onboarding.profile.startDiary')}
      profile={profile}
      onSubmit={handleSubmit}
    />
  );
}
