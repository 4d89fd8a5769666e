// Formats without Intl, whose coverage differs between Hermes on iOS, Hermes on Android and Node.
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import {
  parseLocalDate,
  parseLocalTime,
  type BmiAssessment,
  type DateRange,
  type Language,
  type LocalDate,
  type LocalTime,
} from '../diary';
import type { LocaleSettings } from '../services';

const DAY_FIRST_PATTERNS = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  weekdayLong: 'EEEE, d MMMM',
  weekdayShort: 'EEE d MMM',
  weekday: 'EEE',
  weekdayInitials: 'EEEEEE',
  monthYear: 'LLLL yyyy',
  monthYearShort: 'LLL yyyy',
  month: 'LLLL',
  monthShort: 'LLL',
  year: 'yyyy',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;
type DatePatterns = Record<DateStyle, string>;

const MONTH_FIRST_PATTERNS: DatePatterns = {
  ...DAY_FIRST_PATTERNS,
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  dayMonth: 'MMMM d',
  dayMonthShort: 'MMM d',
  weekdayLong: 'EEEE, MMMM d',
  weekdayShort: 'EEE, MMM d',
};

const GERMAN_PATTERNS: DatePatterns = {
  ...DAY_FIRST_PATTERNS,
  long: 'd. MMMM yyyy',
  medium: 'd. MMM yyyy',
  dayMonth: 'd. MMMM',
  dayMonthShort: 'd. MMM',
  weekdayLong: 'EEEE, d. MMMM',
  weekdayShort: 'EEE, d. MMM',
  monthYearShort: 'MMM yyyy',
  monthShort: 'MMM',
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const MINUS_SIGN = '\u2212';
const KILOBYTE = 1024;

export type RegionalFormat = Omit<LocaleSettings, 'languageTags'>;

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Day and month, with the year when it is not the year of `today`. */
  formatRecentDate(date: LocalDate, today: LocalDate): string;
  /** Both ends with abbreviated months, with the years unless both lie in the year of `today`. */
  formatDateRange(range: DateRange, today: LocalDate): string;
  formatTime(time: LocalTime): string;
  /** With `fractionDigits`, exactly that many. Without, at most two and no trailing zeros. */
  formatDecimal(value: number, fractionDigits?: number): string;
  /** As `formatDecimal`, with a sign unless the rounded value is zero. */
  formatDifference(value: number, fractionDigits?: number): string;
  /** A weight or circumference with its entered decimals, and at least one: `90.0`, `93.55`. */
  formatReading(value: number): string;
  /** As `formatReading`, with a sign unless the value is zero. */
  formatReadingDifference(value: number): string;
  formatBmi(bmi: BmiAssessment): string;
  /** An integer with thousands separators. */
  formatCount(count: number): string;
  /** `45 min`, `2 h` or `1 h 30 min`. */
  formatDuration(minutes: number): string;
  formatFileSize(sizeBytes: number): string;
}

function getDatePatterns(language: Language, region: string): DatePatterns {
  if (language === 'de') {
    return GERMAN_PATTERNS;
  }
  return MONTH_FIRST_REGIONS.includes(region) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
}

/** Rounds half away from zero on the decimal value: `toFixed` alone turns 90.05 into 90.0. */
function roundMagnitude(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(Number((Math.abs(value) * scale).toFixed(6))) / scale;
}

function getReadingFractionDigits(value: number): number | undefined {
  return Number.isInteger(value) ? 1 : undefined;
}

export function createFormatter(language: Language, regionalFormat: RegionalFormat): Formatter {
  const patterns = getDatePatterns(language, regionalFormat.region);
  const options = { locale: language === 'de' ? de : enUS };
  const [hourUnit, minuteUnit] = language === 'de' ? ['Std.', 'Min.'] : ['h', 'min'];

  function formatDate(date: LocalDate, style: DateStyle) {
    return format(parseLocalDate(date), patterns[style], options);
  }

  function formatSigned(value: number, fractionDigits: number | undefined, positiveSign: string) {
    const magnitude = roundMagnitude(value, fractionDigits ?? 2);
    const digits = fractionDigits === undefined ? String(magnitude) : magnitude.toFixed(fractionDigits);
    const sign = value < 0 ? MINUS_SIGN : positiveSign;
    return (magnitude === 0 ? '' : sign) + digits.replace('.', regionalFormat.decimalSeparator);
  }

  const isSameYear = (date: LocalDate, other: LocalDate) => date.slice(0, 4) === other.slice(0, 4);

  return {
    formatDate,
    formatRecentDate: (date, today) => formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'long'),
    formatDateRange({ start, end }, today) {
      const endStyle = isSameYear(start, today) && isSameYear(end, today) ? 'dayMonthShort' : 'medium';
      const startStyle = isSameYear(start, end) ? 'dayMonthShort' : 'medium';
      const endText = formatDate(end, endStyle);
      return start === end ? endText : `${formatDate(start, startStyle)} – ${endText}`;
    },
    formatTime(time) {
      if (regionalFormat.uses24HourClock) {
        return time;
      }
      const { hours } = parseLocalTime(time);
      return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
    },
    formatDecimal: (value, fractionDigits) => formatSigned(value, fractionDigits, ''),
    formatDifference: (value, fractionDigits) => formatSigned(value, fractionDigits, '+'),
    formatReading: (value) => formatSigned(value, getReadingFractionDigits(value), ''),
    formatReadingDifference: (value) => formatSigned(value, getReadingFractionDigits(value), '+'),
    formatBmi: ({ displayValue, fractionDigits }) => formatSigned(displayValue, fractionDigits, ''),
    formatCount: (count) =>
      String(count).replace(/\B(?=(\d{3})+$)/g, regionalFormat.decimalSeparator === ',' ? '.' : ','),
    formatDuration(minutes) {
      const hoursText = minutes >= 60 ? `${Math.floor(minutes / 60)} ${hourUnit}` : '';
      const minutesText = minutes % 60 > 0 || minutes === 0 ? `${minutes % 60} ${minuteUnit}` : '';
      return `${hoursText} ${minutesText}`.trim();
    },
    formatFileSize(sizeBytes) {
      if (sizeBytes < KILOBYTE ** 2) {
        return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
      }
      const [divisor, unit] = sizeBytes < KILOBYTE ** 3 ? [KILOBYTE ** 2, 'MB'] : [KILOBYTE ** 3, 'GB'];
      return `${formatSigned(roundMagnitude(sizeBytes / divisor, 1), undefined, '')} ${unit}`;
    },
  };
}
