import { createDevEnvironment } from '@dev/environment';

/** Tests erase data, so by default they use other ports than `npm run dev`. */
const DEFAULT_TEST_PORT_OFFSET = 10_000;

export const testEnvironment = createDevEnvironment(
  Number(process.env.MIMOZA_PORT_OFFSET ?? DEFAULT_TEST_PORT_OFFSET),
);

/** Setting the offset selects a stack that `npm run dev -- --port-offset` has already started. */
export const usesRunningStack = process.env.MIMOZA_PORT_OFFSET !== undefined;
