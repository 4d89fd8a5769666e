export const quickLog = {};
