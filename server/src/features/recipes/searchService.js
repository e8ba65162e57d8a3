import { normalizeTags } from '@bilberry/domain';
import { createPageLoader } from '../../http/pagination.js';
import { INTEGER } from '../../http/schemas.js';
import { rankRecipes } from './ranking.js';
import { createSearchIndex } from './searchIndex.js';
import { findLatestRevision, listSearchDocuments } from './searchQueries.js';

const DOCUMENT_BATCH_SIZE = 500;

const loadResultPage = createPageLoader({ pageSize: 20, keySchemas: { rank: INTEGER } });

function splitValues(commaSeparatedValues = '') {
  return commaSeparatedValues.split(',').filter((value) => value.trim() !== '');
}

/**
 * Returns `searchRecipes({ q, tags, ingredients, cursor })`. It ranks in memory, after bringing its
 * index up to the database's latest revision, so it sees what any process has published.
 */
export function createRecipeSearch({ db }) {
  const searchIndex = createSearchIndex();
  let indexedRevision = 0;
  let pendingBatch = null;

  async function indexNextBatch() {
    const rows = await listSearchDocuments(db, {
      afterRevision: indexedRevision,
      limit: DOCUMENT_BATCH_SIZE,
    });
    for (const row of rows) {
      searchIndex.applyDocument(row);
      indexedRevision = row.revision;
    }
  }

  async function updateIndex() {
    while (indexedRevision < (await findLatestRevision(db))) {
      pendingBatch ??= indexNextBatch().finally(() => {
        pendingBatch = null;
      });
      await pendingBatch;
    }
  }

  return async function searchRecipes({ q = '', tags, ingredients, cursor }) {
    await updateIndex();
    const availableIngredients = splitValues(ingredients);
    const criteria = { query: q, tags: normalizeTags(splitValues(tags)), availableIngredients };
    const page = await loadResultPage(cursor, (range) =>
      rankRecipes(searchIndex, { ...criteria, ...range }),
    );
    const items = page.items.map(({ summary, matchedCount, matchScore }) =>
      availableIngredients.length > 0 ? { ...summary, matchedCount, matchScore } : summary,
    );
    return { ...page, items };
  };
}
