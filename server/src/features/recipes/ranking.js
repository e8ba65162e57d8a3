import { collectAvailableKeys, DIETARY_TAGS } from '@bilberry/domain';
import { partition } from 'es-toolkit/array';

/** Sorts the best result first. */
function compareResults(first, second) {
  return (
    second.matchScore - first.matchScore ||
    second.matchedCount - first.matchedCount ||
    second.isTitleMatch - first.isTitleMatch ||
    second.tagCount - first.tagCount ||
    second.publicationNumber - first.publicationNumber
  );
}

/** Inserts `result` into the sorted `bestResults` if it is among the best `limit`. */
function keepBestResult(bestResults, result, limit) {
  if (bestResults.length === limit) {
    if (compareResults(result, bestResults[limit - 1]) > 0) return;
    bestResults.pop();
  }
  const index = bestResults.findLastIndex((other) => compareResults(other, result) < 0) + 1;
  bestResults.splice(index, 0, result);
}

/** Ranks every recipe of `searchIndex` and returns the first `limit` results that follow `after`. */
export function rankRecipes(searchIndex, { query, tags, availableIngredients, after, limit }) {
  const [dietaryTags, preferredTags] = partition(tags, (tag) => DIETARY_TAGS.includes(tag));
  const dietaryTagCounts = searchIndex.countTags(dietaryTags);
  const preferredTagCounts = searchIndex.countTags(preferredTags);
  const isTextMatch = searchIndex.matchWords('words', query);
  const isTitleMatch = searchIndex.matchWords('titleWords', query);
  const matchedCounts = searchIndex.countAvailableIngredients(
    collectAvailableKeys(availableIngredients),
  );

  function passesFilters(index) {
    return (
      isTextMatch(index) &&
      dietaryTagCounts[index] === dietaryTags.length &&
      (preferredTags.length === 0 || preferredTagCounts[index] > 0)
    );
  }

  const bestResults = [];
  // Newer recipes win ties, so visiting them first makes most later results fail one comparison.
  for (let index = searchIndex.entries.length - 1; index >= 0; index -= 1) {
    const entry = searchIndex.entries[index];
    if (!entry || !passesFilters(index)) continue;
    const result = {
      summary: entry.summary,
      matchScore: matchedCounts[index] / entry.summary.ingredientCount,
      matchedCount: matchedCounts[index],
      isTitleMatch: isTitleMatch(index),
      tagCount: preferredTagCounts[index],
      publicationNumber: entry.publicationNumber,
    };
    if (!after || compareResults(after, result) < 0) keepBestResult(bestResults, result, limit);
  }
  return bestResults;
}
