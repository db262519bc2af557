export const mentions = {
  everyone: 'everyone',
  everyoneHint: 'Notifies the whole group',
  everyoneLimit: 'Admins only in groups over {{limit}} people',
  picker: 'People to mention',
};
