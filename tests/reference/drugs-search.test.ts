import { buildDirectory } from '@halewise/server/drugs/directory/directory';
import { asBundledDrugs } from '@halewise/server/drugs/directory/drug';
import { resolveName } from '@halewise/server/drugs/directory/resolve-name';
import { listDrugs } from '@halewise/server/drugs/directory/search';
import { expect, test } from 'vitest';
import { referenceRows } from '@/tests/support/reference';
import { ingredientsOf, keyOf, labelIndex, medicines } from './drugs-labels';

const directory = await buildDirectory(asBundledDrugs(medicines.map(({ id, ...entry }) => ({ id, entry }))), []);
const bundled = new Set(medicines.map(({ ingredients }) => keyOf(ingredients)));

const casesOf = (rows, column) => rows.map((row) => ({ q: String(row[column]), key: keyOf(ingredientsOf(row)) }));
const rxNorm = (...types) =>
  casesOf(
    referenceRows('drugs/rxnorm-names.csv').filter((row) => types.includes(row.type)),
    'name',
  );
const ours = (cases) => cases.filter(({ key }) => bundled.has(key));

function misspelt(slip) {
  const longNames = ours(rxNorm('IN')).filter(({ q }) => /^[a-z]{6,}$/.test(q));
  return longNames.map(({ q, key }, turn) => ({ q: slip(q, 1 + (turn % (q.length - 2))), key }));
}

const isInTopThree = ({ q, key }) =>
  listDrugs(directory, { q, limit: 3 }).items.some(({ ingredients }) => keyOf(ingredients) === key);

test.each([
  ['RxNorm ingredients and combinations', ours(rxNorm('IN', 'MIN')), 0.96],
  ['RxNorm salts', ours(rxNorm('PIN')), 0.96],
  // These two hold shop lines and brands of forms that we do not bundle, which our entries leave out on purpose.
  ['RxNorm brands', ours(rxNorm('BN')), 0.78],
  ['label product names', ours(casesOf(labelIndex, 'product_name')), 0.94],
  ['first five letters', misspelt((name) => name.slice(0, 5)), 0.96],
  ['names with a letter dropped', misspelt((name, at) => name.slice(0, at) + name.slice(at + 1)), 0.96],
  [
    'names with two letters swapped',
    misspelt((name, at) => name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2)),
    0.96,
  ],
  [
    'names written by ear',
    misspelt((name) =>
      name
        .replace('ph', 'f')
        .replace('y', 'i')
        .replace(/(?<=..)o/, 'a')
        .replace(/e$/, ''),
    ),
    0.96,
  ],
])('%s are found within three results', (kind, cases, share) => {
  const found = cases.filter(isInTopThree);
  console.info(`${kind}: ${found.length} of ${cases.length}`);

  expect(found.length / cases.length).toBeGreaterThanOrEqual(share);
});

const KNOWN_MISMATCHES = {
  'Our entry for this bowel preparation leaves out its salts': ['Gavilyte-G', 'Golytely', 'TriLyte'],
  'One brand covers products with different ingredients': [
    'Balmex Ointment',
    'Feosol Caplet',
    "Mylicon Children's",
    'Pedia-Lax',
    'Pedia-Lax Liquid',
    "Pepto-Bismol Children's",
  ],
};

test('a review takes no brand for other ingredients, beyond the known mismatches', () => {
  const recognised = rxNorm('BN').filter(({ q }) => resolveName(directory, q));

  const mistaken = recognised.filter(({ q, key }) => keyOf(resolveName(directory, q).ingredients) !== key);

  expect(Object.values(KNOWN_MISMATCHES).flat()).toEqual(expect.arrayContaining(mistaken.map(({ q }) => q)));
});
