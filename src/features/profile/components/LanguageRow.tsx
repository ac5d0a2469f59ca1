import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { changeLocale } from '@/lib/locale';
import { LANGUAGE_NAMES, LOCALES } from '@domain/locale';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LANGUAGE_NAMES[locale] }));

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={changeLocale}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
