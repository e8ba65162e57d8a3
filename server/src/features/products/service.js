import { normalizeEan, normalizeText, splitWords } from '@bilberry/domain';
import { buildPrefixQuery, buildWordVector } from '../../clients/textSearch.js';
import { ApiError } from '../../errors/ApiError.js';
import { findProductByEan, listMatchingProducts, upsertProducts } from './queries.js';

export async function getProductByEan({ db }, code) {
  const product = await findProductByEan(db, normalizeEan(code));
  if (!product || product.isWithdrawn) throw new ApiError('PRODUCT_NOT_FOUND', { ean: code });
  return product;
}

export async function searchProducts({ db }, query) {
  const words = splitWords(query);
  if (words.length === 0) return [];
  return listMatchingProducts(db, { prefixQuery: buildPrefixQuery(words), limit: 20 });
}

export async function publishProduct({ db }, product) {
  const ean = normalizeEan(product.ean);
  if (!ean) {
    const reason = `must be an EAN-8, EAN-13 or UPC-A code, received ${product.ean}`;
    throw new ApiError('INVALID_REQUEST', { parameter: 'ean', reason });
  }
  const brand = product.brand ?? '';
  const searchName = normalizeText(product.name);
  const searchWords = buildWordVector(splitWords(`${product.name} ${brand}`));
  await upsertProducts(db, [{ ...product, ean, brand, searchName, searchWords }]);
  return findProductByEan(db, ean);
}
