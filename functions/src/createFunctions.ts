import { initializeApp } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@domain/region';

import type { Invocation } from './lib/callable';
import { createDependencies, type Dependencies, type Providers } from './lib/dependencies';
import type { ServerFeature } from './lib/feature';

/** The longest timeout that event-driven functions allow. */
const BACKGROUND_TIMEOUT_SECONDS = 540;

interface FunctionsOptions {
  features: readonly ServerFeature[];
  /** Called at the first invocation, because parameters and secrets have no value during deployment. */
  createProviders: (firestore: Firestore) => Providers;
  secrets?: GlobalOptions['secrets'];
}

function createInvocation({ data, auth, rawRequest }: CallableRequest<unknown>): Invocation {
  // Google's front end appends the peer's address; earlier entries are supplied by the client.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    data,
    auth: auth === undefined ? null : { uid: auth.uid, signedInAt: new Date(auth.token.auth_time * 1000) },
    ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown',
  };
}

export function createFunctions({
  features,
  createProviders,
  secrets = [],
}: FunctionsOptions): Record<string, unknown> {
  const sharedOptions = { region: FUNCTIONS_REGION, secrets };
  const backgroundOptions = { ...sharedOptions, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS };
  const app = initializeApp();
  let dependencies: Dependencies | undefined;
  const getDependencies = (): Dependencies => (dependencies ??= createDependencies(app, createProviders));

  const cloudFunctions: Record<string, unknown> = {};
  for (const { callables = [], httpEndpoints = [], triggers = [], scheduledJobs = [] } of features) {
    for (const { contract, options, invoke } of callables) {
      cloudFunctions[contract.name] = onCall<unknown>({ ...sharedOptions, ...options }, (request) =>
        invoke(getDependencies(), createInvocation(request)),
      );
    }
    for (const { name, options, handleRequest } of httpEndpoints) {
      cloudFunctions[name] = onRequest({ ...sharedOptions, ...options }, (request, response) =>
        handleRequest(getDependencies(), request, response),
      );
    }
    for (const { name, document, handleCreation } of triggers) {
      cloudFunctions[name] = onDocumentCreated({ ...backgroundOptions, document, retry: true }, (event) =>
        handleCreation(getDependencies(), event.params),
      );
    }
    for (const { name, intervalMinutes, run } of scheduledJobs) {
      const schedule = `every ${intervalMinutes} minutes`;
      cloudFunctions[name] = onSchedule({ ...backgroundOptions, schedule }, () => run(getDependencies()));
    }
  }
  return cloudFunctions;
}
