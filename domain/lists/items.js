import { splitSingularWords } from '../text.js';
import { MAX_ITEM_NOTE_LENGTH, MAX_ITEM_QTY, MAX_ITEM_TEXT_LENGTH } from './limits.js';

const NOTE_SEPARATOR = '; ';
const SYMBOLS = /\p{So}/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

/** Returns `text` as one line of well-formed Unicode with at most `maxLength` code points. */
export function sanitizeLine(text, maxLength) {
  const codePoints = [...text].filter((codePoint) => !LONE_SURROGATE.test(codePoint));
  const line = codePoints.join('').replace(WHITESPACE_AND_CONTROLS, ' ').trim();
  return [...line].slice(0, maxLength).join('').trim();
}

/** Returns `fields` as an item with defaults, within the limits that the server enforces. */
export function normalizeListItem(fields) {
  return {
    ...fields,
    text: sanitizeLine(fields.text, MAX_ITEM_TEXT_LENGTH),
    note: sanitizeLine(fields.note ?? '', MAX_ITEM_NOTE_LENGTH),
    qty: Math.min(Math.max(Math.ceil(fields.qty ?? 1), 1), MAX_ITEM_QTY),
    done: fields.done ?? false,
    deleted: fields.deleted ?? false,
    productId: fields.productId ?? null,
    promotionId: fields.promotionId ?? null,
    ean: fields.ean ?? null,
  };
}

// Items are immutable, and each is compared with every other item of its list.
const textKeys = new WeakMap();

function getTextKey(item) {
  if (!textKeys.has(item)) {
    const tokens = [...splitSingularWords(item.text), ...(item.text.match(SYMBOLS) ?? [])];
    textKeys.set(item, tokens.join(' ') || item.text);
  }
  return textKeys.get(item);
}

/** Compares by product, else by EAN, else by text without case, accents and plurals. */
export function isSameListItem(item, otherItem) {
  if (item.productId && otherItem.productId) return item.productId === otherItem.productId;
  if (item.ean && otherItem.ean) return item.ean === otherItem.ean;
  return getTextKey(item) === getTextKey(otherItem);
}

function joinNotes(...notes) {
  const parts = new Set(notes.flatMap((note) => note.split(NOTE_SEPARATOR)).filter(Boolean));
  return sanitizeLine([...parts].join(NOTE_SEPARATOR), MAX_ITEM_NOTE_LENGTH);
}

/** Returns `item` with the note, product and promotion that its `duplicate` contributes. */
export function mergeItemDetails(item, duplicate) {
  const { productId, ean, category, imageUrl } =
    duplicate.productId && !item.productId ? duplicate : item;
  return {
    ...item,
    productId,
    ean,
    category,
    imageUrl,
    promotionId: duplicate.promotionId ?? item.promotionId,
    note: joinNotes(item.note, duplicate.note),
  };
}

/** Returns `item` after the user adds it again: with a higher quantity, or reopened if done. */
export function applyRepeatedAddition(item, addition) {
  if (item.done) {
    const reopenedItem = { ...item, note: addition.note || item.note };
    return { ...mergeItemDetails(reopenedItem, addition), done: false, qty: addition.qty };
  }
  const qty = Math.min(item.qty + addition.qty, MAX_ITEM_QTY);
  return { ...mergeItemDetails(item, addition), qty };
}
