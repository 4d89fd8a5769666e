import type { LocalDate } from '../../src/diary';
import type { Random } from './random';
import type { SampleTexts } from './texts';

export interface SampleDay {
  date: LocalDate;
  /** 1 for yesterday. */
  daysAgo: number;
  /** 0 for Monday. */
  weekdayIndex: number;
}

export interface SampleContext {
  /** In ascending order, ending yesterday. */
  days: SampleDay[];
  random: Random;
  texts: SampleTexts;
  hasWarnings: boolean;
  /** Returns `note`, or a note of `maxLength` characters when the diary uses maximum-length notes. */
  resolveNote(note: string, maxLength: number): string;
}
