let activePromptCount = 0;

/** Wraps a permission dialog, picker or share sheet, which backgrounds the app without the member leaving it. */
export async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
  activePromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    activePromptCount -= 1;
  }
}

export function isSystemPromptActive(): boolean {
  return activePromptCount > 0;
}
