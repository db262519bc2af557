import { useQueryClient } from '@tanstack/react-query';

import type { Api } from '../api/api';
import { getErrorCode } from '../api/errors';
import type { Note, NoteSummary, Schemas } from '../api/types';
import { queryKeys } from '../cache/cache';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import {
  getListedVersion,
  useFetchedQuery,
  useRefetchWhenOutdated,
} from '../cache/useFetchedQuery';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';

function getNoteKey(noteId: string) {
  return ['note', noteId];
}

/** Returns the room's notes without their bodies, the most recently changed first. */
export function useNotes(roomId: string): CachedQuery<NoteSummary[]> {
  return useRoomCollection(roomId, 'notes', list => list.notes);
}

export function useNote(roomId: string, noteId: string): CachedQuery<Note> {
  const query = useFetchedQuery(getNoteKey(noteId), ({ api }) => api.notes.get(noteId), {
    gcTime: Infinity,
    staleTime: Infinity,
  });
  const listedVersion = getListedVersion(useNotes(roomId).data, noteId);
  useRefetchWhenOutdated(query.data?.version, listedVersion, query.refetch);
  return query;
}

function useSaveNote<Input>(
  roomId: string,
  save: (api: Api, input: Input) => Promise<Note>
): Mutation<Input, Note> {
  const queryClient = useQueryClient();
  return useEngineMutation(async ({ api, sync }, input) => {
    const note = await save(api, input);
    queryClient.setQueryData(queryKeys.load(getNoteKey(note.id)), note);
    await sync.pullAfterWrite(roomId);
    return note;
  });
}

export function useCreateNote(roomId: string): Mutation<Schemas['CreateNoteRequest'], Note> {
  return useSaveNote(roomId, (api, body) => api.notes.create(roomId, body));
}

/** Before it rejects with `note_conflict`, it loads the newer note into `useNote`. */
export function useUpdateNote(
  roomId: string
): Mutation<Schemas['UpdateNoteRequest'] & { noteId: string }, Note> {
  const queryClient = useQueryClient();
  return useSaveNote(roomId, async (api, { noteId, ...body }) => {
    try {
      return await api.notes.update(noteId, body);
    } catch (error) {
      if (getErrorCode(error) === 'note_conflict') {
        await queryClient.invalidateQueries({ queryKey: queryKeys.load(getNoteKey(noteId)) });
      }
      throw error;
    }
  });
}

export function useDeleteNote(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, noteId) => api.notes.delete(noteId), roomId);
}
