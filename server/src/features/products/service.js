import { normalizeEan } from '@bilberry/domain';
import { uniq } from 'es-toolkit/array';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { findProductByEan, upsertProducts } from './queries.js';
import { buildSearchKeys, splitSearchWords } from './searchKeys.js';
import { flushSearchIndex, insertProductWords } from './searchQueries.js';

/** Returns the product with the barcode `code`, or throws if it is unknown or withdrawn. */
export async function getProductByEan({ db }, code) {
  const product = await findProductByEan(db, normalizeEan(code));
  if (!product || product.isWithdrawn) throw new ApiError('PRODUCT_NOT_FOUND', { ean: code });
  return product;
}

/** Makes other writers of products wait until `transaction` ends. */
export function lockProducts(transaction) {
  return acquireLock(transaction, 'products');
}

/** Creates or replaces `products` and indexes them. The caller has called `lockProducts`. */
export async function saveProducts(transaction, products) {
  const words = [];
  const rows = products.map(({ ean, name, brand, category, imageUrl }) => {
    const nameWords = splitSearchWords(name);
    const brandWords = splitSearchWords(brand ?? '');
    words.push(...nameWords, ...brandWords);
    return {
      ean,
      name: name.trim(),
      brand: brand?.trim() ?? '',
      category: category?.trim() || null,
      imageUrl,
      searchKeys: buildSearchKeys({ nameWords, brandWords }),
    };
  });
  await upsertProducts(transaction, rows);
  await insertProductWords(transaction, uniq(words));
}

export function publishProduct({ db }, product) {
  return db.runTransaction(async (transaction) => {
    await lockProducts(transaction);
    await saveProducts(transaction, [product]);
    await flushSearchIndex(transaction);
    return findProductByEan(transaction, product.ean);
  });
}
