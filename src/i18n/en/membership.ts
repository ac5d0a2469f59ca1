export const membership = { refusals: {} };
