import type { FileSystem, ImagePickResult, PickResult, Services } from '../../src/services';
import { createId } from '../../src/utils/createId';
import { getFileName } from '../standIns';
import type { ExportedFile, MediaHost, PickerSource } from './mediaHost';
import { throwIfFailing, type OutcomeStore } from './outcomes';

interface MediaCalls {
  openedPickers: PickerSource[];
  savedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
  viewedPdfs: ExportedFile[];
  printedHtml: string[];
}

type MediaServices = Pick<
  Services,
  'filePicker' | 'imagePicker' | 'imageEncoder' | 'documentViewer' | 'sharing' | 'pdfPrinter' | 'viewCapture'
>;

export function createFakeMedia(fileSystem: FileSystem, host: MediaHost, outcomes: OutcomeStore) {
  const calls: MediaCalls = { openedPickers: [], savedFiles: [], sharedFiles: [], viewedPdfs: [], printedHtml: [] };

  async function writeTemporaryFile(base64: string): Promise<string> {
    const path = `${fileSystem.cacheDirectory}/${createId()}`;
    await fileSystem.writeFile(path, base64, 'base64');
    return path;
  }

  async function readExportedFile(path: string, mimeType: string): Promise<ExportedFile> {
    return { name: getFileName(path), mimeType, base64: await fileSystem.readFile(path, 'base64') };
  }

  async function openPicker(source: PickerSource, picker: 'filePicker' | 'imagePicker'): Promise<PickResult> {
    calls.openedPickers.push(source);
    throwIfFailing(outcomes, picker);
    const file = outcomes.get()[picker] === 'cancel' ? null : await host.chooseFile(source);
    if (!file) {
      return { status: 'cancelled' };
    }
    const name = picker === 'filePicker' ? file.name : null;
    return { status: 'picked', file: { path: await writeTemporaryFile(file.base64), name } };
  }

  async function openImagePicker(source: PickerSource): Promise<ImagePickResult> {
    const status = outcomes.get().imagePicker;
    return status === 'denied' || status === 'unavailable' ? { status } : openPicker(source, 'imagePicker');
  }

  const services: MediaServices = {
    filePicker: {
      pickDocument: () => openPicker('document', 'filePicker'),
      pickBackup: () => openPicker('backup', 'filePicker'),
      async saveFile(path, mimeType) {
        throwIfFailing(outcomes, 'saveFile');
        if (outcomes.get().saveFile === 'cancel') {
          return 'cancelled';
        }
        const file = await readExportedFile(path, mimeType);
        calls.savedFiles.push(file);
        host.exportFile(file);
        return 'saved';
      },
    },
    imagePicker: { takePhoto: () => openImagePicker('camera'), pickPhoto: () => openImagePicker('library') },
    imageEncoder: {
      async encodeJpeg(sourcePath, maxEdgePixels) {
        const source = await fileSystem.readFile(sourcePath, 'base64');
        return writeTemporaryFile(await host.encodeJpeg(source, maxEdgePixels));
      },
    },
    documentViewer: {
      async openPdf(path) {
        throwIfFailing(outcomes, 'pdfViewer');
        if (outcomes.get().pdfViewer === 'noViewer') {
          return 'noViewer';
        }
        const file = await readExportedFile(path, 'application/pdf');
        calls.viewedPdfs.push(file);
        host.displayPdf(file);
        return 'opened';
      },
    },
    sharing: {
      async shareFiles(files) {
        throwIfFailing(outcomes, 'sharing');
        for (const { path, mimeType } of files) {
          if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
            throw new Error(`Android shares only files inside cacheDirectory: ${path}`);
          }
          const file = await readExportedFile(path, mimeType);
          calls.sharedFiles.push(file);
          host.exportFile(file);
        }
      },
    },
    pdfPrinter: {
      async printHtml(html) {
        throwIfFailing(outcomes, 'pdfPrinter');
        calls.printedHtml.push(html);
        return writeTemporaryFile(await host.printHtml(html));
      },
    },
    viewCapture: { capturePng: (view) => host.capturePng(view) },
  };

  return { services, calls };
}
