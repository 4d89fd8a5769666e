import { MAX_LENGTHS, RANGES } from '../../src/constants/limits';
import { BODY_ZONES, type BodyZone, type DayEntry, type SwellingLevel } from '../../src/diary';
import type { SampleContext, SampleDay } from './context';

type DayStatus = 'worn' | 'notWorn' | 'missing';

const CYCLE_DAYS = 28;
const PERIOD_DAYS = 5;
const HIGH_PAIN = 5;

/** The last 30 days are fixed, so that the streak and the traffic lights do not depend on the seed. */
const RECENT_DAY_COUNT = 30;
const RECENT_STATUSES: Record<number, DayStatus> = { 13: 'notWorn', 19: 'missing', 26: 'notWorn' };

/** The probability of a zone before and during the last 30 days. */
const ZONE_PROBABILITIES: Record<BodyZone, [number, number]> = {
  hips: [0.25, 0.25],
  buttocks: [0.08, 0.08],
  thighs: [0.55, 0.85],
  knees: [0.35, 0.4],
  lowerLegs: [0.65, 0.35],
  upperArms: [0.15, 0.2],
  forearms: [0.03, 0.03],
};

function drawStatus({ days, random }: SampleContext, day: SampleDay): DayStatus {
  if (day === days[0]) {
    return 'worn';
  }
  if (day.daysAgo <= RECENT_DAY_COUNT) {
    return RECENT_STATUSES[day.daysAgo] ?? 'worn';
  }
  const isWeekendAway = day.daysAgo % 97 === 47 || day.daysAgo % 97 === 48;
  if (isWeekendAway || random.nextBoolean(0.025)) {
    return 'missing';
  }
  return random.nextBoolean(0.045) ? 'notWorn' : 'worn';
}

/** A yearly holiday gives the trigger radar its hot days in every season. */
function drawHotDay({ random }: SampleContext, { date, daysAgo }: SampleDay): boolean {
  const month = Number(date.slice(5, 7));
  const isHoliday = daysAgo % 365 >= 64 && daysAgo % 365 <= 72;
  return isHoliday || (month >= 6 && month <= 8 && daysAgo > RECENT_DAY_COUNT && random.nextBoolean(0.25));
}

function getSwelling(pain: number): SwellingLevel {
  if (pain >= 8) {
    return 'severe';
  }
  if (pain >= 6) {
    return 'moderate';
  }
  return pain >= 3 ? 'mild' : 'none';
}

function drawNote({ random, texts }: SampleContext, pain: number, hotDay: boolean): string {
  if (!random.nextBoolean(0.3)) {
    return '';
  }
  return random.pickItem(texts.dayNotes[hotDay ? 'hotDay' : pain >= HIGH_PAIN ? 'highPain' : 'lowPain']);
}

function createDayEntry(context: SampleContext, day: SampleDay, compressionWorn: boolean): DayEntry {
  const { days, random, texts, hasWarnings } = context;
  const { date, daysAgo } = day;
  const hotDay = drawHotDay(context, day);
  const menstruating = (daysAgo + (hasWarnings ? -1 : 13)) % CYCLE_DAYS < PERIOD_DAYS;
  const hours = random.nextBoolean(0.08) ? random.nextInteger(5, 7) : random.nextInteger(9, 13);
  const isFlare = hasWarnings && daysAgo <= 7;
  const painFactors = [menstruating, menstruating, hotDay, hotDay, !compressionWorn || hours < 8, isFlare];
  const pain = Math.min(random.nextInteger(isFlare ? 3 : 2, 4) + painFactors.filter(Boolean).length, RANGES.pain.max);
  const reason = hotDay ? 'heat' : random.pickItem(['illness', 'skin', 'awaitingGarment', 'other'] as const);
  const isLate = daysAgo > 7 && random.nextBoolean(0.05);
  const creationDate = (isLate ? days[days.length - daysAgo + 3]?.date : undefined) ?? date;
  const createdAt = `${creationDate}T20:${random.nextInteger(10, 59)}:00+01:00`;
  const zoneIndex = daysAgo <= RECENT_DAY_COUNT ? 1 : 0;
  const note = compressionWorn ? drawNote(context, pain, hotDay) : texts.notWornNotes[reason];
  return {
    id: `entry-${date}`,
    date,
    compressionWorn,
    compressionHours: compressionWorn ? hours : null,
    compressionClass: compressionWorn ? 2 : null,
    garmentType: compressionWorn ? 'flat' : null,
    notWornReason: compressionWorn ? null : reason,
    pain,
    swelling: getSwelling(pain),
    painZones: BODY_ZONES.filter((zone) => random.nextBoolean(ZONE_PROBABILITIES[zone][zoneIndex])),
    menstruating,
    hotDay,
    note: context.resolveNote(note, MAX_LENGTHS.dayNote),
    createdAt,
    updatedAt: createdAt,
  };
}

export function generateDayEntries(context: SampleContext): DayEntry[] {
  return context.days.flatMap((day) => {
    const status = drawStatus(context, day);
    return status === 'missing' ? [] : [createDayEntry(context, day, status === 'worn')];
  });
}
