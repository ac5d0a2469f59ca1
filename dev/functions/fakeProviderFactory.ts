import type { Firestore } from 'firebase-admin/firestore';

import type { DevEnvironment } from '../environment';

/** A fake keeps its state in Firestore, because the emulator restarts the functions at every rebuild. */
export type FakeProviderFactory<Provider> = (firestore: Firestore, environment: DevEnvironment) => Provider;
