/** The time at which tests run: a Wednesday. Without an offset, it is the same wall-clock time in every time zone. */
export const DEFAULT_NOW = '2027-03-17T19:30:00';
