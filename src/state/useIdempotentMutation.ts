import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { isTransientError } from '../api/errors';
import type { Engine } from '../session/engine';
import { useEngineMutation, type Mutation } from './useMutations';

/**
 * Runs a write that takes a `clientRequestId`. After a failure that can hide a success, the same
 * input is sent with the same ID. Other input gets a new ID, or the server would ignore it.
 */
export function useIdempotentMutation<Input, Output>(
  write: (engine: Engine, input: Input, clientRequestId: string) => Promise<Output>
): Mutation<Input, Output> {
  const unansweredIds = useRef(new Map<string, string>());
  return useEngineMutation(async (engine, input) => {
    const inputKey = JSON.stringify(input);
    const clientRequestId = unansweredIds.current.get(inputKey) ?? createUuid();
    unansweredIds.current.delete(inputKey);
    try {
      return await write(engine, input, clientRequestId);
    } catch (error) {
      if (isTransientError(error)) {
        unansweredIds.current.set(inputKey, clientRequestId);
      }
      throw error;
    }
  });
}
