import { expect, test } from 'vitest';
import { referenceRows } from '@/tests/support/reference';
import { ingredientsOf, keyOf, labelIndex, medicines, readLabelSections } from './drugs-labels';

const labels = readLabelSections();
const labelled = medicines.filter(({ setId }) => setId);
const unlabelled = medicines.filter(({ setId }) => !setId);

const ids = (some) => some.map(({ id }) => id);
const textOf = (setId) =>
  labels
    .get(setId)
    .map(({ text }) => text)
    .join(' ');
const figuresIn = (text) => (text.replace(/(\d),(\d{3})/g, '$1$2').match(/\d+(\.\d+)?/g) ?? []).map(Number);
const doseFigures = ({ dosage, doseFacts }) => figuresIn([dosage, ...doseFacts.flatMap(Object.values)].join(' '));

function isItsOwnLabel({ setId, ingredients }) {
  const rows = labelIndex.filter((row) => row.set_id === setId);
  // The index has no RxNorm match for a few labels, and names the salt for others. Their product names still tell.
  const isNamedIn = (row) => ingredients.every((name) => row.product_name?.toLowerCase().includes(name.split(/\W/)[0]));
  return rows.some((row) => keyOf(ingredientsOf(row)) === keyOf(ingredients) || isNamedIn(row));
}

test('every set id is real and belongs to its medicine', () => {
  expect(ids(labelled.filter((medicine) => !isItsOwnLabel(medicine)))).toEqual([]);
});

test('every dose figure occurs in the label that its entry cites', () => {
  const strays = labelled.flatMap((medicine) => {
    const inLabel = new Set(figuresIn(textOf(medicine.setId)));
    return doseFigures(medicine)
      .filter((figure) => !inLabel.has(figure))
      .map((figure) => `${medicine.id}: ${figure}`);
  });

  expect(strays).toEqual([]);
});

test('an entry without a label gives no dose figures', () => {
  expect(ids(unlabelled.filter((medicine) => doseFigures(medicine).length > 0))).toEqual([]);
});

test('at most 40 entries are without a label', () => {
  expect(unlabelled.length).toBeLessThanOrEqual(40);
});

test('the 300 most prescribed are bundled, but for three rows that name no ingredient', () => {
  const bundled = new Set(medicines.map(({ ingredients }) => keyOf(ingredients)));

  const missing = referenceRows('drugs/top300-2024.csv').filter((row) => !bundled.has(keyOf(ingredientsOf(row))));

  expect(missing.map(({ name }) => name)).toEqual([
    'Magnesium Salts',
    'Sodium Salts',
    'Polyethylene Glycol 3350 With Electrolytes',
  ]);
});
