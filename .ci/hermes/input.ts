import { PDFDocument } from '@cantoo/pdf-lib';
import { chromium } from '@playwright/test';
import { generateSampleRecords } from '../../dev/sampleDiary';
import { drawGarmentLabel } from '../../dev/sampleDiary/images';
import { drawLetter } from '../../dev/sampleDiary/pdfs';
import { getChromiumLaunchOptions } from '../../dev/server/chromium';
import { FILES_DIRECTORY, type DiaryDocument, type MimeType } from '../../src/diary';
import type { ScenarioInput } from './scenarios';

/** The day after daylight saving begins in Europe. */
const TODAY = '2027-03-29';
const SPECIAL_TEXT = '=1+1; "Ödem" <b>größer</b> & İstanbul\n_x0041_ 🦵';
const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

async function renderWithChromium() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent('<h1>Ärztlicher Befund</h1><h1 style="break-before: page">Größe</h1>');
    return { pdf: await page.pdf({ format: 'A4' }), jpeg: await page.screenshot({ type: 'jpeg' }) };
  } finally {
    await browser.close();
  }
}

async function encryptPdf(content: Buffer, options: Parameters<PDFDocument['encrypt']>[0]): Promise<string> {
  const pdf = await PDFDocument.load(content);
  pdf.encrypt({ ownerPassword: 'practice', allowWeakCryptography: true, ...options });
  return pdf.saveAsBase64({ useObjectStreams: false });
}

function createAttachment(id: string, content: string, mimeType: MimeType = 'application/pdf') {
  const document: DiaryDocument = {
    id,
    title: `${id} ${SPECIAL_TEXT}`,
    category: 'other',
    documentDate: TODAY,
    addedAt: `${TODAY}T18:00:00+02:00`,
    filePath: `${FILES_DIRECTORY}/${id}.${EXTENSIONS[mimeType]}`,
    mimeType,
    sizeBytes: Buffer.byteLength(content, 'base64'),
  };
  return { document, content };
}

/** Returns a diary of 14 months with an attachment of each kind. */
export async function createScenarioInput(): Promise<ScenarioInput> {
  const { pdf, jpeg } = await renderWithChromium();
  const attachments = [
    createAttachment('printed', pdf.toString('base64')),
    createAttachment('objectStreams', await drawLetter('Letter', [['Diagnosis']], 'Sample')),
    createAttachment('ownerLockedRc4', await encryptPdf(pdf, { algorithm: 'RC4-128' })),
    createAttachment('ownerLockedAes128', await encryptPdf(pdf, { algorithm: 'AES-128' })),
    createAttachment('ownerLockedAes256', await encryptPdf(pdf, { algorithm: 'AES-256' })),
    createAttachment('userPassword', await encryptPdf(pdf, { algorithm: 'AES-128', userPassword: 'secret' })),
    createAttachment('truncated', pdf.subarray(0, pdf.length / 3).toString('base64')),
    createAttachment('jpeg', jpeg.toString('base64'), 'image/jpeg'),
    createAttachment('png', drawGarmentLabel(), 'image/png'),
  ];
  const diary = generateSampleRecords({ dayCount: 425, today: TODAY, language: 'de', hasWarnings: true });
  return {
    diary: {
      ...diary,
      profile: { ...diary.profile, fullName: 'Işıl Müller-Łuk' },
      dayEntries: diary.dayEntries.map((entry, index) => (index === 0 ? { ...entry, note: SPECIAL_TEXT } : entry)),
      documents: attachments.map(({ document }) => document),
    },
    today: TODAY,
    files: Object.fromEntries(attachments.map(({ document, content }) => [document.filePath, content])),
    printedPdf: pdf.toString('base64'),
  };
}
