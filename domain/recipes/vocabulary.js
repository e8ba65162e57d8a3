// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { splitSingularWords } from '../text.js';

const normalizeTerm = (term) => splitSingularWords(term).join(' ');
const parseTerms = (list) => new Set(list.split(',').map(normalizeTerm));

/** Converts `{ term: 'a, b' }` to a Map from a and from b to the term. */
function invertTable(table) {
  return new Map(
    Object.entries(table).flatMap(([term, list]) =>
      [...parseTerms(list)].map((member) => [member, normalizeTerm(term)]),
    ),
  );
}

/** Amounts, sizes and preparation, which do not change what the ingredient is. */
const DESCRIPTORS = `a, an, the, of, some, about, any, your, x, one, two, three, four, five, six,
  eight, half, optional, choice, g, gram, kg, ml, cl, dl, l, litre, oz, ounce, lb, pound, cup, tsp,
  tbsp, teaspoon, tablespoon, pinch, dash, handful, bunch, clove, sprig, stick, slice, piece, cube,
  pack, package, bag, jar, can, tin, canned, tinned, large, medium, small, sized, whole, fresh,
  freshly, frozen, ripe, raw, cooked, cold, warm, soft, softened, melted, beaten, chopped, diced,
  sliced, cubed, grated, shredded, crushed, crumbled, peeled, drained, finely, thinly, roughly,
  plain, boneless, skinless, bone, skin, in, on, salted, unsalted, organic, free, range, extra,
  virgin`;

/** A colour distinguishes ingredients but is not one, as in "red or white wine". */
const COLORS = 'red, green, yellow, white, black, brown';

/** Foods made from what precedes them: chicken stock is stock, and is not chicken. */
const DERIVED_FOODS = `stock, sauce, paste, puree, powder, oil, vinegar, soup, ketchup, noodle,
  flour, starch, juice, syrup, extract, seed, flake, salt, seasoning, gravy, liqueur, yoghurt, jam,
  crisp, chip, biscuit, cracker, chocolate, croissant, cake, pie, pizza, bread, tortilla, tea, fat,
  tart, waffle, sandwich, burrito, burger, curry, pesto, granola, drink`;

/** Two words that name something other than either word. */
const COMPOUNDS = `peanut butter, almond butter, cocoa butter, butter bean, coconut milk,
  almond milk, oat milk, soy milk, condensed milk, evaporated milk, coconut cream, sour cream,
  ice cream, cream cheese, cottage cheese, cream tartar, sweet potato, spring onion, bell pepper,
  green bean, baked bean, coffee bean, vanilla bean, cheese cloth, ginger ale, ginger beer`;

const SYNONYMS = {
  aubergine: 'eggplant',
  'bell pepper': 'red pepper, green pepper, yellow pepper, sweet pepper, mixed pepper, capsicum',
  breadcrumb: 'bread crumb',
  cayenne: 'cayenne pepper',
  chilli: 'chili, chillies, chilies, chile, chili pepper, chilli pepper',
  coriander: 'cilantro',
  courgette: 'zucchini',
  jalapeno: 'jalapeno pepper',
  parmesan: 'parmigiano',
  pasta: 'pasta noodle',
  prawn: 'shrimp',
  'spring onion': 'scallion, green onion',
  stock: 'broth, bouillon',
  yoghurt: 'yogurt',
};

const FAMILIES = {
  pasta: `spaghetti, penne, fusilli, macaroni, linguine, tagliatelle, fettuccine, rigatoni,
    farfalle, lasagne, lasagna, orzo, bucatini, pappardelle, ziti`,
  cheese: `cheddar, parmesan, pecorino, mozzarella, feta, gruyere, emmental, gouda, brie, ricotta,
    halloumi, gorgonzola, provolone, camembert`,
  fish: 'salmon, cod, tuna, haddock, hake, trout, mackerel, sardine',
  bread: 'baguette, sourdough, ciabatta',
  beef: 'sirloin, brisket',
  rice: 'basmati, arborio',
  lemon: 'lemon juice',
  lime: 'lime juice',
};

/** Builds the tables in their normalised form. */
export function buildVocabulary() {
  return {
    descriptors: parseTerms(DESCRIPTORS),
    colors: parseTerms(COLORS),
    derivedFoods: parseTerms(DERIVED_FOODS),
    compounds: parseTerms(COMPOUNDS),
    synonyms: invertTable(SYNONYMS),
    families: invertTable(FAMILIES),
  };
}
