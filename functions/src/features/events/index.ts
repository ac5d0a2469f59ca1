import { deleteEventDraftContract, saveEventContract } from '@domain/events/contracts';
import { idSchema } from '@domain/fields';
import { cancelEventContract } from '@domain/ticketing/contracts';
import { eventCancellationCollection } from '@domain/ticketing/eventCancellation';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { cancelEvent } from './cancelEvent';
import { completeEventCancellation, resumeEventCancellations } from './completeEventCancellation';
import { deleteEventDraft } from './deleteEventDraft';
import { eraseMemberData, exportMemberData } from './memberData';
import { saveEvent } from './saveEvent';

export const eventsFeature: ServerFeature = {
  callables: [
    implementCallable(saveEventContract, saveEvent),
    implementCallable(deleteEventDraftContract, deleteEventDraft),
    implementCallable(cancelEventContract, cancelEvent),
  ],
  triggers: [
    {
      name: 'completeEventCancellation',
      document: `${eventCancellationCollection.path}/{eventId}`,
      handleCreation: (dependencies, { eventId }) =>
        completeEventCancellation(dependencies, idSchema.parse(eventId)),
    },
  ],
  scheduledJobs: [{ name: 'resumeEventCancellations', intervalMinutes: 10, run: resumeEventCancellations }],
  exportMemberData,
  eraseMemberData,
};
