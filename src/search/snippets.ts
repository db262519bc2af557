import type { Schemas } from '../api/types';

export type Snippet = Schemas['Snippet'];

/** Splits a snippet, on one line, around its match. The offsets are UTF-16 code units. */
export function splitSnippet({ text, start, length }: Snippet) {
  const line = text.replace(/[\r\n]/g, ' ');
  return {
    before: line.slice(0, start),
    match: line.slice(start, start + length),
    after: line.slice(start + length),
  };
}
