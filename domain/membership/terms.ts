/** Stored on each new member. Increase it when the terms change in substance. */
export const TERMS_VERSION = 1;
