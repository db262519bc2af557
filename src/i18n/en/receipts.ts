export const receipts = {
  read: 'Read',
  readCount: 'Read {{total}}',
  readers: 'Read by {{total}}',
  noReaders: 'Nobody here has read this yet.',
  typing: {
    direct: 'typing…',
    one: '{{name}} is typing…',
    several: '{{total}} people are typing…',
  },
};
