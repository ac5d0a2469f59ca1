import { HOUR_MS } from '@domain/time/durations';
import type { CallerContext } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { enforceRateLimit } from '@server/lib/rateLimiter';

const EXPORT_RATE_LIMIT = { name: 'exportAccountData', maxCount: 5, windowMs: HOUR_MS };

function omitSearchTokens(key: string, value: unknown): unknown {
  return key === 'searchTokens' ? undefined : value;
}

export async function exportAccountData(
  context: CallerContext,
  features: readonly ServerFeature[],
): Promise<{ json: string }> {
  const { caller, getCurrentTime } = context;
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, caller.id);
  const sections = await Promise.all(
    features.flatMap(({ exportMemberData }) => exportMemberData?.(context, caller) ?? []),
  );
  const accountData = {
    exportedAt: getCurrentTime(),
    member: caller,
    ...Object.fromEntries(sections.flatMap((section) => Object.entries(section))),
  };
  return { json: JSON.stringify(accountData, omitSearchTokens, 2) };
}
