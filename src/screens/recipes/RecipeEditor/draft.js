import {
  formatIngredientQuantity,
  parseIngredientLine,
  parseQuantity,
  RECIPE_LIMITS,
} from '@bilberry/domain';

export const EMPTY_INGREDIENT = { quantity: '', unit: '', name: '' };
export const EMPTY_STEP = { text: '' };

const isBlank = (text) => text.trim() === '';

function createIngredientRow({ name, qty, maxQty, unit }) {
  return { quantity: formatIngredientQuantity({ qty, maxQty, unit }), unit: unit ?? '', name };
}

/** Returns the form's values for `recipe`, or for a new recipe if it is undefined. */
export function createDraft(recipe) {
  return {
    title: recipe?.title ?? '',
    servings: recipe?.servings ?? 4,
    photoUrl: recipe?.photoUrl ?? null,
    ingredients: recipe?.ingredients.map(createIngredientRow) ?? [EMPTY_INGREDIENT],
    steps: recipe?.steps.map((text) => ({ text })) ?? [EMPTY_STEP],
    tips: recipe?.tips ?? '',
    tags: recipe?.tags ?? [],
  };
}

/** Converts a valid `draft` to the request body, without its empty rows. */
export function serializeDraft({ title, servings, ingredients, steps, tips, tags }) {
  return {
    title,
    servings,
    ingredients: ingredients
      .filter(({ name }) => !isBlank(name))
      .map(({ name, quantity, unit }) => ({ name, ...parseQuantity(quantity), unit })),
    steps: steps.map(({ text }) => text).filter((text) => !isBlank(text)),
    tips,
    tags,
  };
}

/** Returns one row per line of `text`. A first line without an amount keeps that of `currentRow`. */
export function splitIngredientRows(text, currentRow) {
  const [firstRow = EMPTY_INGREDIENT, ...otherRows] = text
    .split('\n')
    .filter((line) => !isBlank(line))
    .map((line) => createIngredientRow(parseIngredientLine(line)));
  return [firstRow.quantity ? firstRow : { ...currentRow, name: firstRow.name }, ...otherRows];
}

export function validateTitle(title) {
  return !isBlank(title) || 'Give your recipe a title.';
}

export function validateQuantity(quantity) {
  return (
    isBlank(quantity) ||
    parseQuantity(quantity) !== null ||
    'Enter a quantity like 2, 0.5 or 1 1/2.'
  );
}

export function validateIngredientName(rows, index) {
  const { name, quantity, unit } = rows[index];
  const countNamedRows = (someRows) => someRows.filter((row) => !isBlank(row.name)).length;
  if (isBlank(name)) {
    if (!isBlank(quantity + unit)) return 'Enter the name of this ingredient.';
    return index > 0 || countNamedRows(rows) > 0 || 'Add at least one ingredient.';
  }
  const limit = RECIPE_LIMITS.ingredientCount;
  return (
    countNamedRows(rows.slice(0, index)) < limit || `A recipe can have up to ${limit} ingredients.`
  );
}

export function validateStep(steps, index) {
  return index > 0 || steps.some(({ text }) => !isBlank(text)) || 'Add at least one step.';
}

/** A form rule. The input's own `maxLength` would silently truncate pasted text. */
export function limitLength(maxLength) {
  return { value: maxLength, message: `Use up to ${maxLength} characters.` };
}
