import type { Message } from '../../api/types';

export interface LibraryEntry<Item> {
  key: string;
  item: Item;
  message: Message;
}

/** Returns one entry for each item of each message, in the order of `messages`. */
export function listLibraryEntries<Item>(
  messages: Message[] | undefined,
  getItems: (message: Message) => Item[] | undefined
): LibraryEntry<Item>[] {
  return (messages ?? []).flatMap(message =>
    (getItems(message) ?? []).map((item, index) => ({
      key: `${message.id}/${index}`,
      item,
      message,
    }))
  );
}
