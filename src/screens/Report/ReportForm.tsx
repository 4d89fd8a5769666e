import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  FormScreen,
  ListGroup,
  SectionHeader,
  StackHeader,
  TaskProgress,
  TextField,
  ToggleRow,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { AttachmentSection } from './AttachmentSection';
import { ContentsCard } from './ContentsCard';
import { OptionsCard } from './OptionsCard';
import { SpreadsheetSection } from './SpreadsheetSection';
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
      <View aria-disabled={progress !== null} style={[styles.content, progress && styles.locked]}>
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
        <AttachmentSection
          selectedIds={options.documentIds}
          onChange={(documentIds) => changeOptions({ documentIds })}
        />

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

        {hasRecords && <SpreadsheetSection onExport={startTask} />}
        <Disclaimer />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  // A choice made during a task would not reach its file.
  locked: { pointerEvents: 'none', opacity: 0.5 },
});
