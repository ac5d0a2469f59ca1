import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';

const PREFIX_LENGTH = 8;

/** A processor account that also serves a staging project or another shop sends their webhooks here too. */
function deriveDeploymentPrefix({ settings }: Dependencies): string {
  return deriveDocumentId(settings.linkOrigin).slice(0, PREFIX_LENGTH);
}

export function deriveOrderId(
  dependencies: Dependencies,
  buyerId: string,
  eventId: string,
  requestId: string,
): string {
  return (
    deriveDeploymentPrefix(dependencies) + deriveDocumentId(buyerId, eventId, requestId).slice(PREFIX_LENGTH)
  );
}

/** Whether this deployment issued `orderId`, whether or not the order still exists. */
export function isOwnOrderId(dependencies: Dependencies, orderId: string): boolean {
  return orderId.startsWith(deriveDeploymentPrefix(dependencies));
}
