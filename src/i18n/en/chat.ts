export const chat = { refusals: {} };
