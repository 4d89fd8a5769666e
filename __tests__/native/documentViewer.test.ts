import { viewDocument } from '@react-native-documents/viewer';
import { documentViewer } from '../../src/services/native/documentViewer';
import { createNativeError, describeOn } from './platforms';

jest.mock('@react-native-documents/viewer', () => {
  jest.spyOn(require('react-native').TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return { ...jest.requireActual('@react-native-documents/viewer'), viewDocument: jest.fn() };
});

test('opens the file as a PDF under its title', async () => {
  await expect(documentViewer.openPdf('/documents/1.pdf', 'Arztbrief')).resolves.toBe('opened');
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///documents/1.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Arztbrief',
  });
});

test('rejects when the viewer cannot be presented', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(documentViewer.openPdf('/documents/1.pdf', 'Arztbrief')).rejects.toThrow('NULL_PRESENTER');
});

describeOn('android', () => {
  test('reports that no app can display a PDF', async () => {
    jest.mocked(viewDocument).mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(documentViewer.openPdf('/documents/1.pdf', 'Arztbrief')).resolves.toBe('noViewer');
  });
});

describeOn('ios', () => {
  test('rejects for a file that Quick Look cannot read', async () => {
    jest.mocked(viewDocument).mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(documentViewer.openPdf('/documents/1.pdf', 'Arztbrief')).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });
});
