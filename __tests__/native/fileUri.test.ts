import { toFilePath, toFileUri } from '../../src/services/native/fileUri';

test('escapes spaces, umlauts and URI delimiters in a path', () => {
  expect(toFileUri('/cache/März #1?100%.pdf')).toBe('file:///cache/M%C3%A4rz%20%231%3F100%25.pdf');
});

test('decodes a file URI to a path', () => {
  expect(toFilePath('file:///cache/Arztbrief%20M%C3%A4rz%20(1).PDF')).toBe('/cache/Arztbrief März (1).PDF');
});
