import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  FormScreen,
  ListGroup,
  ListRow,
  SectionHeader,
  StackHeader,
  TaskProgress,
  TextField,
  ToggleRow,
} from '../../components';
import { AttachmentSection } from './AttachmentSection';
import { ContentsCard } from './ContentsCard';
import { OptionsCard } from './OptionsCard';
import { useReportForm } from './useReportForm';
import { useReportTask } from './useReportTask';

export function ReportForm() {
  const { t } = useTranslation();
  const form = useReportForm();
  const { control, asksForName, options, periodModel, changeOptions } = form;
  const { progress, startTask } = useReportTask(form.submitForm);
  const hasRecords = periodModel !== null && !periodModel.isEmpty;

  const footer = progress ? (
    <TaskProgress label={t(`report.progress.${progress.output}`)} fraction={progress.fraction} />
  ) : (
    <Button
      label={t('report.create')}
      icon="export-variant"
      isDisabled={!hasRecords}
      onPress={() => startTask('sharePdf')}
    />
  );

  return (
    <FormScreen header={<StackHeader title={t('report.title')} />} footer={footer}>
      {asksForName && (
        <Card>
          <TextField
            control={control}
            name="fullName"
            label={t('report.name.label')}
            hint={t('report.name.hint')}
            autoCapitalize="words"
            autoComplete="name"
          />
        </Card>
      )}
      <OptionsCard {...form} />
      {hasRecords && (
        <ContentsCard summary={periodModel.summary} options={options} onPreview={() => startTask('previewPdf')} />
      )}
      <AttachmentSection selectedIds={options.documentIds} onChange={(documentIds) => changeOptions({ documentIds })} />

      <SectionHeader title={t('report.privacy.title')} />
      <ListGroup>
        <ToggleRow
          isListRow
          label={t('report.privacy.notes')}
          value={options.includesNotes}
          onChange={(includesNotes) => changeOptions({ includesNotes })}
        />
        <ToggleRow
          isListRow
          label={t('report.privacy.cycle')}
          value={options.includesCycle}
          onChange={(includesCycle) => changeOptions({ includesCycle })}
        />
      </ListGroup>
      <AppText variant="caption">{t('report.privacy.hint')}</AppText>

      {hasRecords && (
        <>
          <SectionHeader title={t('report.spreadsheets.title')} />
          <ListGroup>
            <ListRow
              icon="file-excel-outline"
              tone="green"
              title={t('report.spreadsheets.excel')}
              subtitle={t('report.spreadsheets.excelHint')}
              onPress={() => startTask('excel')}
            />
            <ListRow
              icon="file-delimited-outline"
              tone="teal"
              title={t('report.spreadsheets.csv')}
              subtitle={t('report.spreadsheets.csvHint')}
              onPress={() => startTask('csv')}
            />
          </ListGroup>
        </>
      )}
      <Disclaimer />
    </FormScreen>
  );
}
