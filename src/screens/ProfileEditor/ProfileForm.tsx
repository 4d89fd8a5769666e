import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, ChipField, DateField, FormScreen, StackHeader, TextField } from '../../components';
import { SPACING } from '../../constants/theme';
import { shiftMonths, STAGES } from '../../diary';
import { useSchemaForm } from '../../forms';
import { useDiscardGuard, useFormatter, useToday } from '../../hooks';
import { createProfileSchema, toProfileFormValues, type ProfileDetails } from './profileSchema';

/** The birth date picker opens this far back, near the typical user's birth year. */
const TYPICAL_AGE_MONTHS = 40 * 12;

interface ProfileFormProps {
  title: string;
  introduction?: string;
  submitLabel: string;
  profile: ProfileDetails;
  /** `closeForm` leaves the screen without asking about unsaved changes. */
  onSubmit: (details: ProfileDetails, closeForm: () => void) => Promise<void>;
}

export function ProfileForm({ title, introduction, submitLabel, profile, onSubmit }: ProfileFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit, formState } = useSchemaForm(
    createProfileSchema(t, today, profile),
    toProfileFormValues(profile, useFormatter()),
  );
  const closeForm = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((details) => onSubmit(details, closeForm));

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      footer={<Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      {introduction !== undefined && <AppText color="secondaryText">{introduction}</AppText>}
      <Card style={styles.card}>
        <TextField
          control={control}
          name="fullName"
          label={t('onboarding.profile.name')}
          hint={t('onboarding.profile.nameHint')}
          isOptional
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="heightCm"
          label={t('onboarding.profile.height')}
          unit="cm"
          inputMode="decimal"
        />
        <DateField
          control={control}
          name="birthDate"
          label={t('onboarding.profile.birthDate')}
          initialPickerDate={shiftMonths(today, -TYPICAL_AGE_MONTHS)}
          prefersYearSelection
          isClearable
        />
      </Card>
      <Card style={styles.card}>
        <DateField control={control} name="therapyStartDate" label={t('onboarding.profile.therapyStart')} />
        <ChipField
          control={control}
          name="stage"
          label={t('onboarding.profile.stage')}
          isOptional
          options={STAGES}
          getLabel={(stage) => t('onboarding.profile.stageOption', { stage })}
        />
        <TextField
          control={control}
          name="bmiThreshold"
          label={t('onboarding.profile.bmiThreshold')}
          hint={t('onboarding.profile.bmiThresholdHint')}
          inputMode="decimal"
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gutter } });
