import { registerRootComponent } from 'expo';

import { createLauncher } from '@/createLauncher';

registerRootComponent(
  createLauncher(async () => (await import('@/createProductionApp')).createProductionApp()),
);
