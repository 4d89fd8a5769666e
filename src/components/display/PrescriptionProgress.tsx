import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { PrescriptionStatus } from '../../diary';
import { createThemedStyles, useTheme } from '../../hooks';
import { AppText } from './AppText';
import { Pill } from './Pill';
import { ProgressBar } from './ProgressBar';

/** More segments are too narrow to count on a small phone, so the bar becomes continuous. */
const MAX_SEGMENT_COUNT = 24;

/** A bar with one segment for each unit, above the prescription's warnings and the number of units left. */
export function PrescriptionProgress({ status }: { status: PrescriptionStatus }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { remainingUnits, daysUntilExpiry, isExpired, isExpiring, isFollowUpDue } = status;
  const expiryLabel =
    daysUntilExpiry === 0 ? t('prescriptions.expiresToday') : t('prescriptions.expiresIn', { count: daysUntilExpiry });

  return (
    <View style={styles.container}>
      <UnitBar status={status} />
      <View style={styles.footer}>
        {isFollowUpDue && <Pill tone="amber" icon="alert-outline" label={t('prescriptions.followUpDue')} />}
        {isExpiring && <Pill tone="amber" icon="clock-outline" label={expiryLabel} />}
        {isExpired && remainingUnits > 0 && <Pill tone="grey" label={t('prescriptions.expired')} />}
        <AppText variant="secondary" style={styles.remaining}>
          {remainingUnits === 0
            ? t('prescriptions.allUsed')
            : t(isExpired ? 'prescriptions.unitsUnused' : 'prescriptions.unitsLeft', { count: remainingUnits })}
        </AppText>
      </View>
    </View>
  );
}

function UnitBar({ status: { prescription, usedUnits, isExpired } }: { status: PrescriptionStatus }) {
  const styles = useStyles();
  const tone = isExpired ? 'grey' : 'accent';
  const usedStyle = { backgroundColor: useTheme().tones[tone].fill };

  if (prescription.unitsPrescribed > MAX_SEGMENT_COUNT) {
    return <ProgressBar fraction={usedUnits / prescription.unitsPrescribed} tone={tone} />;
  }
  return (
    <View style={styles.segments}>
      {Array.from({ length: prescription.unitsPrescribed }, (_, index) => (
        <View key={index} style={[styles.segment, index < usedUnits && usedStyle]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 10 },
  segments: { flexDirection: 'row', gap: SPACING.tiny },
  segment: { flex: 1, height: 8, borderRadius: RADII.round, backgroundColor: colors.track },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  remaining: { flexGrow: 1, textAlign: 'right' },
}));
