import { MAX_BYTES, MAX_COUNTS } from '../constants/limits';

export type CountLimit = keyof typeof MAX_COUNTS;
export type SizeLimit = 'file' | 'allFiles';

/** An edit would exceed one of `MAX_COUNTS`. */
export class LimitError extends Error {
  constructor(readonly limit: CountLimit) {
    super(`The edit exceeds MAX_COUNTS.${limit} (${MAX_COUNTS[limit]})`);
    this.name = 'LimitError';
  }
}

/** Throws `LimitError` when `count`, the number of records after an edit, exceeds `limit`. */
export function assertWithinLimit(limit: CountLimit, count: number): void {
  if (count > MAX_COUNTS[limit]) {
    throw new LimitError(limit);
  }
}

/** A new file would exceed one of `MAX_BYTES`. */
export class SizeLimitError extends Error {
  constructor(readonly limit: SizeLimit) {
    super(`The file exceeds MAX_BYTES.${limit} (${MAX_BYTES[limit]})`);
    this.name = 'SizeLimitError';
  }
}

export function assertWithinSizeLimit(limit: SizeLimit, sizeBytes: number): void {
  if (sizeBytes > MAX_BYTES[limit]) {
    throw new SizeLimitError(limit);
  }
}
