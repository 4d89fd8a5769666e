import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingEntries, ScreenOpeningContext, ScrollScreen, StackHeader } from '../../components';
import { useDiary } from '../../hooks';
import { ReportForm } from './ReportForm';

export function Report() {
  const { t } = useTranslation();
  const { dayEntries, therapySessions, weightEntries, measurements } = useDiary();
  const hasRecords = [dayEntries, therapySessions, weightEntries, measurements].some((records) => records.length > 0);
  // The form summarizes the whole diary, which must not delay the header.
  const isOpening = useContext(ScreenOpeningContext);

  if (hasRecords && !isOpening) {
    return <ReportForm />;
  }
  return (
    <ScrollScreen header={<StackHeader title={t('report.title')} />}>
      <MissingEntries
        icon="file-document-outline"
        finding={{ title: t('report.emptyDiary.title'), detail: t('report.emptyDiary.hint') }}
      />
    </ScrollScreen>
  );
}
