const COMBINING_MARKS = /[\u0300-\u036f]/g;

// These letters have no Unicode decomposition into a base letter and a mark.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Removes case, accents and repeated whitespace. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate for the items whose name or SKU contains `searchText`. */
export function createItemMatcher(searchText) {
  const term = normalizeSearchText(searchText);
  return ({name, sku}) => normalizeSearchText(`${name} ${sku}`).includes(term);
}
