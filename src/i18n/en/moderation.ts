export const moderation = { refusals: {} };
