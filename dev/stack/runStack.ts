import { once } from 'node:events';

import type { DevEnvironment } from '../environment';
import { ProcessSupervisor } from './ProcessSupervisor';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export function createSupervisor(environment: DevEnvironment): ProcessSupervisor {
  return new ProcessSupervisor(`build/dev-${environment.portOffset}`);
}

/** Runs `task`, stops every process that it started when it ends or on a signal, and exits. */
export async function runStack(
  environment: DevEnvironment,
  task: (supervisor: ProcessSupervisor) => Promise<void>,
): Promise<never> {
  const supervisor = createSupervisor(environment);
  const stopController = new AbortController();
  // The listeners stay installed, because npm forwards the terminal's signal a second time.
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopController.abort());
  try {
    await Promise.race([task(supervisor), once(stopController.signal, 'abort')]);
  } finally {
    await supervisor.stopAll();
  }
  process.exit();
}
