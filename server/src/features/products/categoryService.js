import { splitSingularWords } from '@bilberry/domain';
import { groupBy, maxBy } from 'es-toolkit/array';
import { buildWholeWordQueries, isSignificantWord, splitSearchWords } from './searchKeys.js';
import { listCategorisedProducts } from './searchQueries.js';

const MAX_CANDIDATE_COUNT = 40;
const MIN_CATEGORY_SHARE = 2 / 3;

function listSignificantWords(text) {
  return splitSearchWords(text).filter(isSignificantWord);
}

function getLastSingularWord(words) {
  return splitSingularWords(words.at(-1) ?? '')[0];
}

/** For "butter", prefers "Butter 250 g" to "Peanut butter", and that to "Butter croissants". */
function selectClosestProducts(words, products) {
  const filterByName = (isMatch) =>
    products.filter(({ name }) => isMatch(listSignificantWords(name)));
  const lastWord = getLastSingularWord(words);
  const selections = [
    filterByName((nameWords) => nameWords.length === words.length),
    filterByName((nameWords) => getLastSingularWord(nameWords) === lastWord),
  ];
  return selections.find((selection) => selection.length > 0) ?? products;
}

function selectConfidentMatch(words, products) {
  const closestProducts = selectClosestProducts(words, products);
  const countCategory = (product) =>
    closestProducts.filter(({ category }) => category === product.category).length;
  const product = maxBy(closestProducts, countCategory);
  if (countCategory(product) / closestProducts.length < MIN_CATEGORY_SHARE) return undefined;
  return { category: product.category, imageUrl: product.imageUrl };
}

/**
 * Returns an array in the order of `texts`. An element is `{ category, imageUrl }` if the products
 * named most like that text agree on a category, and undefined otherwise.
 */
export async function findCategoryMatches(db, texts) {
  if (texts.length === 0) return [];
  const wordLists = texts.map(listSignificantWords);
  const products = await listCategorisedProducts(db, {
    queryLists: wordLists.map((words) => (words.length > 0 ? buildWholeWordQueries(words) : [])),
    limit: MAX_CANDIDATE_COUNT,
  });
  const productsByIndex = groupBy(products, ({ listIndex }) => listIndex);
  return wordLists.map(
    (words, index) => productsByIndex[index] && selectConfidentMatch(words, productsByIndex[index]),
  );
}
