import { listWordForms, normalizeEan } from '@bilberry/domain';
import { partition, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { findProductByEan } from './queries.js';
import { buildRankedQueries, isSignificantWord, splitSearchWords } from './searchKeys.js';
import { findCompletions, listRankedProducts, PAGE_SIZE } from './searchQueries.js';
import { listSingleEdits } from './typos.js';

const MAX_QUERY_WORD_COUNT = 10;
const MIN_CORRECTABLE_LENGTH = 4;
// A query this long is rarely one letter away from one with another meaning.
const MIN_DISTINCTIVE_LENGTH = 7;
// Each letter of a query adds about 50 spellings to look up.
const MAX_CORRECTABLE_QUERY_LENGTH = 40;

/** The last word says what a product is, so "milk" puts "Whole milk" above "Milk chocolate". */
function sortProducts(products, queryWords) {
  const rankedProducts = sortBy(products, ['rank', ({ name }) => name.length, 'ean']);
  return partition(rankedProducts, ({ name }) =>
    queryWords.includes(splitSearchWords(name).findLast(isSignificantWord)),
  ).flat();
}

async function findProducts(db, terms, completionsByPrefix) {
  const products = await listRankedProducts(db, buildRankedQueries(terms, completionsByPrefix));
  return sortProducts(products, terms.flat().flatMap(listWordForms));
}

function listCandidateSpellings(word) {
  const isCorrectable = word.length >= MIN_CORRECTABLE_LENGTH && isSignificantWord(word);
  return isCorrectable ? listSingleEdits(word) : [word];
}

/** Corrects the words that the catalogue lacks or, if it has them all, any of `words`. */
async function findCorrectedProducts(db, words) {
  const candidateLists = words.map(listCandidateSpellings);
  const completionsByPrefix = await findCompletions(db, uniq(candidateLists.flat()));
  const isKnown = (word) => completionsByPrefix.has(word);
  const hasUnknownWord = !words.every(isKnown);
  const terms = words.map((word, index) =>
    hasUnknownWord && isKnown(word) ? [word] : candidateLists[index].filter(isKnown),
  );
  if (terms.some((spellings) => spellings.length === 0)) return [];
  return findProducts(db, terms, completionsByPrefix);
}

/** A few matches may be only the products whose names have the same typo. */
function shouldCorrectQuery(words, matchCount) {
  const queryLength = words.join('').length;
  if (queryLength > MAX_CORRECTABLE_QUERY_LENGTH) return false;
  if (matchCount === 0) return true;
  const expectedMatchCount = words.length === 1 ? PAGE_SIZE : 2;
  return matchCount < expectedMatchCount && queryLength >= MIN_DISTINCTIVE_LENGTH;
}

/** Finds products by barcode, or by word prefixes of name and brand with at most one typo. */
export async function searchProducts({ db }, query) {
  const ean = normalizeEan(query.trim());
  if (ean) {
    const product = await findProductByEan(db, ean);
    return product && !product.isWithdrawn ? [product] : [];
  }

  const words = uniq(splitSearchWords(query)).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return [];
  const terms = words.map((word) => [word]);
  // With one word there is no second list of matches to skip through.
  const completionsByPrefix = words.length > 1 ? await findCompletions(db, words) : new Map();
  const products = await findProducts(db, terms, completionsByPrefix);
  if (!shouldCorrectQuery(words, products.length)) return products;

  const correctedProducts = await findCorrectedProducts(db, words);
  return uniqBy([...products, ...correctedProducts], ({ id }) => id).slice(0, PAGE_SIZE);
}
