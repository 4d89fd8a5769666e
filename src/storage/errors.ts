/** `unreadable`: the platform rejected a read. `damaged`: a value is missing or invalid. */
export type LoadFailure = 'unreadable' | 'damaged' | 'newerVersion';

export class LoadError extends Error {
  constructor(readonly failure: LoadFailure) {
    super(`Stored data cannot be loaded: ${failure}`);
    this.name = 'LoadError';
  }
}

/** A commit contains data that the next launch would refuse. The message names no record content. */
export class InvalidDataError extends Error {
  constructor(location: string, problem: string) {
    super(`Commit refused: ${problem} in ${location}`);
    this.name = 'InvalidDataError';
  }
}
