import { z } from 'zod';

/** Each name is also the page's path on the link origin. */
export const legalPageNameSchema = z.enum(['terms', 'privacy', 'support', 'account-deletion']);
export type LegalPageName = z.infer<typeof legalPageNameSchema>;

/** Plain text, which the app and the web pages both render. */
export interface LegalPage {
  title: string;
  introduction: string;
  sections: { heading: string; body: string }[];
}

export type LegalPages = Record<LegalPageName, LegalPage>;
