import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { QueryList } from '@/components/QueryList';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import type { QuerySpec } from '@domain/collection';
import type { Business } from '@domain/directory/business';

import { BusinessCard } from './BusinessCard';

interface BusinessListProps {
  query: QuerySpec<Business>;
  cacheKey: string;
  /** Above the search field. */
  header?: ReactNode;
  filters: ReactNode;
  /** Above the first card, except during a search. */
  banner?: ReactNode;
  emptyText: { title: string; message: string };
}

export function BusinessList({
  query,
  cacheKey,
  header,
  filters,
  banner,
  emptyText,
}: BusinessListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  return (
    <QueryList
      result={useSearchQuery(query, searchText, cacheKey)}
      renderItem={(business) => <BusinessCard business={business} />}
      header={
        <>
          {header}
          <SearchField label={t('directory.search')} value={searchText} onChange={setSearchText} />
          {filters}
          {!isSearching && banner}
        </>
      }
      emptyState={
        isSearching ? (
          <EmptyState
            icon={SearchX}
            title={t('directory.noMatches.title')}
            message={t('directory.noMatches.message')}
          />
        ) : (
          <EmptyState icon={Store} {...emptyText} />
        )
      }
    />
  );
}
