export const editing = {
  title: 'Editing message',
  cancel: 'Cancel editing',
  save: 'Save edit',
  label: 'edited',
  refused: 'Edit not saved. {{reason}}',
  unsaved: 'The message you’re editing hasn’t been saved.',
  discard: 'Discard edit',
};
