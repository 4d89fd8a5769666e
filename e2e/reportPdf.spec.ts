// Prints reports with Chromium, without the app's screens, and reads them back.
import { degrees } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { createDayEntries, createDayEntry, createDiary, createDocument } from '../__tests__/support/records';
import { createPdf, TODAY } from '../__tests__/support/reports';
import { generateSampleRecords } from '../dev/sampleDiary';
import { drawGarmentLabel } from '../dev/sampleDiary/images';
import { printReport } from '../dev/sampleReport/printReport';
import { readPdf } from './support/readPdf';

/** Widens every glyph by more than the phones' system fonts differ from the fonts of a test machine. */
const WIDE_FONT_STYLE = '<style>body { letter-spacing: 0.05em }</style>';

async function printPages(request) {
  return readPdf(await printReport({ today: TODAY, options: {}, ...request }));
}

function printWithAttachment(content, overrides = {}) {
  const document = createDocument(TODAY, overrides);
  return printPages({
    diary: createDiary({ dayEntries: [createDayEntry(TODAY)], documents: [document] }),
    files: { [document.filePath]: content },
    options: { documentIds: [document.id] },
  });
}

// 213 days have the most regular rows, and 365 and 1095 the most dense rows.
for (const [dayCount, language] of [
  [7, 'en'],
  [213, 'en'],
  [213, 'de'],
  [365, 'de'],
  [1095, 'en'],
  [3652, 'de'],
] as const) {
  test(`the summary of ${dayCount} days in ${language} is one page with the longest text and wide fonts`, async () => {
    const sample = generateSampleRecords({ dayCount, today: TODAY, language });
    const longText = 'Wilhelmine Müller-Łukasiewicz '.repeat(4);
    const documents = [1, 2].map(() => createDocument(TODAY, { title: longText }));
    const pages = await printPages({
      diary: { ...sample, profile: { ...sample.profile, fullName: longText }, documents },
      options: { language, documentIds: documents.map(({ id }) => id) },
      transformHtml: (html) => html.replace('</head>', `${WIDE_FONT_STYLE}</head>`),
    });
    expect(pages).toHaveLength(1);
  });
}

test('pages are A4', async () => {
  const [{ width, height }] = await printPages({ diary: createDiary({ dayEntries: [createDayEntry(TODAY)] }) });
  expect([Math.round(width), Math.round(height)]).toEqual([595, 842]);
});

test('charts are vector graphics', async () => {
  const [page] = await printPages({ diary: generateSampleRecords({ dayCount: 213, today: TODAY }) });
  expect(page.imageCount).toBe(0);
});

test('a name and a note with markup and rare letters stay text', async () => {
  const dayEntries = [createDayEntry(TODAY, { note: '<img src=x> =1+1' })];
  const diary = createDiary({ profile: { fullName: 'Yıldız Łada' }, dayEntries });
  const pages = await printPages({ diary, options: { layout: 'detailed' } });
  expect(pages[1].text).toMatch(/Yıldız Łada.*<img src=x> =1\+1/);
});

test('400 days with long notes appear exactly once each, and no page break cuts one', async () => {
  const dayEntries = createDayEntries(TODAY, 400).map((entry, index) => ({
    ...entry,
    note: `begin${index} ${'heavy legs '.repeat(5 + (index % 7) * 29)}end${index}`,
  }));
  const pages = await printPages({ diary: createDiary({ dayEntries }), options: { layout: 'detailed' } });
  const wholeRowPattern = /\w{3} \d+ \w{3} 10 h, Flat-knit, class 2 3 None begin(\d+) [a-z ]+end\1\b/g;
  const rowIndexes = pages.flatMap(({ text }) => [...text.matchAll(wholeRowPattern)].map(([, index]) => Number(index)));
  expect(rowIndexes).toEqual(dayEntries.map((_, index) => index));
});

test('every page of the detailed report carries the name', async () => {
  const diary = generateSampleRecords({ dayCount: 213, today: TODAY });
  const pages = await printPages({ diary, options: { layout: 'detailed' } });
  expect(pages.filter(({ text }) => !text.includes('Sample Patient'))).toEqual([]);
});

test('every page of an attached PDF follows the report, numbered', async () => {
  const pages = await printWithAttachment(await createPdf(['First', 'Second']));
  expect(pages.slice(1).map(({ text }) => text)).toEqual(['First Attachment 1 · 2 / 3', 'Second Attachment 1 · 3 / 3']);
});

test('an attached PDF that only restricts editing keeps its text', async () => {
  const content = await createPdf(['Diagnosis'], (pdf) => pdf.encrypt({ ownerPassword: 'practice' }));
  expect((await printWithAttachment(content))[1].text).toContain('Diagnosis');
});

test('the page number is at the bottom right of rotated pages', async () => {
  const rotatePages = (pdf) => pdf.getPages().forEach((page, index) => page.setRotation(degrees(90 * index)));
  const pages = await printWithAttachment(await createPdf(['0', '90', '180', '270'], rotatePages));
  const isAtBottomRight = ({ lastTextPosition: { x, y } }) => x > 0.8 && x < 0.95 && y > 0.95 && y < 1;
  expect(pages.slice(1).map(isAtBottomRight)).toEqual([true, true, true, true]);
});

test('a landscape image gets a landscape A4 page', async () => {
  const [, { width, height, imageCount }] = await printWithAttachment(drawGarmentLabel(), { mimeType: 'image/png' });
  expect([Math.round(width), Math.round(height), imageCount]).toEqual([842, 595, 1]);
});

test('a damaged attachment is named on the first page and adds no page', async () => {
  const pages = await printWithAttachment(btoa('not a PDF'));
  expect(pages.map(({ text }) => text)).toEqual([expect.stringMatching(/Diagnosis.*not included: file damaged/)]);
});
