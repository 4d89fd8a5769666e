// Synchronous and free of file libraries, so that benchmarks can run it on a bare Hermes VM.
import {
  createDefaultProfile,
  createEmptyDiary,
  getWindowEndingAt,
  listDates,
  shiftDays,
  toDayIndex,
  type Diary,
  type Language,
  type LocalDate,
} from '../../src/diary';
import { generateMeasurements, generateWeightEntries } from './body';
import type { SampleContext } from './context';
import { generateDayEntries } from './dayEntries';
import { createRandom } from './random';
import { SAMPLE_TEXTS } from './texts';
import { generateTherapy } from './therapy';

interface SampleRecordOptions {
  /** The number of days that the diary spans, ending yesterday. About 4% of them have no entry. */
  dayCount: number;
  today: LocalDate;
  seed?: number;
  language?: Language;
  /** Ends the diary with a week of rising pain and a prescription at 9 of 10 units. */
  hasWarnings?: boolean;
  /** Gives every entry and session a note of the maximum length. */
  hasMaxLengthNotes?: boolean;
}

/** Generates a diary without documents and photos. Equal options give an equal diary. */
export function generateSampleRecords(options: SampleRecordOptions): Diary {
  const { dayCount, today, seed = 1, language = 'en', hasWarnings = false, hasMaxLengthNotes = false } = options;
  const range = getWindowEndingAt(shiftDays(today, -1), dayCount);
  const texts = SAMPLE_TEXTS[language];
  const filler = `${texts.dayNotes.lowPain.join(' ')} `;
  const context: SampleContext = {
    days: listDates(range).map((date, index) => ({
      date,
      daysAgo: dayCount - index,
      weekdayIndex: (toDayIndex(date) + 3) % 7,
    })),
    random: createRandom(seed),
    texts,
    hasWarnings,
    resolveNote: (note, maxLength) => (hasMaxLengthNotes ? `${note.padEnd(maxLength - 1, filler)}.` : note),
  };
  const dayEntries = generateDayEntries(context);
  return {
    ...createEmptyDiary({
      ...createDefaultProfile(range.start, `${range.start}T09:00:00+01:00`),
      fullName: 'Sample Patient',
      heightCm: 165,
      birthDate: '1988-03-04',
      stage: 'II',
    }),
    dayEntries,
    ...generateTherapy(context, dayEntries),
    weightEntries: generateWeightEntries(context),
    measurements: generateMeasurements(context),
  };
}
