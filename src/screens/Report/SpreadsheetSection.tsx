import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../components';

export function SpreadsheetSection({ onExport }: { onExport: (format: 'excel' | 'csv') => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('report.spreadsheets.title')} />
      <ListGroup>
        <ListRow
          icon="file-excel-outline"
          tone="green"
          title={t('report.spreadsheets.excel')}
          subtitle={t('report.spreadsheets.excelHint')}
          onPress={() => onExport('excel')}
        />
        <ListRow
          icon="file-delimited-outline"
          tone="teal"
          title={t('report.spreadsheets.csv')}
          subtitle={t('report.spreadsheets.csvHint')}
          onPress={() => onExport('csv')}
        />
      </ListGroup>
    </>
  );
}
