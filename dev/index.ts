import { registerRootComponent } from 'expo';

import { createLauncher } from '@/createLauncher';

registerRootComponent(createLauncher(async () => (await import('./app/createDevApp')).createDevApp()));
