import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Disclaimer,
  FindingHeader,
  MissingEntries,
  ScrollScreen,
  SectionHeader,
  StackHeader,
  Touchable,
} from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { BODY_MAP_TREND_MIN_ENTRIES, type BodyZone } from '../../diary';
import { createThemedStyles, useServices } from '../../hooks';
import { BodyFigures } from './BodyFigures';
import { BodyMapLegend } from './BodyMapLegend';
import { useBodyMap } from './useBodyMap';
import { ZoneBar } from './ZoneBar';

export function BodyMap() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { zones, namedZones, hasTrends, loggedDayCount, previousLoggedDayCount, finding, describeZone } = useBodyMap();
  const [chosenZone, setChosenZone] = useState<BodyZone>();
  const selected = zones.find(({ zone }) => zone === chosenZone) ?? namedZones[0];

  function selectZone(zone: BodyZone) {
    haptics.playSelection();
    setChosenZone(zone);
  }

  return (
    <ScrollScreen header={<StackHeader title={t('insights.analyses.BodyMap.name')} />}>
      {selected ? (
        <>
          <FindingHeader title={finding.title} detail={t('insights.bodyMap.tapHint')} />
          <Card>
            <BodyFigures zones={zones} maxWidth={150} selectedZone={selected.zone} onSelectZone={selectZone} />
            <BodyMapLegend hasTrends={hasTrends} />
            <View accessible style={styles.details}>
              <AppText variant="bodyStrong">{t(`record.bodyZone.${selected.zone}`)}</AppText>
              <AppText variant="secondary">{describeZone(selected)}</AppText>
            </View>
          </Card>
          <SectionHeader title={t('insights.bodyMap.ranking')} />
          <Card style={styles.ranking}>
            <View role="radiogroup" aria-label={t('insights.bodyMap.ranking')}>
              {zones.map((frequency) => (
                <Touchable
                  key={frequency.zone}
                  role="radio"
                  aria-label={`${t(`record.bodyZone.${frequency.zone}`)}: ${describeZone(frequency)}`}
                  aria-checked={frequency === selected}
                  onPress={() => selectZone(frequency.zone)}
                  style={[styles.row, frequency === selected && styles.selectedRow]}
                >
                  <ZoneBar frequency={frequency} />
                </Touchable>
              ))}
            </View>
          </Card>
          {!hasTrends && (
            <AppText variant="secondary">
              {t('insights.bodyMap.trendsNeeded', {
                min: BODY_MAP_TREND_MIN_ENTRIES,
                recent: loggedDayCount,
                previous: previousLoggedDayCount,
              })}
            </AppText>
          )}
        </>
      ) : (
        <MissingEntries icon="human" finding={finding} />
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { gap: 2, padding: SPACING.gap, borderRadius: RADII.control, backgroundColor: colors.raised },
  ranking: { padding: SPACING.tiny },
  row: { paddingHorizontal: SPACING.gap, paddingTop: 10, paddingBottom: SPACING.gap, borderRadius: RADII.control },
  selectedRow: { backgroundColor: colors.raised },
}));
