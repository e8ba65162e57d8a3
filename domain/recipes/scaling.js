import { convertUnit, extractMeasurements } from 'parse-ingredient';

const METRIC_UNIT = /^(?:[mk]?g|[mcd]?l|(?:kilo)?grams?|(?:milli)?lit(?:re|er)s?)\.?$/i;
const FRACTION_GLYPHS = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const MAX_ROUNDING_ERROR = 0.02;
const FRACTION_TOLERANCE = 0.006;
// The "(500 g)" of "1 lb (500 g) spaghetti", or the "/ ½ cup" of "100 g / ½ cup butter".
const LEADING_EQUIVALENT = /^(?:\([^)]*\)|(?:[/+]|or )[^,(]*)/;

function scaleQuantity(quantity, factor) {
  if (!quantity) return null;
  const scaledQuantity = quantity * factor;
  const wholeQuantity = Math.round(scaledQuantity);
  const isNearlyWhole = Math.abs(wholeQuantity / scaledQuantity - 1) <= MAX_ROUNDING_ERROR;
  return isNearlyWhole ? wholeQuantity : Number(scaledQuantity.toPrecision(3));
}

function formatFraction(quantity) {
  const wholePart = Math.floor(quantity);
  const glyph = Object.keys(FRACTION_GLYPHS).find(
    (key) => Math.abs(wholePart + FRACTION_GLYPHS[key] - quantity) < FRACTION_TOLERANCE,
  );
  return glyph && `${wholePart || ''}${glyph}`;
}

/** Returns "1½" or "2–3", but "1.5" for a metric unit. `formatNumber` formats decimals. */
export function formatIngredientQuantity({ qty, maxQty, unit }, formatNumber = String) {
  return [qty, maxQty]
    .filter(Boolean)
    .map((value) => (!METRIC_UNIT.test(unit) && formatFraction(value)) || formatNumber(value))
    .join('–');
}

/** Returns the quantity with its unit, such as "600 g", or '' if `ingredient` has neither. */
export function formatIngredientAmount(ingredient, formatNumber) {
  return `${formatIngredientQuantity(ingredient, formatNumber)} ${ingredient.unit ?? ''}`.trim();
}

function scaleMeasurements(text, factor) {
  // extractMeasurements does not recognise a unit that touches its number, as in 500g.
  const spacedText = text.replace(/(\d)([a-z])/gi, '$1 $2');
  return extractMeasurements(spacedText).reduceRight((result, measurement) => {
    const amount = formatIngredientAmount({
      qty: scaleQuantity(measurement.quantity, factor),
      maxQty: scaleQuantity(measurement.quantity2, factor),
      unit: measurement.unitOfMeasure,
    });
    return result.slice(0, measurement.startIndex) + amount + result.slice(measurement.endIndex);
  }, spacedText);
}

function isMassOrVolume(unit) {
  return Boolean(unit && (convertUnit(1, unit, 'gram') ?? convertUnit(1, unit, 'liter')));
}

/** Multiplies the amount of `ingredient` by `factor`, rounded as a cook would measure it. */
export function scaleIngredient(ingredient, factor) {
  if (factor === 1) return ingredient;
  const { name, qty, maxQty, unit } = ingredient;
  return {
    // After a count, as in "2 cans (400 g)", the second amount is the size of each and stays.
    name: isMassOrVolume(unit)
      ? name.replace(LEADING_EQUIVALENT, (text) => scaleMeasurements(text, factor))
      : name,
    qty: scaleQuantity(qty, factor),
    maxQty: scaleQuantity(maxQty, factor),
    unit,
  };
}
