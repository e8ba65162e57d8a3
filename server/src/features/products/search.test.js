import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createProduct } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';
import { findCategoryMatches } from './categoryService.js';

const server = await startTestServer();

for (let index = 0; index < 25; index += 1) {
  await createProduct(server, { name: `Milk chocolate bar ${index}`, category: 'Sweets' });
}
for (const product of [
  { name: 'Whole milk 1 l', category: 'Dairy', imageUrl: 'https://img.example/milk' },
  { name: 'Butter 250 g', brand: 'Clover Hill', category: 'Dairy', ean: '96385074' },
  { name: 'Butter croissants', category: 'Bakery' },
  { name: 'Crunchy peanut butter', category: 'Pantry' },
  { name: 'Buttermilk', category: 'Dairy' },
  { name: 'Toffee', brand: 'Butterfield' },
  { name: 'Caffè espresso' },
  { name: 'Masło ekstra' },
  { name: 'Mozzarella' },
  { name: 'Mozarella sticks' },
  { name: 'Penne pasta' },
  { name: 'Strawberries', category: 'Fruit' },
  { name: 'Beer' },
  { name: 'Beef' },
  { name: 'Fresh cream', category: 'Dairy' },
  { name: 'Hand cream', category: 'Beauty' },
  { name: 'Quince', category: 'Fruit', ean: '10000007' },
]) {
  await createProduct(server, product);
}
await server.admin.delete('/admin/products/10000007');

function searchProducts(query) {
  return server.guest.get(`/products?q=${encodeURIComponent(query)}`);
}

async function searchNames(query) {
  return (await searchProducts(query)).json().items.map(({ name }) => name);
}

for (const [description, query, expectedNames] of [
  ['ignores case and accents', 'CAFFE', ['Caffè espresso']],
  ['folds letters that do not decompose', 'maslo', ['Masło ekstra']],
  ['matches prefixes in any order', 'pas pen', ['Penne pasta']],
  ['matches name and brand together', 'clov butt', ['Butter 250 g']],
  ['matches a size typed without a space', '250g', ['Butter 250 g']],
  ['matches the plural of a word', 'strawberry', ['Strawberries']],
  ['matches a typed barcode', '96385074', ['Butter 250 g']],
  ['corrects swapped letters', 'psata', ['Penne pasta']],
  ['corrects a wrong letter', 'ezpresso', ['Caffè espresso']],
  ['corrects an extra letter', 'pennne pasta', ['Penne pasta']],
  ['corrects a missing letter in a prefix', 'strwb', ['Strawberries']],
  ['corrects a typo that a product also has', 'mozarella', ['Mozarella sticks', 'Mozzarella']],
  ['does not correct a short word that matches', 'beer', ['Beer']],
  ['does not match the middle of a word', 'berries', []],
  ['leaves out withdrawn products', 'quince', []],
  ['finds nothing for punctuation', '%_', []],
]) {
  test(`search ${description}`, async () => {
    assert.deepEqual(await searchNames(query), expectedNames);
  });
}

test('search ranks the product, its kinds, other words, prefixes and then brands', async () => {
  assert.deepEqual(await searchNames('butter'), [
    'Butter 250 g',
    'Crunchy peanut butter',
    'Butter croissants',
    'Buttermilk',
    'Toffee',
  ]);
});

test('search finds the best match behind more than a page of worse ones', async () => {
  const names = await searchNames('milk');

  assert.equal(names[0], 'Whole milk 1 l');
  assert.equal(names.length, 20);
});

test('search answers any text', async () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const isAnswered = async (query) => (await searchProducts(query)).statusCode === 200;

  await fc.assert(fc.asyncProperty(text, isAnswered), { seed: 1 });
});

for (const [description, text, expectedCategory] of [
  ['prefers the product with that name', 'butter', 'Dairy'],
  ['ignores quantities and plurals', '2 kg Strawberry', 'Fruit'],
  ['has no match when the products disagree', 'cream', undefined],
  ['has no match for a prefix', 'straw', undefined],
  ['has no match for a withdrawn product', 'quince', undefined],
]) {
  test(`findCategoryMatches ${description}`, async () => {
    const [match] = await findCategoryMatches(server.db, [text]);

    assert.equal(match?.category, expectedCategory);
  });
}

test('findCategoryMatches returns one element per text', async () => {
  const matches = await findCategoryMatches(server.db, ['?', 'milk', 'stamps']);

  assert.deepEqual(matches, [
    undefined,
    { category: 'Dairy', imageUrl: 'https://img.example/milk' },
    undefined,
  ]);
});
