import type { DiaryDocument } from '../diary';

export type AttachmentProblem = 'missing' | 'damaged' | 'passwordProtected';

/** A selected document, and the result of attaching it. */
export interface Attachment {
  document: DiaryDocument;
  /** Its number in the index, from 1. */
  number: number;
  /** 0 when it has a `problem`. */
  pageCount: number;
  problem: AttachmentProblem | null;
}
