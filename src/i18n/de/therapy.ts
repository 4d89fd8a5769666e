import type { therapy as english } from '../en/therapy';

export const therapy: typeof english = {};
