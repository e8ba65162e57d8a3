import { normalizeEan } from '@bilberry/domain';
import { findCategoryMatches } from '../products/categoryService.js';
import { listReferencedProducts, listReferencedPromotions } from './itemQueries.js';

const REFERENCE_FIELDS = ['text', 'productId', 'promotionId', 'ean'];

/** Converts a validated change to the form in which PostgreSQL returns an item. */
function normalizeChange(change) {
  return {
    ...change,
    id: change.id.toLowerCase(),
    text: change.text.trim(),
    note: change.note?.trim() ?? '',
    productId: change.productId?.toLowerCase() ?? null,
    promotionId: change.promotionId?.toLowerCase() ?? null,
    ean: normalizeEan(change.ean ?? ''),
    updatedAt: new Date(change.updatedAt).toISOString(),
  };
}

function getDistinctValues(changes, field) {
  return [...new Set(changes.map((change) => change[field]).filter(Boolean))];
}

/** A change that was made offline cannot be corrected, so an unknown product becomes free text. */
async function resolveProducts(db, changes) {
  const productIds = getDistinctValues(changes, 'productId');
  const eans = getDistinctValues(changes, 'ean');
  const hasReferences = productIds.length + eans.length > 0;
  const products = hasReferences ? await listReferencedProducts(db, { productIds, eans }) : [];

  return changes.map((change) => {
    const product = products.find(({ id, ean }) =>
      change.productId ? id === change.productId : ean === change.ean,
    );
    if (!product) return { ...change, productId: null };
    const { id: productId, ean, name, category, imageUrl } = product;
    const text = change.productId ? change.text : name;
    return { ...change, productId, ean, text, category, imageUrl };
  });
}

async function resolvePromotions(db, changes) {
  const promotionIds = getDistinctValues(changes, 'promotionId');
  if (promotionIds.length === 0) return changes;
  const promotions = await listReferencedPromotions(db, promotionIds);
  return changes.map((change) => ({
    ...change,
    promotionId: promotions.find(({ id }) => id === change.promotionId)?.id ?? null,
  }));
}

async function resolveCategories(db, changes) {
  const freeTextChanges = changes.filter((change) => !change.productId);
  const texts = getDistinctValues(freeTextChanges, 'text');
  if (texts.length === 0) return changes;
  const matches = await findCategoryMatches(db, texts);
  return changes.map((change) => {
    if (change.productId) return change;
    const { category = null, imageUrl = null } = matches[texts.indexOf(change.text)] ?? {};
    return { ...change, category, imageUrl };
  });
}

/**
 * Returns `requestChanges` with their catalogue details. A change that keeps the text and the
 * references of its item in `items`, as most do, needs no query.
 */
export async function resolveChanges(db, requestChanges, items) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const changes = requestChanges.map(normalizeChange);
  const unresolvedChanges = changes.filter((change) =>
    REFERENCE_FIELDS.some((field) => change[field] !== itemsById.get(change.id)?.[field]),
  );

  let resolvedChanges = unresolvedChanges;
  for (const resolveReferences of [resolveProducts, resolvePromotions, resolveCategories]) {
    resolvedChanges = await resolveReferences(db, resolvedChanges);
  }
  return changes.map((change) => resolvedChanges[unresolvedChanges.indexOf(change)] ?? change);
}
