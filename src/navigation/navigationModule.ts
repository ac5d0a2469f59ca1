import type { ParseKeys } from 'i18next';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import type { IconComponent } from '@/components/Icon';
import type { CommunitySegmentName, RouteName, ScreenProps, StackParams, TabParams } from '@/lib/routes';
import type { SlotProps } from '@/lib/routes/slots';
import type { Destination } from '@domain/destination';

import type { Audience } from './audience';

/** A getter, so that the component's module is evaluated only when it is first shown. */
export type ComponentGetter<Props> = () => ComponentType<Props>;

interface RouteDefinition<Name extends RouteName> {
  /** The URL pattern in the web build. */
  path: string;
  getComponent: ComponentGetter<ScreenProps<Name>>;
}

export interface ScreenDefinition<Name extends keyof StackParams> extends RouteDefinition<Name> {
  audiences: readonly Audience[];
}

export interface TabDefinition<Name extends keyof TabParams> extends RouteDefinition<Name> {
  icon: IconComponent;
  /** Drawn over the icon's corner. */
  getBadge?: ComponentGetter<object>;
  /** Whether the app should open on this tab instead of the first. */
  isPreferredAtLaunch?: () => boolean;
}

interface CommunitySegment {
  name: CommunitySegmentName;
  labelKey: ParseKeys;
  /** The component puts `header` at the top of its own list. */
  getComponent: ComponentGetter<{ header: ReactNode }>;
}

/** What one feature adds to the app's navigation. */
export interface NavigationModule {
  screens?: { [Name in keyof StackParams]?: ScreenDefinition<Name> };
  tabs?: { [Name in keyof TabParams]?: TabDefinition<Name> };
  slots?: { [Name in keyof SlotProps]?: ComponentGetter<SlotProps[Name]>[] };
  communitySegments?: CommunitySegment[];
  destinations?: {
    [Type in Destination['type']]?: (destination: Extract<Destination, { type: Type }>) => void;
  };
  /** Wraps every screen and member overlay. */
  getContentWrapper?: ComponentGetter<PropsWithChildren>;
}
