import { collectAvailableKeys, DIETARY_TAGS } from '@bilberry/domain';
import { partition } from 'es-toolkit/array';

// Scores have denominators up to 40, so two different scores are at least 1/1560 apart.
const SCORE_RESOLUTION = 2000;

/**
 * Packs the sort criteria, most significant first, into one safe integer; higher is better. Each
 * factor exceeds the range of the next criterion. Comparing numbers avoids an object per recipe.
 */
function computeRank(matchScore, matchedCount, isTitleMatch, tagCount, publicationNumber) {
  let rank = Math.round(matchScore * SCORE_RESOLUTION);
  rank = rank * 64 + matchedCount;
  rank = rank * 2 + (isTitleMatch ? 1 : 0);
  rank = rank * 32 + tagCount;
  return rank * 2 ** 30 + publicationNumber;
}

function insertSorted(results, result) {
  results.splice(results.findLastIndex(({ rank }) => rank > result.rank) + 1, 0, result);
}

/** Ranks every recipe of `searchIndex` and returns the best `limit` results below `after.rank`. */
export function rankRecipes(searchIndex, { query, tags, availableIngredients, after, limit }) {
  const { summaries, ingredientCounts, publicationNumbers } = searchIndex;
  const [dietaryTags, preferredTags] = partition(tags, (tag) => DIETARY_TAGS.includes(tag));
  const dietaryTagCounts = searchIndex.countTags(dietaryTags);
  const preferredTagCounts = searchIndex.countTags(preferredTags);
  const isTextMatch = searchIndex.matchWords('words', query);
  const isTitleMatch = searchIndex.matchWords('titleWords', query);
  const matchedCounts = searchIndex.countAvailableIngredients(
    collectAvailableKeys(availableIngredients),
  );

  const results = [];
  const maxRank = after?.rank ?? Infinity;
  let cutoff = { rank: 0, matchScore: 0 };
  // Newer recipes win ties, so visiting them first raises the cutoff early.
  for (let index = summaries.length - 1; index >= 0; index -= 1) {
    if (!isTextMatch(index) || summaries[index] === null) continue;
    const matchedCount = matchedCounts[index];
    const matchScore = matchedCount / ingredientCounts[index];
    if (matchScore < cutoff.matchScore) continue;
    if (dietaryTagCounts[index] < dietaryTags.length) continue;
    if (preferredTags.length > 0 && preferredTagCounts[index] === 0) continue;

    const rank = computeRank(
      matchScore,
      matchedCount,
      isTitleMatch(index),
      preferredTagCounts[index],
      publicationNumbers[index],
    );
    if (rank <= cutoff.rank || rank >= maxRank) continue;

    insertSorted(results, { summary: summaries[index], matchScore, matchedCount, rank });
    if (results.length > limit) cutoff = results.pop();
  }
  return results;
}
