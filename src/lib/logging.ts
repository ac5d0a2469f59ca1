/** Records a failure that the app has handled. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed.`, error);
}

/** For work whose failure the member cannot act on. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
