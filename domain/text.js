// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { deburr } from 'es-toolkit/string/deburr';
import pluralize from 'pluralize';

const NON_ASCII_RUNS = /[^ -~]+/g;
const APOSTROPHES = /['’]/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Returns `text` as lower-case words without accents or punctuation, joined by single spaces. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(NON_ASCII_RUNS, deburr)
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Returns the normalised words of `text`. */
export function splitWords(text) {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Returns the normalised words of `text` in the singular, for whole-word matching. */
export function splitSingularWords(text) {
  return splitWords(text).map((word) => pluralize.singular(word) || word);
}

/** Returns the normalised `word` with its singular and plural, without repeats. */
export function listWordForms(word) {
  return [...new Set([word, pluralize.singular(word) || word, pluralize.plural(word)])];
}

/** Returns true if each word of `phrase` is a word of `text`, ignoring case, accents and plurals. */
export function containsWords(text, phrase) {
  const textWords = splitSingularWords(text);
  const phraseWords = splitSingularWords(phrase);
  return phraseWords.length > 0 && phraseWords.every((word) => textWords.includes(word));
}

/** Returns true if each word of `query` is a prefix of a word of `text`, in any order. */
export function containsWordPrefixes(text, query) {
  const textWords = splitWords(text);
  return splitWords(query).every((prefix) => textWords.some((word) => word.startsWith(prefix)));
}
