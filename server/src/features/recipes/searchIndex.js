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
 * leaves null at its old index in `entries`. Each count method returns one number per entry.
 */
export function createSearchIndex() {
  const entries = [];
  const entryIndexById = new Map();
  const postings = { tags: new Map(), titleWords: new Map(), words: new Map() };
  // A posting here is a slot: entryIndex * SLOTS_PER_RECIPE + ingredientIndex.
  const ingredientPostings = new Map();

  function applyDocument({ recipeId, publicationNumber, document }) {
    if (entryIndexById.has(recipeId)) entries[entryIndexById.get(recipeId)] = null;
    if (!document) return;

    const entryIndex = entries.push({ publicationNumber, summary: document.summary }) - 1;
    entryIndexById.set(recipeId, entryIndex);
    for (const field of Object.keys(postings))
      addPostings(postings[field], document[field], entryIndex);
    document.ingredientKeys.forEach((keys, ingredientIndex) =>
      addPostings(ingredientPostings, keys, entryIndex * SLOTS_PER_RECIPE + ingredientIndex),
    );
  }

  function countTags(tags) {
    const counts = new Uint8Array(entries.length);
    for (const tag of tags) {
      for (const entryIndex of postings.tags.get(tag) ?? []) counts[entryIndex] += 1;
    }
    return counts;
  }

  function countAvailableIngredients(availableKeys) {
    const counts = new Uint8Array(entries.length);
    const isCounted = new Uint8Array(entries.length * SLOTS_PER_RECIPE);
    for (const key of availableKeys) {
      for (const slot of ingredientPostings.get(key) ?? []) {
        if (!isCounted[slot]) counts[Math.floor(slot / SLOTS_PER_RECIPE)] += 1;
        isCounted[slot] = 1;
      }
    }
    return counts;
  }

  /** Returns `isMatch(entryIndex)`: each word of `query` starts a word of `field` or is its plural. */
  function matchWords(field, query) {
    const queryWords = [...new Set(splitWords(query))];
    const counts = new Uint8Array(entries.length);
    queryWords.forEach((queryWord, wordIndex) => {
      const [singularWord] = splitSingularWords(queryWord);
      postings[field].forEach((entryIndexes, word) => {
        if (word !== singularWord && !word.startsWith(queryWord)) return;
        for (const entryIndex of entryIndexes) {
          if (counts[entryIndex] === wordIndex) counts[entryIndex] += 1;
        }
      });
    });
    return (entryIndex) => counts[entryIndex] === queryWords.length;
  }

  return { entries, applyDocument, countTags, countAvailableIngredients, matchWords };
}
