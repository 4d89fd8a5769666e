export type { Attachment } from './attachment';
export * from './model';
export * from './options';
export * from './pdf/createReportPdf';
export * from './spreadsheets/createExports';
