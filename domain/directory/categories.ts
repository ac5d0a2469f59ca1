import type { Localized } from '../locale';

export const BUSINESS_CATEGORIES = [
  'food',
  'wellness',
  'fashion',
  'design',
  'professional',
  'education',
  'technology',
  'travel',
  'other',
] as const;
export type BusinessCategory = (typeof BUSINESS_CATEGORIES)[number];

/** Kept outside the app's catalogues, because the server indexes these names for search. */
export const CATEGORY_NAMES: Record<BusinessCategory, Localized<string>> = {
  food: { en: 'Food & drink', tr: 'Yeme içme' },
  wellness: { en: 'Health & beauty', tr: 'Sağlık ve güzellik' },
  fashion: { en: 'Fashion', tr: 'Moda' },
  design: { en: 'Art & design', tr: 'Sanat ve tasarım' },
  professional: { en: 'Legal & finance', tr: 'Hukuk ve finans' },
  education: { en: 'Education', tr: 'Eğitim' },
  technology: { en: 'Technology', tr: 'Teknoloji' },
  travel: { en: 'Travel', tr: 'Seyahat' },
  other: { en: 'Other', tr: 'Diğer' },
};
