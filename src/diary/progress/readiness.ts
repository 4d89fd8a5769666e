import { countMatches } from '../datedRecords';
import { countDaysBetween, shiftDays, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import type { Profile, WeightEntry } from '../records';
import { countCompressionWindow } from './compression';
import { countTreatmentWeeks } from './therapyWeeks';

export const REQUIRED_DOCUMENTED_DAYS = 180;
const REQUIRED_WORN_DAYS = 24;
const REQUIRED_THERAPY_WEEKS = 26;
export const REQUIRED_WEIGHT_SPAN_DAYS = 90;

export const CHECKLIST_ITEMS = ['documentedDays', 'compression', 'therapy', 'profile', 'weight'] as const;

/** Therapy start and the BMI threshold always have a value, so only two of the four fields can be missing. */
const PROFILE_FIELD_COUNT = 4;
const NULLABLE_PROFILE_FIELDS = ['heightCm', 'birthDate'] as const;

export type ChecklistItemKind = (typeof CHECKLIST_ITEMS)[number];
export type MissingProfileField = (typeof NULLABLE_PROFILE_FIELDS)[number];

export interface ChecklistItem {
  state: 'empty' | 'partial' | 'complete';
  /** `count` ÷ `target`, capped at 1. */
  score: number;
  count: number;
  target: number;
  remainingCount: number;
}

export interface ProfileItem extends ChecklistItem {
  missingFields: MissingProfileField[];
}

/** Scores 0 or 1. It is `partial`, with score 0, from the first weight on. */
export interface WeightItem extends ChecklistItem {
  /** Days from the first weight to the latest. */
  spanDays: number;
  /** The date from which another weight completes the item. Null unless the state is `partial`. */
  nextWeightDate: LocalDate | null;
}

export interface Readiness {
  /** The mean score, rounded down. */
  percent: number;
  completeItemCount: number;
  documentedDays: ChecklistItem;
  compression: ChecklistItem;
  therapy: ChecklistItem;
  profile: ProfileItem;
  weight: WeightItem;
}

function createItem(count: number, target: number): ChecklistItem {
  const incompleteState = count === 0 ? 'empty' : 'partial';
  return {
    state: count >= target ? 'complete' : incompleteState,
    score: Math.min(1, count / target),
    count,
    target,
    remainingCount: Math.max(0, target - count),
  };
}

function createProfileItem(profile: Profile): ProfileItem {
  const missingFields = NULLABLE_PROFILE_FIELDS.filter((field) => profile[field] === null);
  return { ...createItem(PROFILE_FIELD_COUNT - missingFields.length, PROFILE_FIELD_COUNT), missingFields };
}

function createWeightItem(weightEntries: readonly WeightEntry[]): WeightItem {
  const first = weightEntries[0];
  const latest = weightEntries[weightEntries.length - 1];
  if (!first || !latest) {
    return { ...createItem(0, 1), spanDays: 0, nextWeightDate: null };
  }
  const spanDays = countDaysBetween(first.date, latest.date);
  if (spanDays >= REQUIRED_WEIGHT_SPAN_DAYS) {
    return { ...createItem(1, 1), spanDays, nextWeightDate: null };
  }
  const nextWeightDate = shiftDays(first.date, REQUIRED_WEIGHT_SPAN_DAYS);
  return { ...createItem(0, 1), state: 'partial', spanDays, nextWeightDate };
}

/** Adds the scores over a common denominator, because a floating-point sum can fall just short of a whole percent. */
function calculateMeanPercent(items: readonly ChecklistItem[]): number {
  const denominator = items.reduce((product, { target }) => product * target, 1);
  const numerator = items.reduce((sum, { count, target }) => sum + Math.min(count, target) * (denominator / target), 0);
  return Math.floor((numerator * 100) / (denominator * items.length));
}

export function calculateReadiness(diary: Diary, today: LocalDate): Readiness {
  const itemsByKind = {
    documentedDays: createItem(diary.dayEntries.length, REQUIRED_DOCUMENTED_DAYS),
    compression: createItem(countCompressionWindow(diary, today).wornDayCount, REQUIRED_WORN_DAYS),
    therapy: createItem(countTreatmentWeeks(diary.therapySessions), REQUIRED_THERAPY_WEEKS),
    profile: createProfileItem(diary.profile),
    weight: createWeightItem(diary.weightEntries),
  };
  const items = CHECKLIST_ITEMS.map((kind) => itemsByKind[kind]);
  return {
    percent: calculateMeanPercent(items),
    completeItemCount: countMatches(items, ({ state }) => state === 'complete'),
    ...itemsByKind,
  };
}
