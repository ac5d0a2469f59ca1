import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { AccessLevel, CallableContract } from '@domain/callable';
import { memberCollection, type Member } from '@domain/members/member';
import { getIssueReason } from '@domain/refusals';

import type { Dependencies } from './dependencies';
import { getReference } from './firestore';
import { createRefusal } from './refusal';

interface Session {
  uid: string;
  signedInAt: Date;
}

export interface Invocation {
  data: unknown;
  auth: Session | null;
  ipAddress: string;
}

export type HandlerInput<Contract extends CallableContract> = z.output<Contract['input']>;
export type HandlerOutput<Contract extends CallableContract> = z.input<Contract['output']>;

export interface GuestContext extends Dependencies {
  ipAddress: string;
}

export interface CallerContext extends GuestContext {
  caller: Member;
  signedInAt: Date;
}

export type Handler<Contract extends CallableContract> = (
  context: Contract['access'] extends 'guest' ? GuestContext : CallerContext,
  input: HandlerInput<Contract>,
) => Promise<HandlerOutput<Contract>>;

export interface DeferredCallerContext extends Dependencies {
  callerId: string;
  /** Applies the contract's access level to the caller's member document. Call it before any write. */
  authorizeCaller: (caller: Member | undefined) => Member;
}

export type DeferredCallerHandler<Contract extends CallableContract> = (
  context: DeferredCallerContext,
  input: HandlerInput<Contract>,
) => Promise<HandlerOutput<Contract>>;

export interface CallableDefinition {
  contract: CallableContract;
  options: CallableOptions;
  invoke: (dependencies: Dependencies, invocation: Invocation) => Promise<unknown>;
}

const RETRYABLE_ERROR_CODES = new Map<unknown, 'aborted' | 'unavailable'>([
  [GrpcStatus.ABORTED, 'aborted'],
  [GrpcStatus.UNAVAILABLE, 'unavailable'],
  [GrpcStatus.DEADLINE_EXCEEDED, 'unavailable'],
  [GrpcStatus.RESOURCE_EXHAUSTED, 'unavailable'],
]);

function parseInput<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): HandlerInput<Contract> {
  const result = z.safeParse<Contract['input']>(contract.input, data ?? {});
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 5);
  const summary = issues.map(({ path, code }) => `${path.join('.') || 'input'} (${code})`).join(', ');
  const reason = issues.map(getIssueReason).find((issueReason) => issueReason !== null) ?? 'invalid_input';
  throw new HttpsError('invalid-argument', `Invalid ${contract.name} input: ${summary}.`, { reason });
}

function requireAuth({ auth }: Invocation): Session {
  if (auth === null) throw createRefusal('sign_in_required', 'The request has no valid ID token.');
  return auth;
}

function checkAccess(access: AccessLevel, { uid, signedInAt }: Session, caller: Member | undefined): Member {
  if (caller === undefined) throw createRefusal('not_a_member', `User ${uid} has no member document.`);
  // `onCall` accepts a revoked ID token until it expires.
  if (caller.sessionsValidSince !== null && signedInAt < caller.sessionsValidSince) {
    throw createRefusal('sign_in_required', `Member ${uid} signed in before her last password change.`);
  }
  if (access !== 'account' && caller.status !== 'active') {
    throw createRefusal('member_not_active', `Member ${uid} has status ${caller.status}.`);
  }
  if (access === 'admin' && caller.role !== 'admin') {
    throw createRefusal('admin_required', `Member ${uid} has role ${caller.role}.`);
  }
  return caller;
}

function mapError(callableName: string, error: unknown): unknown {
  if (!(error instanceof Error && 'code' in error)) return error;
  const retryableCode = RETRYABLE_ERROR_CODES.get(error.code);
  if (retryableCode === undefined) return error;
  logger.warn(`${callableName} failed with a transient Firestore error.`, error);
  return new HttpsError(retryableCode, `${callableName} failed with a transient error; retry the request.`);
}

function createDefinition(
  contract: CallableContract,
  options: CallableOptions,
  invoke: CallableDefinition['invoke'],
): CallableDefinition {
  return {
    contract,
    options,
    invoke: (dependencies, invocation) =>
      invoke(dependencies, invocation).catch((error: unknown) => {
        throw mapError(contract.name, error);
      }),
  };
}

async function createContext(
  access: AccessLevel,
  dependencies: Dependencies,
  invocation: Invocation,
): Promise<GuestContext | CallerContext> {
  const guestContext = { ...dependencies, ipAddress: invocation.ipAddress };
  if (access === 'guest') return guestContext;
  const { uid, signedInAt } = requireAuth(invocation);
  const snapshot = await getReference(dependencies.firestore, memberCollection, uid).get();
  return { ...guestContext, signedInAt, caller: checkAccess(access, { uid, signedInAt }, snapshot.data()) };
}

/** Loads the caller, checks access and parses the input before `handler` runs. */
export function implementCallable<Contract extends CallableContract>(
  contract: Contract,
  handler: Handler<NoInfer<Contract>>,
  options: CallableOptions = {},
): CallableDefinition {
  return createDefinition(contract, options, async (dependencies, invocation) => {
    const context = await createContext(contract.access, dependencies, invocation);
    // TypeScript cannot narrow the conditional context type from the value of `contract.access`.
    return handler(context as Parameters<Handler<Contract>>[0], parseInput(contract, invocation.data));
  });
}

/** For latency-critical handlers, which save a round trip by reading the caller with their other documents. */
export function implementDeferredCallerCallable<Contract extends CallableContract>(
  contract: Contract,
  handler: DeferredCallerHandler<NoInfer<Contract>>,
  options: CallableOptions = {},
): CallableDefinition {
  return createDefinition(contract, options, async (dependencies, invocation) => {
    const session = requireAuth(invocation);
    return handler(
      {
        ...dependencies,
        callerId: session.uid,
        authorizeCaller: (caller) => checkAccess(contract.access, session, caller),
      },
      parseInput(contract, invocation.data),
    );
  });
}
