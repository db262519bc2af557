export const reactions = {
  title: 'Reactions',
  picker: 'React',
  count: '{{name}}: {{total}}',
  ownCount: '{{name}}: {{total}}, including you',
  remove: 'Remove',
  types: {
    like: 'Like',
    love: 'Love',
    laugh: 'Haha',
    surprised: 'Wow',
    sad: 'Sad',
    thanks: 'Thanks',
  },
};
