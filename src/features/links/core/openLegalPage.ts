import { openScreen } from '@/lib/routes/navigation';
import type { LegalPageName } from '@domain/links/legal/legalPage';

export function openLegalPage(pageName: LegalPageName): void {
  openScreen('LegalPage', { pageName });
}
