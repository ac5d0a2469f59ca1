import { createFunctions } from '@server/createFunctions';

import { createDevEnvironment } from '../environment';
import { DEV_FEATURES } from './devFeatures';
import { disableKeepAlive } from './disableKeepAlive';
import { createDevProviders } from './providers';

disableKeepAlive();

export = createFunctions({
  features: DEV_FEATURES,
  createProviders: (firestore) =>
    createDevProviders(
      firestore,
      createDevEnvironment(Number(process.env.MIMOZA_PORT_OFFSET), process.env.MIMOZA_PUBLIC_HOST),
    ),
});
