// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { splitWords } from '@bilberry/domain';

const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };
const SAINT_SPELLINGS = ['st', 'saint', 'sankt'];

/** Returns the words of `text` with their other spellings: Zürich as zuerich, St. as sankt. */
function listSpellings(text) {
  const expandedText = text.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]);
  return splitWords(`${text} ${expandedText}`).flatMap((word) =>
    SAINT_SPELLINGS.includes(word) ? SAINT_SPELLINGS : word,
  );
}

/** Returns the values of the search columns of `store`. */
export function buildStoreSearchFields({ name, address, city, postalCode }) {
  const postalCodeWords = splitWords(postalCode ?? '');
  const localityWords = [...listSpellings(city), ...postalCodeWords, postalCodeWords.join('')];
  return {
    searchCity: splitWords(city).join(' '),
    localityWords: localityWords.join(' '),
    searchWords: [...localityWords, ...listSpellings(`${name} ${address}`)].join(' '),
  };
}
