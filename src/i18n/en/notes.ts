export const notes = {
  library: {
    title: 'Notes & Albums',
    sections: { notes: 'Notes', albums: 'Albums' },
  },
  search: {
    label: 'Search notes and photos',
    types: { note: 'Note', album: 'Album', photo: 'Photo' },
    emptyTitle: 'Nothing found',
    emptyMessage: 'No note, album name or caption has those words. Try a shorter word.',
    hasMore: 'There are more matches. Type more to narrow them down.',
  },
  title: 'Note',
  create: 'New note',
  edit: 'Edit note',
  empty: {
    title: 'No notes yet',
    message: 'Keep plans, contacts and site rules where everyone can find them.',
  },
  form: { title: 'Title', titleRequired: 'Enter a title.', body: 'Text' },
  delete: {
    action: 'Delete note',
    title: 'Delete this note?',
    message: '“{{title}}” will be deleted for everyone.',
  },
  conflict: {
    title: 'Someone changed this note',
    deletedTitle: 'This note was deleted',
    message: 'Your text is still here. Choose how to save it.',
    theirVersion: 'Their version',
    saveAsNew: 'Save mine as a new note',
    overwrite: 'Replace their version',
    keepEditing: 'Keep editing',
  },
};
