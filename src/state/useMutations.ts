import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '../api/errors';
import type { Engine } from '../session/engine';
import { useServices } from './ServicesContext';

export type Mutation<Input, Output> = UseMutationResult<Output, ApiError, Input>;

/** Runs a request that needs a connection, in the current session. */
export function useEngineMutation<Input, Output>(
  run: (engine: Engine, input: Input) => Promise<Output>
): Mutation<Input, Output> {
  const { session } = useServices();
  return useMutation({ mutationFn: async input => run(session.getEngine(), input) });
}

/** Runs a write, and resolves once the cache shows what it changed for the user and in `roomId`. */
export function useWriteMutation<Input>(
  write: (api: Engine['api'], input: Input) => Promise<unknown>,
  roomId?: string
): Mutation<Input, void> {
  return useEngineMutation(async ({ api, sync }, input) => {
    await write(api, input);
    await sync.pullAfterWrite(roomId);
  });
}
