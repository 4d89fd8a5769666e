import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDayLog, toTimestamp, type DayLog } from '../../diary';
import { useCommitDiary, useFormatter, usePreferences, useServices, useToday } from '../../hooks';
import { createId } from '../../utils/createId';

/** Returns a function that stores a day's log and resolves with true on success. */
export function useSaveDayLog(): (log: DayLog) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDecimal, formatRecentDate } = useFormatter();
  const { clock } = useServices();
  const { cycleTracking } = usePreferences();
  const today = useToday();
  const commitDiary = useCommitDiary();
  const [newEntryId] = useState(createId);

  // Hours, class and type are carried over from an earlier day, so the toast is where the user notices them.
  function describeCompression({ compressionWorn, compressionHours, compressionClass, garmentType }: DayLog) {
    if (!compressionWorn) {
      return [t('quickLog.saved.notWorn')];
    }
    return [
      t('quickLog.saved.worn', { hours: formatDecimal(compressionHours) }),
      compressionClass && t('quickLog.saved.class', { compressionClass }),
      garmentType && garmentType !== 'other' && t(`record.garmentType.${garmentType}`),
    ];
  }

  return (log) => {
    const details = [
      ...describeCompression(log),
      t('quickLog.saved.pain', { pain: log.pain }),
      log.sessions.length > 0 && t('common.sessions', { count: log.sessions.length }),
    ];
    const message = t('quickLog.saved.message', {
      date: formatRecentDate(log.date, today),
      details: details.filter(Boolean).join(', '),
    });
    const context = { newEntryId, cycleTracking, savedAt: toTimestamp(clock.getNow()) };
    return commitDiary((diary) => saveDayLog(diary, log, context), message);
  };
}
