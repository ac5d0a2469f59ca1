import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { LEGAL_PAGES } from '@domain/links/legal/legalPages';

import { openLegalPage } from '../core/openLegalPage';

const PAGE_ROWS = [
  { pageName: 'support', icon: LifeBuoy },
  { pageName: 'terms', icon: ScrollText },
  { pageName: 'privacy', icon: LockKeyhole },
] as const;

export function LegalSection(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  return (
    <Section title={t('links.about')}>
      <RowGroup>
        {PAGE_ROWS.map(({ pageName, icon }) => (
          <ListRow
            key={pageName}
            icon={icon}
            title={LEGAL_PAGES[locale][pageName].title}
            onPress={() => openLegalPage(pageName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
