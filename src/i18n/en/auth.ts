export const auth = { refusals: {} };
