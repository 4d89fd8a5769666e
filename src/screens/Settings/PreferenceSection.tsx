import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelledChipGroup, ListGroup, SectionHeader, ToggleRow } from '../../components';
import { SPACING } from '../../constants/theme';
import { APPEARANCES, LANGUAGES } from '../../diary';
import { useCommitPreferences, usePreferences } from '../../hooks';

const LANGUAGE_OPTIONS = [...LANGUAGES, 'system'] as const;

export function PreferenceSection() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const commitPreferences = useCommitPreferences();

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <ListGroup>
        <ToggleRow
          isListRow
          icon="calendar-heart-outline"
          tone="red"
          label={t('settings.cycleTracking')}
          hint={t('settings.cycleTrackingHint')}
          value={preferences.cycleTracking}
          onChange={(cycleTracking) => commitPreferences({ cycleTracking })}
        />
        <View style={styles.choices}>
          <LabelledChipGroup
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            getLabel={(language) => t(`settings.languages.${language}`)}
            value={preferences.language}
            onChange={(language) => commitPreferences({ language })}
          />
          <LabelledChipGroup
            label={t('settings.appearance')}
            options={APPEARANCES}
            getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
            value={preferences.appearance}
            onChange={(appearance) => commitPreferences({ appearance })}
          />
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.gutter, padding: SPACING.gutter } });
