import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useServices, useToast } from '../../hooks';
import { createCsvFiles, createExcelFile, createReportPdf, type Attachment, type ReportModel } from '../../report';
import type { SharedFile } from '../../services';
import type { ReportFormState } from './useReportForm';

type ReportTask = 'sharePdf' | 'previewPdf' | 'excel' | 'csv';

interface TaskProgressState {
  output: 'pdf' | 'spreadsheet';
  fraction: number;
}

interface TaskResult {
  files: SharedFile[];
  attachments: Attachment[];
}

/** Creates the files of one task at a time, and passes them to the share sheet or the viewer. */
export function useReportTask(submitForm: ReportFormState['submitForm']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const [progress, setProgress] = useState<TaskProgressState | null>(null);
  const isRunning = useRef(false);

  async function createFiles(task: ReportTask, model: ReportModel): Promise<TaskResult> {
    if (task === 'csv' || task === 'excel') {
      const onProgress = (fraction: number) => setProgress({ output: 'spreadsheet', fraction });
      const files = await (task === 'csv' ? createCsvFiles : createExcelFile)(model, services, onProgress);
      return { files: [files].flat(), attachments: [] };
    }
    const pdf = await createReportPdf(model, services, (fraction) => setProgress({ output: 'pdf', fraction }));
    return { files: [pdf.file], attachments: pdf.attachments };
  }

  async function confirmAttachmentProblems(attachments: Attachment[]): Promise<boolean> {
    const problems = attachments.flatMap(({ document, problem }) =>
      problem ? t(`report.attachments.problem.${problem}`, { title: document.title }) : [],
    );
    if (problems.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t('report.attachments.problemTitle', { count: problems.length }),
      message: [...problems, t('report.attachments.problemHint')].join('\n\n'),
      confirmLabel: t('report.attachments.continue'),
    });
  }

  async function deliverFiles(task: ReportTask, files: SharedFile[]): Promise<void> {
    if (task !== 'previewPdf' || !files[0]) {
      await services.sharing.shareFiles(files);
    } else if ((await services.documentViewer.openPdf(files[0].path, t('report.title'))) === 'noViewer') {
      toast.showError(t('report.failure.noViewer'));
    }
  }

  /** Resolves with null when the form is not ready or a file cannot be created. */
  async function prepareTask(task: ReportTask): Promise<TaskResult | null> {
    try {
      const model = await submitForm({ expectsName: task === 'sharePdf' });
      return model && (await createFiles(task, model));
    } catch {
      toast.showError(t('report.failure.creation'));
      return null;
    }
  }

  async function startTask(task: ReportTask): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    const result = await prepareTask(task);
    isRunning.current = false;
    setProgress(null);
    // Leaving the screen cancels the task.
    if (result && navigation.isFocused() && (await confirmAttachmentProblems(result.attachments))) {
      await deliverFiles(task, result.files).catch(() => toast.showError(t('report.failure.delivery')));
    }
  }

  return { progress, startTask };
}
