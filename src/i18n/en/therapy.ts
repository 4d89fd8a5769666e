export const therapy = {};
