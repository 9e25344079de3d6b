import { getFirestore, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import { z } from 'zod';

import type { CallableContract } from '@streamside/domain/callable';
import { COLLECTIONS } from '@streamside/domain/collections';

import { getDocumentRef } from './documents';
import { createFailure } from './failure';

/**
 * `signedIn` requires only a valid token, `member` an initialized account, and `unsuspended` an
 * account that the operator has not suspended.
 */
type CallerRequirement = 'signedIn' | 'member' | 'unsuspended';

export interface Caller {
  firestore: Firestore;
  userId: string;
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (!result.success) throw createFailure('invalidInput', z.prettifyError(result.error));
  return result.data;
}

function assertUnsuspended(accessList: DocumentSnapshot): void {
  if (accessList.get('suspensionReason') !== undefined)
    throw createFailure('accountSuspended', `userId (${accessList.id}) is suspended`);
}

/** For a callable that shows the caller's text to other people for only some inputs. */
export async function assertCallerUnsuspended({ firestore, userId }: Caller): Promise<void> {
  assertUnsuspended(await getDocumentRef(firestore, COLLECTIONS.accessLists, userId).get());
}

async function authenticateCaller(
  request: CallableRequest,
  requirement: CallerRequirement,
): Promise<Caller> {
  const userId = request.auth?.uid;
  if (userId === undefined) throw createFailure('unauthenticated', 'request.auth is missing');
  const firestore = getFirestore();
  if (requirement !== 'signedIn') {
    const accessList = await getDocumentRef(firestore, COLLECTIONS.accessLists, userId).get();
    if (!accessList.exists)
      throw createFailure('accountMissing', `userId (${userId}) has no account`);
    if (requirement === 'unsuspended') assertUnsuspended(accessList);
  }
  return { firestore, userId };
}

export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handleCall: (caller: Caller, input: z.output<Input>) => Promise<z.output<Output> | void>,
  {
    requirement = 'member',
    ...options
  }: CallableOptions & { requirement?: CallerRequirement } = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async (request) => {
    const caller = await authenticateCaller(request, requirement);
    return (await handleCall(caller, parseInput(contract.inputSchema, request.data))) ?? {};
  });
}

/** A callable that needs no signed-in user. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handleCall: (
    input: z.output<Input>,
    request: CallableRequest,
  ) => Promise<z.output<Output> | void>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(
    options,
    async (request) =>
      (await handleCall(parseInput(contract.inputSchema, request.data), request)) ?? {},
  );
}
