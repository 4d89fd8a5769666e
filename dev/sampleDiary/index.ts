import { decodeFromBase64 } from '@cantoo/pdf-lib';
import {
  FILES_DIRECTORY,
  shiftDays,
  type Diary,
  type DiaryDocument,
  type DocumentCategory,
  type Language,
  type LocalDate,
  type ProgressPhoto,
} from '../../src/diary';
import { drawGarmentLabel, drawSilhouette } from './images';
import { drawLetter } from './pdfs';
import { generateSampleRecords } from './records';
import { SAMPLE_TEXTS, type SampleTexts } from './texts';

export { generateSampleRecords } from './records';

const DAY_COUNTS = { week: 7, fourMonths: 131, sevenMonths: 213, tenYears: 3652 };

export type SampleSize = keyof typeof DAY_COUNTS;

export interface SampleDiaryOptions {
  size: SampleSize;
  today: LocalDate;
  seed?: number;
  language?: Language;
}

export interface SampleDiary {
  diary: Diary;
  /** Base64 content by path, relative to the documents directory. */
  files: Record<string, string>;
}

interface RecordWithFile<T> {
  record: T;
  content: string;
}

const PRESCRIPTION_DOCUMENT_ID = 'sample-prescription';

async function createDocuments(
  diary: Diary,
  today: LocalDate,
  texts: SampleTexts,
): Promise<RecordWithFile<DiaryDocument>[]> {
  const { documentTitles, documentLines: lines, sampleNotice } = texts;

  async function createDocument(
    name: keyof typeof documentTitles,
    category: DocumentCategory,
    documentDate: LocalDate,
    pages?: string[][],
  ): Promise<RecordWithFile<DiaryDocument>> {
    const id = `sample-${name}`;
    const title = documentTitles[name];
    const content = pages ? await drawLetter(title, pages, sampleNotice) : drawGarmentLabel();
    return {
      content,
      record: {
        id,
        title,
        category,
        documentDate,
        addedAt: `${documentDate}T18:00:00+01:00`,
        filePath: `${FILES_DIRECTORY}/${id}.${pages ? 'pdf' : 'png'}`,
        mimeType: pages ? 'application/pdf' : 'image/png',
        sizeBytes: decodeFromBase64(content).length,
      },
    };
  }

  const { therapyStartDate } = diary.profile;
  const prescriptionDate = diary.prescriptions.at(-1)?.issuedDate ?? therapyStartDate;
  return Promise.all([
    createDocument('diagnosis', 'doctor_letter', shiftDays(therapyStartDate, -11), [lines.diagnosis, lines.findings]),
    createDocument('garmentLabel', 'photo', therapyStartDate),
    createDocument('prescription', 'prescription', prescriptionDate, [lines.prescription]),
    createDocument('certificate', 'certificate', shiftDays(today, -9), [lines.certificate]),
  ]);
}

function createPhotos(diary: Diary, today: LocalDate): RecordWithFile<ProgressPhoto>[] {
  const photos = [
    { date: diary.profile.therapyStartDate, content: drawSilhouette(600, 800, 1.08, [222, 216, 206]) },
    { date: shiftDays(today, -62), content: drawSilhouette(540, 960, 1.04, [208, 216, 220]) },
    { date: shiftDays(today, -3), content: drawSilhouette(720, 900, 1, [216, 220, 208]) },
  ];
  return photos.map(({ date, content }) => {
    const id = `sample-photo-${date}`;
    const sizeBytes = decodeFromBase64(content).length;
    return { content, record: { id, date, filePath: `${FILES_DIRECTORY}/${id}.png`, zone: 'thighs', sizeBytes } };
  });
}

/**
 * Creates a diary that ends yesterday. `week` has no files; the others have four documents and three photos.
 * `fourMonths` has a pain warning and a prescription at 9 of 10 units. `sevenMonths` reaches 100% readiness.
 */
export async function createSampleDiary({ size, ...options }: SampleDiaryOptions): Promise<SampleDiary> {
  const diary = generateSampleRecords({ ...options, dayCount: DAY_COUNTS[size], hasWarnings: size === 'fourMonths' });
  if (size === 'week') {
    return { diary, files: {} };
  }
  const documents = await createDocuments(diary, options.today, SAMPLE_TEXTS[options.language ?? 'en']);
  const photos = createPhotos(diary, options.today);
  return {
    diary: {
      ...diary,
      documents: documents.map(({ record }) => record),
      progressPhotos: photos.map(({ record }) => record),
      prescriptions: diary.prescriptions.map((prescription) =>
        prescription === diary.prescriptions.at(-1)
          ? { ...prescription, documentId: PRESCRIPTION_DOCUMENT_ID }
          : prescription,
      ),
    },
    files: Object.fromEntries([...documents, ...photos].map(({ record, content }) => [record.filePath, content])),
  };
}
