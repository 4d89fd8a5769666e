import type { quickLog as english } from '../en/quickLog';

export const quickLog: typeof english = {};
