import { MediaCacheEraser } from '@/features/media/components/MediaCacheEraser';

import type { NavigationModule } from '../navigationModule';

export const mediaModule: NavigationModule = { slots: { appOverlays: [() => MediaCacheEraser] } };
