import { containsWordPrefixes, splitSingularWords } from '../text.js';
import { createProductFinder } from './matching.js';

/** Ordered by how often a kitchen has them. */
const COMMON_INGREDIENTS = `Eggs, Tomatoes, Pasta, Cheese, Onions, Garlic, Potatoes, Chicken, Rice,
  Milk, Butter, Flour, Olive oil, Salt, Black pepper, Carrots, Bread, Sugar, Mushrooms, Peppers,
  Lemons, Bacon, Beef, Yoghurt, Spinach, Cream, Apples, Bananas, Oats, Beans, Chickpeas, Lentils,
  Peas, Broccoli, Cucumber, Avocado, Salmon, Tuna, Cod, Prawns, Pork, Lamb, Ham, Sausages, Tofu,
  Cheddar, Mozzarella, Parmesan, Feta, Courgettes, Aubergines, Leeks, Celery, Cabbage, Cauliflower,
  Lettuce, Sweetcorn, Sweet potatoes, Spring onions, Green beans, Ginger, Chillies, Limes, Oranges,
  Pears, Strawberries, Blueberries, Basil, Parsley, Coriander, Olives, Honey, Noodles, Tortillas,
  Coconut milk, Peanut butter, Soy sauce, Stock, Chocolate, Almonds, Walnuts`.split(/,\s+/);

/** Returns `names` without `excludedNames`, ignoring case, accents and plurals. */
export function excludeIngredients(names, excludedNames) {
  const getKey = (name) => splitSingularWords(name).join(' ');
  const excludedKeys = new Set(excludedNames.map(getKey));
  return names.filter((name) => !excludedKeys.has(getKey(name)));
}

/** Returns the common ingredients with a word that starts with `query`; all of them for ''. */
export function suggestIngredients(query) {
  return COMMON_INGREDIENTS.filter((name) => containsWordPrefixes(name, query));
}

/** Returns the common ingredients among `productNames`: "Eggs" for "Free-range eggs 6 pack". */
export function findPurchasedIngredients(productNames) {
  const findProducts = createProductFinder(productNames, (name) => name);
  return COMMON_INGREDIENTS.filter((name) => findProducts(name).length > 0);
}
