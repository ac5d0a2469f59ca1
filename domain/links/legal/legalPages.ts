import type { Localized } from '../../locale';
import { ENGLISH_LEGAL_PAGES } from './en';
import type { LegalPages } from './legalPage';
import { TURKISH_LEGAL_PAGES } from './tr';

export const LEGAL_PAGES: Localized<LegalPages> = { en: ENGLISH_LEGAL_PAGES, tr: TURKISH_LEGAL_PAGES };
