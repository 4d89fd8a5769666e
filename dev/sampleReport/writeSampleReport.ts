// `npm run sample-report`
import { writeFile } from 'node:fs/promises';
import { createSampleDiary } from '../sampleDiary';
import { printReport } from './printReport';

const OUTPUT_PATH = 'docs/sample-report.pdf';
/** Fixed, so that the file changes only when the report does. */
const TODAY = '2027-01-01';
const ATTACHED_CATEGORIES = ['doctor_letter', 'prescription'];

async function writeSampleReport(): Promise<void> {
  const { diary, files } = await createSampleDiary({ size: 'sevenMonths', today: TODAY });
  const documentIds = diary.documents
    .filter(({ category }) => ATTACHED_CATEGORIES.includes(category))
    .map(({ id }) => id);
  await writeFile(
    OUTPUT_PATH,
    await printReport({ diary, files, today: TODAY, options: { layout: 'detailed', documentIds } }),
  );
  console.log(`Wrote ${OUTPUT_PATH}`);
}

writeSampleReport();
