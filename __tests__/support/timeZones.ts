import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`, and only an assignment to the original's `env.TZ` changes the time zone.
const hostProcess = runInThisContext('process');

/** Both sides of UTC, both extremes, a half-hour offset, and daylight saving that starts at midnight (Santiago). */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
];

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
const originalTimeZone = getTimeZone();

/** Changes the time zone until the end of the current test. Throws when the change does not take effect. */
export function setTimeZone(timeZone) {
  hostProcess.env.TZ = timeZone;
  if (getTimeZone() !== timeZone) {
    throw new Error(`The time zone is ${getTimeZone()} after setting TZ to ${timeZone}`);
  }
}

afterEach(() => {
  hostProcess.env.TZ = originalTimeZone;
});
