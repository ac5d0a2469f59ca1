import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { BUSINESS_CATEGORIES, CATEGORY_NAMES, type BusinessCategory } from '@domain/directory/categories';
import { buildBusinessesQuery, buildCategoryBusinessesQuery } from '@domain/directory/queries';

import { BusinessList } from '../components/BusinessList';
import { OwnBusinessRow } from '../components/OwnBusinessRow';

export function DirectorySegment({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [filter, setFilter] = useState<BusinessCategory | 'all'>('all');
  return (
    <BusinessList
      query={filter === 'all' ? buildBusinessesQuery('listed') : buildCategoryBusinessesQuery(filter)}
      cacheKey={`businessList/${filter}`}
      header={header}
      filters={
        <ChipGroup
          options={[
            { value: 'all', label: t('directory.allCategories') },
            ...BUSINESS_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value][locale] })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      banner={filter === 'all' && <OwnBusinessRow />}
      emptyText={t('directory.empty', { returnObjects: true })}
    />
  );
}
