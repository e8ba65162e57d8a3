import { randomUUID } from 'node:crypto';
import { kebabCase } from 'es-toolkit/string';
import { readTable } from './data/readTable.js';
import { publishIllustration } from './illustrations.js';

const COOKBOOKS = {
  'Weeknight dinners': ['Tomato pasta', 'Beef tacos', 'Egg fried rice', 'Shakshuka'],
  Baking: ['Banana bread', 'Brown soda bread'],
};

const PERSONAL_RECIPE = {
  title: "Nonna's frittata",
  servings: 4,
  ingredients: ['6 eggs', '2 courgettes', '50 g pecorino', '2 tbsp olive oil'],
  steps: [
    'Fry the sliced courgettes in the oil until golden.',
    'Pour in the eggs, beaten with the cheese, and cook gently for 10 minutes.',
    'Turn it over with a plate and give it 2 minutes more.',
  ],
  tags: ['vegetarian', 'italian'],
};

export async function seedRecipes({ admin }) {
  // Discover shows the newest recipe first, so the first row is published last.
  const rows = readTable('recipes.csv').reverse();
  const photoUrls = await Promise.all(rows.map((row) => publishIllustration(admin, row)));
  for (const [index, { title, servings, ingredients, steps, tips, tags }] of rows.entries()) {
    await admin.put(`/admin/recipes/${kebabCase(title)}`, {
      title,
      servings: Number(servings),
      ingredients: ingredients.split(';'),
      steps: steps.split(';'),
      tips,
      tags: tags.split(';'),
      photoUrl: photoUrls[index],
    });
  }
}

export async function seedCookbooks({ admin, anna }) {
  await anna.put(`/recipes/${randomUUID()}`, PERSONAL_RECIPE);
  for (const [name, titles] of Object.entries(COOKBOOKS)) {
    const cookbook = await anna.post('/cookbooks', { id: randomUUID(), name });
    for (const title of titles) {
      const recipe = await admin.get(`/admin/recipes/${kebabCase(title)}`);
      await anna.put(`/cookbooks/${cookbook.id}/recipes/${recipe.id}`);
    }
  }
}
