import type { Album, AlbumPhoto, Attachment, Note } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import { AddAlbumPhotosScreen } from '../screens/AddAlbumPhotosScreen';
import { AlbumNameScreen } from '../screens/AlbumNameScreen';
import { AlbumScreen } from '../screens/AlbumScreen';
import { ChecklistItemScreen } from '../screens/ChecklistItemScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { EditNoteScreen } from '../screens/EditNoteScreen';
import { NewNoteScreen } from '../screens/NewNoteScreen';
import { NotesAndAlbumsScreen } from '../screens/NotesAndAlbumsScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PhotoCaptionScreen } from '../screens/PhotoCaptionScreen';
import { SaveToAlbumScreen } from '../screens/SaveToAlbumScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import type { RootStack } from './routes';

export type RoomToolRouteParams = {
  Checklist: { roomId: string };
  /** Adds an item when `item` is omitted. */
  ChecklistItem: { roomId: string; item?: { id: string; text: string } };
  NotesAndAlbums: { roomId: string };
  Note: { roomId: string; noteId: string };
  NewNote: { roomId: string };
  /** `note` is the version that the edit starts from. */
  EditNote: { note: Note };
  /** With `photoId`, the viewer opens at that photo. */
  Album: { roomId: string; albumId: string; photoId?: string };
  /** Creates an album when `album` is omitted. With `photos`, it then returns to `SaveToAlbum`. */
  AlbumName: { roomId: string; album?: { id: string; name: string }; photos?: Attachment[] };
  /** `albumId` is the selected album. */
  SaveToAlbum: { roomId: string; photos: Attachment[]; albumId?: string };
  AddAlbumPhotos: { album: Album; files: PickedFile[] };
  PhotoCaption: { roomId: string; photo: AlbumPhoto };
  Summary: { roomId: string };
};

export function renderRoomToolRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="ChecklistItem" component={ChecklistItemScreen} />
      <Stack.Screen name="NotesAndAlbums" component={NotesAndAlbumsScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen name="NewNote" component={NewNoteScreen} />
      <Stack.Screen name="EditNote" component={EditNoteScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="AlbumName" component={AlbumNameScreen} />
      <Stack.Screen name="SaveToAlbum" component={SaveToAlbumScreen} />
      <Stack.Screen name="AddAlbumPhotos" component={AddAlbumPhotosScreen} />
      <Stack.Screen name="PhotoCaption" component={PhotoCaptionScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
    </>
  );
}
