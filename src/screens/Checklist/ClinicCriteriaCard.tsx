import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ListGroup, SectionHeader } from '../../components';
import { SPACING } from '../../constants/theme';
import {
  CLINIC_CRITERIA_DATE,
  getClinicCriteria,
  WAIST_CRITERION_BMI_RANGE,
  type DiarySpan,
  type WaistCriterion,
  type WeightChange,
} from '../../diary';
import { useBodyFormatter, useDiary, useFormatter, useToday } from '../../hooks';
import { TitleAndValue } from './TitleAndValue';

/** States the user's values without status colours, because only her clinic can judge them. */
export function ClinicCriteriaCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const diary = useDiary();
  const today = useToday();
  const { diarySpan, weightChange, waistToHeight } = useMemo(() => getClinicCriteria(diary, today), [diary, today]);

  return (
    <>
      <SectionHeader title={t('checklist.clinics.title')} />
      <ListGroup>
        <DiarySpanRow span={diarySpan} />
        <WeightChangeRow change={weightChange} />
        {waistToHeight && <WaistRow criterion={waistToHeight} />}
        <View style={styles.row}>
          <AppText variant="label">{t('checklist.clinics.decision')}</AppText>
          <AppText variant="caption">
            {t('checklist.clinics.source', { date: formatDate(CLINIC_CRITERIA_DATE, 'long') })}
          </AppText>
        </View>
      </ListGroup>
    </>
  );
}

function DiarySpanRow({ span }: { span: DiarySpan | null }) {
  const { t } = useTranslation();
  const { formatDateRange, formatRecentDate } = useFormatter();
  const today = useToday();
  const title = t('checklist.clinics.span.title');

  if (span?.coversPeriod) {
    return <CriterionRow title={title} value={t('checklist.clinics.span.yes')} hint={formatDateRange(span, today)} />;
  }
  const hint = span
    ? t('checklist.clinics.span.hint', { date: formatRecentDate(span.requiredEnd, today) })
    : t('checklist.clinics.span.noEntries');
  return <CriterionRow title={title} value={t('checklist.clinics.span.notYet')} hint={hint} />;
}

function WeightChangeRow({ change }: { change: WeightChange | null }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { formatAmountDifference } = useBodyFormatter();
  const today = useToday();
  const title = t('checklist.clinics.weight.title');

  if (!change) {
    return <CriterionRow title={title} hint={t('checklist.clinics.weight.missing')} />;
  }
  const range = formatDateRange({ start: change.first.date, end: change.latest.date }, today);
  return (
    <CriterionRow
      title={title}
      value={formatAmountDifference(change.differenceKg, 'kg')}
      hint={t('checklist.clinics.weight.hint', { range })}
    />
  );
}

function WaistRow({ criterion: { ratio, limit } }: { criterion: WaistCriterion }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const navigation = useNavigation();
  const limitText = limit === null ? null : formatDecimal(limit, 2);

  /** Adds a decimal where rounding would show a different ratio as equal to the limit. */
  function formatRatio(value: number) {
    return formatDecimal(value, value !== limit && formatDecimal(value, 2) === limitText ? 3 : 2);
  }

  const limitHint =
    limitText === null
      ? t('checklist.clinics.waist.noBirthDate')
      : t('checklist.clinics.waist.limit', { limit: limitText });
  return (
    <CriterionRow
      title={t('checklist.clinics.waist.title')}
      value={ratio === null ? undefined : formatRatio(ratio)}
      hint={`${limitHint} ${t('checklist.clinics.waist.range', WAIST_CRITERION_BMI_RANGE)}`}
    >
      {ratio === null && (
        <Button
          label={t('checklist.clinics.waist.add')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('MeasurementEditor', { site: 'waist' })}
        />
      )}
    </CriterionRow>
  );
}

interface CriterionRowProps extends PropsWithChildren {
  title: string;
  value?: string;
  hint: string;
}

function CriterionRow({ title, value, hint, children }: CriterionRowProps) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <TitleAndValue title={title} value={value} />
        <AppText variant="secondary">{hint}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: 14 },
  texts: { gap: 2 },
});
