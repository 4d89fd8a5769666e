import { useTranslation } from 'react-i18next';
import { MissingEntries, ScrollScreen, StackHeader } from '../../components';
import { useDiary } from '../../hooks';
import { ReportForm } from './ReportForm';

export function Report() {
  const { t } = useTranslation();
  const { dayEntries, therapySessions, weightEntries, measurements } = useDiary();

  if ([dayEntries, therapySessions, weightEntries, measurements].some((records) => records.length > 0)) {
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
