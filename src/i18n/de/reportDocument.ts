import type { reportDocument as english } from '../en/reportDocument';

export const reportDocument: typeof english = {};
