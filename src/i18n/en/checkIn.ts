export const checkIn = { refusals: {} };
