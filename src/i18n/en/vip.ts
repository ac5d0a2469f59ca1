export const vip = { refusals: {} };
