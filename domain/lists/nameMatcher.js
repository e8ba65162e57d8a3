import { memoize } from 'es-toolkit/function/memoize';
import { createProductFinder } from '../recipes/matching.js';

/** `createProductFinder` with cached results, since a list asks about every item after each edit. */
export function createNameMatcher(records, getName) {
  return records.length === 0 ? () => [] : memoize(createProductFinder(records, getName));
}
