import { startDatabase } from '@dev/stack/backend';
import { createSupervisor } from '@dev/stack/runStack';

import { testEnvironment, usesRunningStack } from '../environment';

export default async function startTestDatabase() {
  if (usesRunningStack) return undefined;
  const supervisor = createSupervisor(testEnvironment);
  await startDatabase(supervisor, testEnvironment);
  return () => supervisor.stopAll();
}
