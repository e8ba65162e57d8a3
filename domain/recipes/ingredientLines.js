import { upperFirst } from 'es-toolkit/string/upperFirst';
import { parseIngredient } from 'parse-ingredient';
import { splitTerms } from './foodTerms.js';
import { RECIPE_LIMITS } from './limits.js';

const defineUnit = (short, plural, ...alternates) => ({ short, plural, alternates });

const PARSER_OPTIONS = {
  ignoreUOMs: ['large', 'medium', 'small'],
  additionalUOMs: {
    centilitre: defineUnit('cl', 'centilitres'),
    gramme: defineUnit('gr', 'grammes', 'gm'),
    handful: defineUnit('handful', 'handfuls'),
    litre: defineUnit('litre', 'litres'),
    slice: defineUnit('slice', 'slices'),
    tbs: defineUnit('tb', 'tbs', 'tblsp'),
    tin: defineUnit('tin', 'tins'),
  },
};

const LINE_PREFIX = /^(?:[-*•▢]\s+|(?:~|about)\s*(?=\d))/i;
const MARKDOWN_LINK = /\[([^\]\s][^\]]*)\]\(\S*\)/g;
const MARKDOWN_BOLD = /\*\*(\S.*?)\*\*/g;
const LEADING_OPTIONAL = /^[([]optional[)\]] (.+)/i;
const MULTIPLIER = /^([\d-]+)x /;
const LEADING_NUMBER = /^\.?\p{N}/u;
// A comma is a decimal separator unless it groups thousands, as in 1,000.
const DECIMAL_COMMA = /\b0,(?=\d)|\d,(?=\d{1,2}(?!\d))/g;
// 2-1/2 is two and a half, not a range.
const HYPHENATED_FRACTION = /^(\d+)-(?=\d\/\d)/;
const QUANTITY_CHARACTERS = /^[\p{N}\s.,/⁄–-]+$/u;
// What remains of an amount at the start of a name: "/ ½ cups", "or 1 lb of", "an".
const AMOUNT_REMAINDER = /^(?:(?:[/+]|or )[\p{N}\s~./]+\p{L}+\.? (?:of )?|an? )/iu;

/** Removes the markup that a pasted `line` carries, so that it starts with its amount. */
function cleanLine(line) {
  return line
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LINE_PREFIX, '')
    .replace(LEADING_OPTIONAL, '$1 (optional)');
}

function normalizeNumbers(text) {
  return text
    .replace(DECIMAL_COMMA, (match) => match.replace(',', '.'))
    .replace(MULTIPLIER, '$1 ')
    .replace(HYPHENATED_FRACTION, '$1 ');
}

function isValidQuantity(quantity) {
  return quantity >= RECIPE_LIMITS.minQuantity && quantity <= RECIPE_LIMITS.maxQuantity;
}

/**
 * Splits a typed `line` into `{ name, qty, maxQty, unit }`. `maxQty` ends a range such as 2-3.
 * A line without a clear amount becomes the name, whole, and the other fields are null.
 */
export function parseIngredientLine(line) {
  const text = cleanLine(line);
  const [parsed = {}] = parseIngredient(normalizeNumbers(text), PARSER_OPTIONS);
  const { description: name, quantity: qty, quantity2: maxQty, unitOfMeasure: unit } = parsed;

  // The number is part of the name in "2% milk" and in "flour type 550".
  const isAmount = LEADING_NUMBER.test(text) ? !name.startsWith('%') : unit && !/\d/.test(name);
  const isValidRange = maxQty === null || (isValidQuantity(maxQty) && maxQty > qty);
  if (isAmount && isValidQuantity(qty) && isValidRange && name) return { name, qty, maxQty, unit };
  return { name: text, qty: null, maxQty: null, unit: null };
}

/** Returns `{ qty, maxQty }` for `text` such as "1 1/2", "½", "0,5" or "2-3", or else null. */
export function parseQuantity(text) {
  if (!QUANTITY_CHARACTERS.test(text) || !LEADING_NUMBER.test(text.trim())) return null;
  const { name, qty, maxQty } = parseIngredientLine(`${text} item`);
  return name === 'item' && qty !== null ? { qty, maxQty } : null;
}

/** Returns the ingredient `name` as a list item: "Onions" for "onions, sliced (optional)". */
export function getShoppingName(name) {
  const clauses = name.replace(/\([^)]*\)/g, ' ').split(/[,;]|\s(?:for|to taste|to serve)\b/i);
  const foodClause = clauses.find((clause) => splitTerms(clause).length > 0) ?? name;
  return upperFirst(
    foodClause.replace(/\s+/g, ' ').trim().replace(AMOUNT_REMAINDER, '').replace(/\b\.$/, ''),
  );
}
