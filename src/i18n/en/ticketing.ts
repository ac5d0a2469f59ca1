export const ticketing = { refusals: {} };
