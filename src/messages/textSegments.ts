import type { Link, Mention } from '../api/types';

export interface TextSegment {
  start: number;
  text: string;
  mention?: Mention;
  link?: Link;
}

export interface RangedText {
  text?: string;
  mentions?: Mention[];
  links?: Link[];
}

/** Splits a text at the bounds of its mentions and links, which do not overlap. */
export function splitText({ text = '', mentions = [], links = [] }: RangedText): TextSegment[] {
  const ranges = [
    ...mentions.map(mention => ({ start: mention.start, length: mention.length, mention })),
    ...links.map(link => ({ start: link.start, length: link.length, link })),
  ].sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { length, ...range } of ranges) {
    segments.push({ start: index, text: text.slice(index, range.start) });
    index = range.start + length;
    segments.push({ ...range, text: text.slice(range.start, index) });
  }
  segments.push({ start: index, text: text.slice(index) });
  return segments.filter(segment => segment.text !== '');
}
