import UsersRound from 'lucide-react-native/icons/users-round';
import { createElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, TabScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenProps } from '@/lib/routes';
import { openTab } from '@/lib/routes/navigation';

import type { NavigationModule } from '../navigationModule';

/** The Community tab, which switches between the segments of `modules`. */
export function createCommunityModule(modules: readonly NavigationModule[]): NavigationModule {
  const segments = modules.flatMap(({ communitySegments = [] }) => communitySegments);

  function CommunityScreen({ params }: ScreenProps<'Community'>): ReactNode {
    const { t } = useTranslation();
    const segment = segments.find(({ name }) => name === params?.segment) ?? segments[0];
    const header = (
      <>
        <PageTitle title={t('common.tabs.Community')} />
        <SegmentedControl
          options={segments.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }))}
          value={segment?.name ?? null}
          onChange={(name) => openTab('Community', { segment: name })}
        />
      </>
    );
    return <TabScreen>{segment && createElement(segment.getComponent(), { header })}</TabScreen>;
  }

  return {
    tabs: { Community: { path: 'community', icon: UsersRound, getComponent: () => CommunityScreen } },
  };
}
