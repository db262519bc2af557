export const editing = {
  title: 'Editing message',
  cancel: 'Cancel editing',
  save: 'Save edit',
  label: 'edited',
  refused: 'Edit not saved. {{reason}}',
  discard: 'Discard edit',
};
