import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchPredicate, createSearchTokens } from '@domain/search';

import { AppText } from './AppText';
import { Button } from './Button';
import { RowGroup } from './Card';
import type { ChoiceProps } from './choice';
import { SearchField } from './form/SearchField';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 16;
/** A sheet's content is not virtualised. */
const OPTION_PAGE_SIZE = 40;

function OptionList<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(OPTION_PAGE_SIZE);
  const searchableOptions = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        searchTokens: createSearchTokens(option.label, option.description ?? '', option.value),
      })),
    [options],
  );
  const matches = searchableOptions.filter(createSearchPredicate(searchText));
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 && (
        <AppText color="textMuted" isCentered>
          {t('common.noMatches')}
        </AppText>
      )}
      <RowGroup>
        {matches.slice(0, rowLimit).map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            hasChevron={false}
            trailing={option.value === value && <Icon icon={Check} color="accentSelected" />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
      {matches.length > rowLimit && (
        <Button
          label={t('common.showMore')}
          variant="text"
          onPress={() => setRowLimit(rowLimit + OPTION_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  onChange,
  onClose,
  ...listProps
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...listProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
