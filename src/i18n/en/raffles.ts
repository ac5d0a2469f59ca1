export const raffles = { refusals: {} };
