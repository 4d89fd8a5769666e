import { NativeModules } from 'react-native';
import { sharing } from '../../src/services/native/sharing';
import { describeOn } from './platforms';

// The library's JavaScript runs unchanged on this native module.
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const { open } = NativeModules.RNShare;
const REPORT = { path: '/cache/Bericht März.pdf', mimeType: 'application/pdf' };

beforeEach(() => open.mockResolvedValue({ success: true, message: '' }));

test('shares several files together', async () => {
  await sharing.shareFiles([
    { path: '/cache/days.csv', mimeType: 'text/csv' },
    { path: '/cache/weights.csv', mimeType: 'text/csv' },
  ]);

  expect(open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/days.csv', 'file:///cache/weights.csv'],
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('resolves when the share sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(sharing.shareFiles([REPORT])).resolves.toBeUndefined();
});

test('rejects when sharing fails', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareFiles([REPORT])).rejects.toThrow('not_available');
});

describeOn('android', () => {
  test('sends one file with the single-file intent', async () => {
    await sharing.shareFiles([REPORT]);

    expect(open).toHaveBeenLastCalledWith({
      url: 'file:///cache/Bericht%20M%C3%A4rz.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});
