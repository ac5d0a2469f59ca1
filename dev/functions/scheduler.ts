import { z } from 'zod';

import { defineCallable } from '@domain/callable';
import { emptySchema, isoInstantSchema, makeNullable } from '@domain/fields';
import { implementCallable, type Handler } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { createRefusal } from '@server/lib/refusal';
import { SERVER_FEATURES } from '@server/serverFeatures';

export const SCHEDULED_JOBS = SERVER_FEATURES.flatMap(({ scheduledJobs = [] }) => scheduledJobs);

export const runScheduledJobContract = defineCallable({
  name: 'runScheduledJob',
  access: 'guest',
  input: z.object({ jobName: z.string().max(100), now: makeNullable(isoInstantSchema) }),
  output: emptySchema,
});

const runScheduledJob: Handler<typeof runScheduledJobContract> = async (context, { jobName, now }) => {
  const job = SCHEDULED_JOBS.find(({ name }) => name === jobName);
  if (job === undefined) throw createRefusal('invalid_input', `jobName "${jobName}" is not a scheduled job.`);
  await job.run(now === null ? context : { ...context, getCurrentTime: () => now });
  return {};
};

export const schedulerFeature: ServerFeature = {
  callables: [implementCallable(runScheduledJobContract, runScheduledJob, { timeoutSeconds: 540 })],
};
