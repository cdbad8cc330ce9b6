import { actingName } from '@halewise/server/drugs/bundle/acting-name';
import { bundledRules, expandRules, pairId } from '@halewise/server/drugs/bundle/rules';
import { everyPairOf } from '@halewise/server/drugs/checks/pair-findings';
import { expect, test } from 'vitest';
import { referenceRows } from '@/tests/support/reference';
import { ingredientsOf, labelIndex, medicines, readLabelSections } from './drugs-labels';
import { LEFT_SILENT_FROM_LABELS, LEFT_SILENT_FROM_NDF_RT } from './interactions-left-silent';

const rules = bundledRules();
const table = new Map(expandRules(rules).map(({ drugA, drugB, ruleId }) => [pairId(drugA, drugB), rules[ruleId]]));
const actingNames = ({ ingredients, route }) => ingredients.map((name) => actingName(name, route));
const ours = new Set(medicines.flatMap(actingNames));

const unique = (items) => [...new Set(items)].sort();
const pairsIn = (rows) => unique(rows.map((row) => pairId(row.ingredient_a, row.ingredient_b)));
const isMajor = (pair) => table.get(pair)?.severity === 'major';
const unexplained = (pairs, reasons) =>
  pairs.filter((pair) => !table.has(pair) && !Object.values(reasons).flat().includes(pair));

const critical = pairsIn(
  referenceRows('drugs/ndfrt-interactions-2014.csv')
    .filter(({ severity, status }) => severity === 'Critical' && status === 'Active')
    .filter(({ ingredient_a: a, ingredient_b: b }) => a !== b && ours.has(a) && ours.has(b)),
);

/** Labels use these for a salt or a class, as in "protease inhibitors". */
const ORDINARY_WORDS = ['calcium', 'protease'];

/** Sentences about allergy name a medicine's relatives, not its interactions. */
function strongestWarnings(sections) {
  return sections
    .filter(({ title }) => /contraindications|boxed/i.test(title))
    .flatMap(({ text }) => text.toLowerCase().split(/\.\s|\n/))
    .filter((sentence) => !/sensitiv|allerg|intolerance/.test(sentence))
    .join(' ');
}

function silentPairsNamedBy(medicine, sections) {
  const words = ` ${strongestWarnings(sections).replace(/\W+/g, ' ')} `;
  const own = actingNames(medicine);
  return [...ours]
    .filter((other) => !ORDINARY_WORDS.includes(other))
    .filter((other) => words.includes(` ${other} `) && !medicine.ingredients.includes(other))
    .filter((other) => !own.some((name) => table.has(pairId(name, other))))
    .map((other) => pairId(own[0], other));
}

test('every ONC high-priority pair is major', () => {
  expect(pairsIn(referenceRows('drugs/onc-high-priority.csv')).filter((pair) => !isMajor(pair))).toEqual([]);
});

test('no pair that NDF-RT rates critical is silent without a reason', () => {
  const [known, major] = [critical.filter((pair) => table.has(pair)), critical.filter(isMajor)];
  console.info(`NDF-RT critical: ${critical.length} pairs, ${known.length} reported, ${major.length} as major`);

  expect(unexplained(critical, LEFT_SILENT_FROM_NDF_RT)).toEqual([]);
});

test('no pair that a contraindication or boxed warning names is silent without a reason', () => {
  const labels = readLabelSections();

  const named = unique(medicines.flatMap((medicine) => silentPairsNamedBy(medicine, labels.get(medicine.setId) ?? [])));

  expect(unexplained(named, LEFT_SILENT_FROM_LABELS)).toEqual([]);
});

test('every label that a rule cites is one that we hold', () => {
  const held = new Set([
    ...labelIndex.flatMap(ingredientsOf),
    ...medicines.flatMap((one) => (one.setId ? one.ingredients : [])),
  ]);

  expect(rules.flatMap(({ citedLabels }) => citedLabels).filter((name) => !held.has(name))).toEqual([]);
});

test('at most 3% of the pairs of unlike medicines among the 100 most prescribed are major', () => {
  const common = unique(referenceRows('drugs/top300-2024.csv').slice(0, 100).flatMap(ingredientsOf));
  const pairs = everyPairOf(common).map(([one, other]) => pairId(one, other));
  const unlike = pairs.filter((pair) => table.get(pair)?.kind !== 'same_kind');
  const major = unlike.filter(isMajor);
  console.info(
    `Top 100: ${major.length} of ${unlike.length} unlike pairs major; ${pairs.filter(isMajor).length} of ${pairs.length} in all`,
  );

  expect(major.length / unlike.length).toBeLessThanOrEqual(0.03);
});
