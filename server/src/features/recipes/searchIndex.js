import {
  addImpliedTags,
  listIngredientKeys,
  RECIPE_LIMITS,
  splitSingularWords,
  splitWords,
} from '@bilberry/domain';
import { union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

const SUMMARY_KEYS = ['id', 'source', 'externalId', 'title', 'servings', 'photoUrl', 'tags'];
const SLOTS_PER_RECIPE = RECIPE_LIMITS.ingredientCount;

function listSearchWords(text) {
  return union(splitWords(text), splitSingularWords(text));
}

/** Returns what the search index holds about the published `recipe`. */
export function buildSearchDocument(recipe) {
  const ingredientNames = recipe.ingredients.map((ingredient) => ingredient.name);
  const tags = addImpliedTags(recipe.tags);
  return {
    summary: { ...pick(recipe, SUMMARY_KEYS), ingredientCount: ingredientNames.length },
    tags,
    titleWords: listSearchWords(recipe.title),
    words: listSearchWords([recipe.title, ...ingredientNames, ...tags].join(' ')),
    ingredientKeys: ingredientNames.map(listIngredientKeys),
  };
}

function addPostings(postingsByKey, keys, posting) {
  for (const key of keys) {
    if (!postingsByKey.has(key)) postingsByKey.set(key, []);
    postingsByKey.get(key).push(posting);
  }
}

/**
 * Creates an inverted index of search documents. It only appends: replacing or withdrawing a recipe
 * leaves null at its old index in `summaries`. Each count method returns one number per entry.
 */
export function createSearchIndex() {
  const summaries = [];
  const ingredientCounts = [];
  const publicationNumbers = [];
  const entryIndexById = new Map();
  const postings = { tags: new Map(), titleWords: new Map(), words: new Map() };
  // A posting here is a slot: entryIndex * SLOTS_PER_RECIPE + ingredientIndex.
  const ingredientPostings = new Map();
  // One flag per slot. Allocating it for each search would cause frequent full garbage collections.
  let isCounted = new Uint8Array();
  // Lets a search compare its words with a small part of the vocabulary.
  const wordsByInitial = new Map();

  function applyDocument({ recipeId, publicationNumber, document }) {
    if (entryIndexById.has(recipeId)) summaries[entryIndexById.get(recipeId)] = null;
    if (!document) return;

    const entryIndex = summaries.push(document.summary) - 1;
    ingredientCounts.push(document.summary.ingredientCount);
    publicationNumbers.push(publicationNumber);
    entryIndexById.set(recipeId, entryIndex);
    for (const word of document.words) {
      if (!postings.words.has(word)) addPostings(wordsByInitial, [word[0]], word);
    }
    for (const field of Object.keys(postings))
      addPostings(postings[field], document[field], entryIndex);
    document.ingredientKeys.forEach((keys, ingredientIndex) =>
      addPostings(ingredientPostings, keys, entryIndex * SLOTS_PER_RECIPE + ingredientIndex),
    );
  }

  function countTags(tags) {
    const counts = new Uint8Array(summaries.length);
    for (const tag of tags) {
      for (const entryIndex of postings.tags.get(tag) ?? []) counts[entryIndex] += 1;
    }
    return counts;
  }

  function countAvailableIngredients(availableKeys) {
    const counts = new Uint8Array(summaries.length);
    if (availableKeys.size === 0) return counts;
    const slotCount = summaries.length * SLOTS_PER_RECIPE;
    isCounted = isCounted.length === slotCount ? isCounted.fill(0) : new Uint8Array(slotCount);
    for (const key of availableKeys) {
      ingredientPostings.get(key)?.forEach((slot) => {
        if (!isCounted[slot]) counts[Math.floor(slot / SLOTS_PER_RECIPE)] += 1;
        isCounted[slot] = 1;
      });
    }
    return counts;
  }

  /** Returns `isMatch(entryIndex)`: each word of `query` starts a word of `field` or is its plural. */
  function matchWords(field, query) {
    const queryWords = [...new Set(splitWords(query))];
    const counts = new Uint8Array(summaries.length);
    queryWords.forEach((queryWord, wordIndex) => {
      const [singularWord] = splitSingularWords(queryWord);
      const words = wordsByInitial.get(queryWord[0])?.filter((word) => word.startsWith(queryWord));
      for (const word of new Set(words).add(singularWord)) {
        for (const entryIndex of postings[field].get(word) ?? []) {
          if (counts[entryIndex] === wordIndex) counts[entryIndex] += 1;
        }
      }
    });
    return (entryIndex) => counts[entryIndex] === queryWords.length;
  }

  return {
    summaries,
    ingredientCounts,
    publicationNumbers,
    applyDocument,
    countTags,
    countAvailableIngredients,
    matchWords,
  };
}
