/** Runs a command-line entry point, and reports a failure as its message and exit code 1. */
export function runScript(entryPoint: () => Promise<void>): void {
  entryPoint().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
