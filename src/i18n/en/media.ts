export const media = { refusals: {} };
