/** The values that each outcome accepts. */
export const OUTCOME_OPTIONS = {
  /** The current state, which `requestPermission` changes only while it is `undetermined`. */
  notificationPermission: ['undetermined', 'granted', 'denied'],
  /** The user's answer to the system's prompt. */
  notificationPrompt: ['granted', 'denied'],
  billing: ['succeed', 'cancel', 'fail', 'timeout', 'refuse', 'unavailable'],
  /** What the store has on record. Changing it to `notOwned` is a refund. */
  ownership: ['notOwned', 'owned'],
  adBanner: ['load', 'slow', 'fail'],
  filePicker: ['pick', 'cancel', 'fail'],
  imagePicker: ['pick', 'cancel', 'denied', 'unavailable', 'fail'],
  saveFile: ['save', 'cancel', 'fail'],
  sharing: ['share', 'fail'],
  pdfViewer: ['open', 'noViewer', 'fail'],
  pdfPrinter: ['print', 'fail'],
  /** `full` rejects every write to the key-value storage and the file system. */
  disk: ['available', 'full'],
  storageRead: ['succeed', 'fail'],
} as const;

export type Outcomes = { [Name in keyof typeof OUTCOME_OPTIONS]: (typeof OUTCOME_OPTIONS)[Name][number] };

export const DEFAULT_OUTCOMES: Outcomes = {
  notificationPermission: 'undetermined',
  notificationPrompt: 'granted',
  billing: 'succeed',
  ownership: 'notOwned',
  adBanner: 'load',
  filePicker: 'pick',
  imagePicker: 'pick',
  saveFile: 'save',
  sharing: 'share',
  pdfViewer: 'open',
  pdfPrinter: 'print',
  disk: 'available',
  storageRead: 'succeed',
};

/** A fake reads its outcome at each call, so a change applies to the running app. */
export interface OutcomeStore {
  get(): Outcomes;
  set(changes: Partial<Outcomes>): void;
}

export function createOutcomeStore(initialOutcomes: Partial<Outcomes> = {}): OutcomeStore {
  let outcomes = { ...DEFAULT_OUTCOMES, ...initialOutcomes };
  return {
    get: () => outcomes,
    set(changes) {
      outcomes = { ...outcomes, ...changes };
    },
  };
}

export function throwIfFailing(outcomes: OutcomeStore, name: keyof Outcomes): void {
  if (outcomes.get()[name] === 'fail') {
    throw new Error(`The fake outcome ${name} is set to fail`);
  }
}
