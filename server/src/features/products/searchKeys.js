// A product is indexed by one key per word, written "<group>_<word>". The group of a name's words
// is the length of that name: "Whole milk" gives 2_whole and 2_milk. A search can therefore ask for
// the shortest names first and stop when its page is full, without reading every match.

// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { listWordForms, normalizeText } from '@bilberry/domain';
import { uniq } from 'es-toolkit/array';

// The last group also holds every longer name.
const NAME_GROUPS = [1, 2, 3, 4];
const BRAND_GROUP = 'brand';
const MIN_SIGNIFICANT_LENGTH = 3;
const DIGITS_OR_LETTERS = /\d{1,40}|[^\d ]{1,40}/gu;

/** Returns the normalised words of `text`. "500g" and "500 g" give the same two words. */
export function splitSearchWords(text) {
  return normalizeText(text).match(DIGITS_OR_LETTERS) ?? [];
}

/** Returns false for numbers, units and particles, such as "250", "g" and "of". */
export function isSignificantWord(word) {
  return word.length >= MIN_SIGNIFICANT_LENGTH && !/\d/.test(word);
}

/** Returns the tsvector literal that indexes a product. */
export function buildSearchKeys({ nameWords, brandWords }) {
  const nameLength = nameWords.filter(isSignificantWord).length;
  const nameGroup = NAME_GROUPS.find((group) => group >= nameLength) ?? NAME_GROUPS.at(-1);
  return [
    ...nameWords.map((word) => `${nameGroup}_${word}`),
    ...brandWords.map((word) => `${BRAND_GROUP}_${word}`),
  ].join(' ');
}

/** Returns the tsquery literal that requires, in `groups`, one pattern of each of `terms`. */
function buildQuery(terms, groups) {
  return terms
    .map((patterns) => groups.flatMap((group) => patterns.map((pattern) => `${group}_${pattern}`)))
    .map((keys) => `(${keys.join(' | ')})`)
    .join(' & ');
}

/** Returns the tsquery literals for names that have all of `words`, shortest names first. */
export function buildWholeWordQueries(words) {
  const terms = words.map(listWordForms);
  return NAME_GROUPS.map((group) => buildQuery(terms, [group]));
}

/**
 * Returns tsquery literals from the best match to the worst: whole words in the name, prefixes in
 * the name, then prefixes in the name or brand. Each of `terms` lists the spellings of one word.
 * A prefix is replaced by its words in `completionsByPrefix`, if it is there: the index can skip
 * through the matches of a word, but reads all those of a prefix.
 */
export function buildRankedQueries(terms, completionsByPrefix) {
  const wholeWordTerms = terms.map((spellings) =>
    uniq(spellings.flatMap((word) => (isSignificantWord(word) ? listWordForms(word) : word))),
  );
  const prefixTerms = terms.map((spellings, index) => [
    ...spellings.flatMap((word) => completionsByPrefix.get(word) ?? `${word}:*`),
    ...wholeWordTerms[index].filter((form) => !spellings.some((word) => form.startsWith(word))),
  ]);
  // One or two letters are the start of a word: "c" must not rank "Vitamin C" first.
  const wholeWordGroups = terms.flat().some(isSignificantWord) ? NAME_GROUPS.slice(0, -1) : [];
  return [
    ...wholeWordGroups.map((group) => buildQuery(wholeWordTerms, [group])),
    ...NAME_GROUPS.map((group) => buildQuery(prefixTerms, [group])),
    buildQuery(prefixTerms, [...NAME_GROUPS, BRAND_GROUP]),
  ];
}
