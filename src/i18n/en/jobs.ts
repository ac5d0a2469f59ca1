export const jobs = { refusals: {} };
