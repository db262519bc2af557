import { convertThaiDigits } from '../i18n/digits';

const ZERO_WIDTH_CHARACTERS = /[\u200B-\u200D\uFEFF]/g;
/** NFKC splits sara am into nikhahit and sara aa, but keeps a tone mark where it was typed. */
const NIKHAHIT_BEFORE_TONE_MARK = /\u0E4D([\u0E48-\u0E4B])/g;

function normalizeText(text: string): string {
  return convertThaiDigits(text)
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .normalize('NFKC')
    .replace(NIKHAHIT_BEFORE_TONE_MARK, '$1\u0E4D')
    .toLowerCase();
}

/** Returns the items whose name contains every word of `query`, in any order. */
export function filterByName<Item>(items: Item[], query: string, getName: (item: Item) => string) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(item => {
    const name = normalizeText(getName(item));
    return words.every(word => name.includes(word));
  });
}
