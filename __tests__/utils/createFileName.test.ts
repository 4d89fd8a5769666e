import { createFileName } from '../../src/utils/createFileName';

test.each([
  ['Arztbrief März (1)', 'Arztbrief März (1).pdf'],
  ['Befund 03/2027: "links"', 'Befund 03-2027- -links-.pdf'],
  ['.hidden', '-hidden.pdf'],
  ['Scan.PDF', 'Scan.PDF'],
])('names the title %s as %s', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('keeps a long title of multi-byte characters within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🦵'.repeat(120), 'pdf'))).toBe(244);
});
