import { getErrorCode } from '../api/errors';
import type { Note, NoteSummary, Schemas } from '../api/types';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import { useRoomDetail } from '../cache/useRoomDetail';
import { useIdempotentMutation } from '../state/useIdempotentMutation';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';

/** Returns the room's notes without their bodies, the most recently changed first. */
export function useNotes(roomId: string): CachedQuery<NoteSummary[]> {
  return useRoomCollection(roomId, 'notes', list => list.notes);
}

export function useNote(roomId: string, noteId: string): CachedQuery<Note> {
  return useRoomDetail(roomId, 'note', noteId, useNotes(roomId).data);
}

export function useCreateNote(roomId: string): Mutation<Schemas['CreateNoteRequest'], Note> {
  return useIdempotentMutation(async ({ api, sync }, body, clientRequestId) => {
    const note = await api.notes.create(roomId, { ...body, clientRequestId });
    sync.receiveSavedNote(note);
    await sync.pullAfterWrite(roomId);
    return note;
  });
}

/** Before it rejects with `note_conflict`, it loads the newer note into `useNote`. */
export function useUpdateNote(
  roomId: string
): Mutation<Schemas['UpdateNoteRequest'] & { noteId: string }, Note> {
  return useEngineMutation(async ({ api, sync }, { noteId, ...body }) => {
    try {
      const note = await api.notes.update(noteId, body);
      sync.receiveSavedNote(note);
      await sync.pullAfterWrite(roomId);
      return note;
    } catch (error) {
      if (getErrorCode(error) === 'note_conflict') {
        await Promise.allSettled([sync.fetchDetail(roomId, 'note', noteId)]);
      }
      throw error;
    }
  });
}

export function useDeleteNote(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, noteId) => api.notes.delete(noteId), roomId);
}
