// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { once } from 'es-toolkit/function/once';
import { splitSingularWords } from '../text.js';
import { buildVocabulary } from './vocabulary.js';

// Built on first use, so that it does not delay the app's start.
const getVocabulary = once(buildVocabulary);

// "Oil for frying the chicken" and "tuna in olive oil" each name one ingredient.
const USAGE_COMMENT = /[\s(](?:for|per|with|(?<!bone )in|to(?! \d))\s[^,;()]*/gi;
const CLAUSE_SEPARATOR = /[,;()/&]|\s(?:and|or)\s/i;
// "Chicken or beef stock" names two stocks.
const STOCK_ALTERNATIVE = /\sor(?=\s\S+\s(?:stock|broth|bouillon))/gi;
const MAX_PHRASE_TERM_COUNT = 3;

function mergeCompounds(words) {
  const { compounds, synonyms } = getVocabulary();
  const terms = [];
  for (let index = 0; index < words.length; index += 1) {
    const pair = `${words[index]} ${words[index + 1]}`;
    const isPair = compounds.has(pair) || synonyms.has(pair);
    const term = isPair ? pair : words[index];
    terms.push(synonyms.get(term) ?? term);
    if (isPair) index += 1;
  }
  return terms;
}

/** Returns the terms of one food: ['red', 'onion'] for "2 large red onions". */
export function splitTerms(clause) {
  const { descriptors } = getVocabulary();
  const words = splitSingularWords(clause).filter(
    (word) => !descriptors.has(word) && !/\p{N}/u.test(word),
  );
  // The one plural that changes the meaning: peppers are the vegetable and pepper is the spice.
  if (words.length === 1 && /\bpeppers\b/i.test(clause)) return ['bell pepper'];
  return mergeCompounds(words);
}

/** Returns the terms of each food that `text` names: two for "butter or olive oil". */
export function splitFoods(text) {
  const foods = text
    .replace(USAGE_COMMENT, ',')
    .replace(STOCK_ALTERNATIVE, ' stock or')
    .split(CLAUSE_SEPARATOR)
    .map(splitTerms)
    .filter((terms) => terms.length > 0);
  // A descriptor on its own is the ingredient, as cloves are.
  return foods.length > 0 ? foods : [splitSingularWords(text)];
}

/** Returns what the food with `terms` may be called: its phrases and their families. */
export function listFoodNames(terms) {
  const { colors, derivedFoods, families } = getVocabulary();
  const derivedIndex = terms.findLastIndex((term) => derivedFoods.has(term));
  const phrases = [terms.join(' ')];
  for (let end = Math.max(derivedIndex, 0) + 1; end <= terms.length; end += 1) {
    for (let start = Math.max(end - MAX_PHRASE_TERM_COUNT, 0); start < end; start += 1) {
      phrases.push(terms.slice(start, end).join(' '));
    }
  }
  return phrases
    .flatMap((phrase) => [phrase, families.get(phrase)])
    .filter((name) => name && !colors.has(name));
}
