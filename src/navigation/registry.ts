import { createElement, type ReactElement } from 'react';

import { TAB_NAMES, type StackParams, type TabParams } from '@/lib/routes';
import type { SlotProps } from '@/lib/routes/slots';

import type { Audience } from './audience';
import { NAVIGATION_MODULES } from './modules';
import type { ComponentGetter, ScreenDefinition, TabDefinition } from './navigationModule';

type RegisteredScreen = ScreenDefinition<keyof StackParams> & { name: keyof StackParams };
export type RegisteredTab = TabDefinition<keyof TabParams> & { name: keyof TabParams };

// Each module's type ties a name to its parameters. A list cannot keep that tie, hence the assertions.

export function listScreens(audience: Audience): RegisteredScreen[] {
  return NAVIGATION_MODULES.flatMap(({ screens = {} }) => Object.entries(screens))
    .map(([name, definition]) => ({ ...definition, name }) as RegisteredScreen)
    .filter(({ audiences }) => audiences.includes(audience));
}

export function listTabs(): RegisteredTab[] {
  return TAB_NAMES.flatMap((name) =>
    NAVIGATION_MODULES.flatMap(({ tabs }) =>
      tabs?.[name] ? [{ ...tabs[name], name } as RegisteredTab] : [],
    ),
  );
}

export function renderSlot<Name extends keyof SlotProps>(name: Name, props: SlotProps[Name]): ReactElement[] {
  return NAVIGATION_MODULES.flatMap(
    ({ slots }): ComponentGetter<SlotProps[Name]>[] => slots?.[name] ?? [],
  ).map((getComponent, index) => createElement(getComponent(), { ...props, key: `${name}/${index}` }));
}
