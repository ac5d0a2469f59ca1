export const directory = { refusals: {} };
