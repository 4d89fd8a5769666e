import { countMatches, selectInRange } from '../datedRecords';
import { getWindowEndingAt, shiftDays, type LocalDate } from '../dates';
import type { Diary } from '../diary';
import { BODY_ZONES, type BodyZone, type DayEntry } from '../records';
import { getReferenceDate } from '../referenceDate';
import { calculateMean, subtractMeans } from './means';

const BODY_MAP_WINDOW_DAYS = 30;
const BODY_MAP_TREND_POINTS = 10;
export const BODY_MAP_TREND_MIN_ENTRIES = 7;

export type ZoneTrend = 'up' | 'down' | 'steady';

export interface ZoneFrequency {
  zone: BodyZone;
  dayCount: number;
  /** Of the logged days, unrounded. */
  percent: number;
  previousDayCount: number;
  previousPercent: number;
  /** Null unless `BodyMap.hasTrends`. */
  trend: ZoneTrend | null;
}

export interface BodyMap {
  loggedDayCount: number;
  previousLoggedDayCount: number;
  /** True when both windows have `BODY_MAP_TREND_MIN_ENTRIES`. */
  hasTrends: boolean;
  /** All zones, most frequent first; equal ones in the order of `BODY_ZONES`. */
  zones: ZoneFrequency[];
}

function getTrend(differencePoints: number): ZoneTrend {
  if (Math.abs(differencePoints) < BODY_MAP_TREND_POINTS) {
    return 'steady';
  }
  return differencePoints > 0 ? 'up' : 'down';
}

function countZoneDays(entries: readonly DayEntry[], zone: BodyZone): number {
  return countMatches(entries, ({ painZones }) => painZones.includes(zone));
}

export function getBodyMap(diary: Diary, today: LocalDate): BodyMap {
  const range = getWindowEndingAt(getReferenceDate(diary, today), BODY_MAP_WINDOW_DAYS);
  const previousRange = getWindowEndingAt(shiftDays(range.start, -1), BODY_MAP_WINDOW_DAYS);
  const entries = selectInRange(diary.dayEntries, range);
  const previousEntries = selectInRange(diary.dayEntries, previousRange);
  const hasTrends = Math.min(entries.length, previousEntries.length) >= BODY_MAP_TREND_MIN_ENTRIES;

  const zones = BODY_ZONES.map((zone): ZoneFrequency => {
    const dayCount = countZoneDays(entries, zone);
    const previousDayCount = countZoneDays(previousEntries, zone);
    const current = { sum: dayCount * 100, dayCount: entries.length };
    const previous = { sum: previousDayCount * 100, dayCount: previousEntries.length };
    return {
      zone,
      dayCount,
      percent: calculateMean(current),
      previousDayCount,
      previousPercent: calculateMean(previous),
      trend: hasTrends ? getTrend(subtractMeans(current, previous)) : null,
    };
  });
  zones.sort((first, second) => second.dayCount - first.dayCount);
  return { loggedDayCount: entries.length, previousLoggedDayCount: previousEntries.length, hasTrends, zones };
}
