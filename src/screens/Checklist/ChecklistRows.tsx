import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { COMPRESSION_WINDOW_DAYS, REQUIRED_WEIGHT_SPAN_DAYS, type Readiness } from '../../diary';
import { useFormatter, useToday } from '../../hooks';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ChecklistRow } from './ChecklistRow';
import { describeMissingFields } from './describeMissingFields';

export function ChecklistRows({ readiness }: { readiness: Readiness }) {
  const { documentedDays, compression, therapy, profile, weight } = readiness;
  const { t } = useTranslation();
  const { formatCount, formatRecentDate } = useFormatter();
  const navigation = useNavigation();
  const { openCalendar, openTherapy } = useOpenTab();
  const today = useToday();

  return (
    <>
      <ChecklistRow
        item={documentedDays}
        title={t('checklist.documentedDays.title', { target: documentedDays.target })}
        value={formatCount(documentedDays.count)}
        hint={
          documentedDays.state === 'complete'
            ? t('checklist.documentedDays.completeHint')
            : t('checklist.documentedDays.hint', { count: documentedDays.remainingCount })
        }
        onPress={openCalendar}
      />
      <ChecklistRow
        item={compression}
        title={t('checklist.compression.title')}
        value={t('common.days', { count: compression.count })}
        hint={t('checklist.compression.hint', { target: compression.target, windowDays: COMPRESSION_WINDOW_DAYS })}
        onPress={openCalendar}
      />
      <ChecklistRow
        item={therapy}
        title={t('checklist.therapy.title')}
        value={t('checklist.therapy.value', { count: therapy.count })}
        hint={t('checklist.therapy.hint', { target: therapy.target })}
        onPress={() => openTherapy()}
      />
      <ChecklistRow
        item={profile}
        title={t('checklist.profile.title')}
        hint={
          profile.state === 'complete'
            ? t('checklist.profile.completeHint')
            : describeMissingFields(profile.missingFields, t)
        }
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <ChecklistRow
        item={weight}
        title={t('checklist.weight.title')}
        value={weight.spanDays > 0 ? t('common.days', { count: weight.spanDays }) : undefined}
        hint={
          weight.nextWeightDate === null
            ? t('checklist.weight.hint', { spanDays: REQUIRED_WEIGHT_SPAN_DAYS })
            : t('checklist.weight.nextHint', { date: formatRecentDate(weight.nextWeightDate, today) })
        }
        onPress={() => navigation.navigate('Weight')}
      />
    </>
  );
}
