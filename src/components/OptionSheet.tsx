import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchPredicate, createSearchTokens } from '@domain/search';

import { AppText } from './AppText';
import { RowGroup } from './Card';
import type { ChoiceProps } from './choice';
import { SearchField } from './form/SearchField';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 16;

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchPredicate(searchText);
  const matches = options.filter(({ label, description = '' }) =>
    isMatch({ searchTokens: createSearchTokens(label, description) }),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 && (
        <AppText color="textMuted" isCentered>
          {t('common.noMatches')}
        </AppText>
      )}
      <RowGroup>
        {matches.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            hasChevron={false}
            trailing={option.value === value && <Icon icon={Check} color="accentSelected" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
