import type { Album, ChecklistItem, NoteSummary, RoomChange, Schemas } from '../api/types';

export type Checklist = Omit<Schemas['ChecklistSnapshot'], 'users'>;
export type NoteList = Omit<Schemas['NoteList'], 'users'>;
export type AlbumList = Omit<Schemas['AlbumList'], 'users'>;

/** Inserts or replaces the entity `entityId`, or removes it when `entity` is undefined. */
function replaceEntity<Entity extends { id: string }>(
  entities: Entity[],
  entityId: string,
  entity: Entity | undefined,
  compare: (first: Entity, second: Entity) => number
): Entity[] {
  const others = entities.filter(({ id }) => id !== entityId);
  return entity ? [...others, entity].sort(compare) : others;
}

function comparePositions(first: ChecklistItem, second: ChecklistItem) {
  return first.position - second.position;
}

function compareUpdateTimes(first: NoteSummary | Album, second: NoteSummary | Album) {
  return (
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt) || (first.id < second.id ? 1 : -1)
  );
}

export function applyChecklistChange(checklist: Checklist, change: RoomChange): Checklist {
  switch (change.type) {
    case 'checklist:toggle':
    case 'checklist:item': {
      const { entityId, checklistItem } = change;
      const items = replaceEntity(checklist.items, entityId, checklistItem, comparePositions);
      return { ...checklist, items };
    }
    case 'checklist:update':
      return { ...checklist, ...change.checklist };
    default:
      return checklist;
  }
}

export function applyNoteChange(list: NoteList, { type, entityId, note }: RoomChange): NoteList {
  return type === 'note:update'
    ? { ...list, notes: replaceEntity(list.notes, entityId, note, compareUpdateTimes) }
    : list;
}

export function applyAlbumChange(
  list: AlbumList,
  { type, entityId, album }: RoomChange
): AlbumList {
  return type === 'album:update'
    ? { ...list, albums: replaceEntity(list.albums, entityId, album, compareUpdateTimes) }
    : list;
}
