import { HttpsError } from 'firebase-functions/https';

import { REFUSAL_CODES, type RefusalReason, type RefusalValues } from '@domain/refusals';

/** An expected refusal. The app translates `reason` and interpolates `values`; `message` is for logs. */
export function createRefusal(reason: RefusalReason, message: string, values?: RefusalValues): HttpsError {
  return new HttpsError(
    REFUSAL_CODES[reason],
    message,
    values === undefined ? { reason } : { reason, values },
  );
}
