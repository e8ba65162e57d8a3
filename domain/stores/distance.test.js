import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceKm, sortByDistance } from './distance.js';

const DUBLIN = { name: 'Dublin', lat: 53.3498, lng: -6.2603 };
const LONDON = { name: 'London', lat: 51.5074, lng: -0.1278 };
const PARIS = { name: 'Paris', lat: 48.8566, lng: 2.3522 };

for (const [description, origin, destination, expectedKm] of [
  ['from London to Paris', LONDON, PARIS, 344],
  ['between equal points', DUBLIN, DUBLIN, 0],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['between antipodal points', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015],
]) {
  test(`computeDistanceKm is ${expectedKm} ${description}`, () => {
    assert.equal(Math.round(computeDistanceKm(origin, destination)), expectedKm);
  });
}

test('sortByDistance puts the nearest store first', () => {
  const names = sortByDistance([DUBLIN, PARIS, LONDON], LONDON).map((store) => store.name);

  assert.deepEqual(names, ['London', 'Paris', 'Dublin']);
});
