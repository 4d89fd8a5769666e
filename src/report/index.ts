export type { Attachment, AttachmentProblem } from './attachment';
export * from './model';
export * from './options';
export * from './pdf/createReportPdf';
export * from './spreadsheets/createExports';
