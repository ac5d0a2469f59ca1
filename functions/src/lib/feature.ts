import type { HttpsOptions, onRequest } from 'firebase-functions/https';

import type { Member } from '@domain/members/member';

import type { CallableDefinition } from './callable';
import type { Dependencies } from './dependencies';

type RequestListener = Parameters<typeof onRequest>[0];
export type HttpRequest = Parameters<RequestListener>[0];
export type HttpResponse = Parameters<RequestListener>[1];

export interface HttpEndpoint {
  name: string;
  options?: HttpsOptions;
  handleRequest: (dependencies: Dependencies, request: HttpRequest, response: HttpResponse) => Promise<void>;
}

/** Delivered at least once and in any order, so `handleCreation` must be idempotent. */
export interface CreationTrigger {
  name: string;
  /** A path pattern such as `conversations/{conversationId}/messages/{messageId}`. */
  document: string;
  handleCreation: (dependencies: Dependencies, params: Record<string, string>) => Promise<void>;
}

/** Runs can overlap or be interrupted, so `run` must be idempotent and resumable. */
export interface ScheduledJob {
  name: string;
  intervalMinutes: number;
  run: (dependencies: Dependencies) => Promise<void>;
}

export interface ServerFeature {
  callables?: CallableDefinition[];
  httpEndpoints?: HttpEndpoint[];
  triggers?: CreationTrigger[];
  scheduledJobs?: ScheduledJob[];
  /** This feature's sections of the member's data export, keyed by section name. */
  exportMemberData?: (dependencies: Dependencies, member: Member) => Promise<Record<string, unknown>>;
  /** Removes or anonymises this feature's data when the account is deleted. Must be idempotent. */
  eraseMemberData?: (dependencies: Dependencies, member: Member) => Promise<void>;
}
