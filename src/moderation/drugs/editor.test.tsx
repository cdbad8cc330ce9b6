import { screen } from '@testing-library/react-native';
import { demoAccount } from '@/tests/support/accounts';
import { findDrug } from '@/tests/support/drugs';
import { openApp, tap, type } from '@/tests/support/phone';

// Every test file shares the table, so these edit only medicines that no other test checks.
const WORDS = { severity: 'minor', note: 'It was listed.', advice: 'Ask first.', source: 'A test' };

let moderator;
beforeAll(async () => {
  moderator = await demoAccount('moderator');
});

const openEditor = (path = '/moderator/interactions') => openApp({ account: moderator, path });
const givenPair = (drugA, drugB) => moderator.api.put('/interactions', { drugA, drugB, ...WORDS });
const checked = async (...drugIds) => (await moderator.api.post('/interactions/check', { drugIds })).data.pairs[0];
const usesOf = async (id) => (await moderator.api.get(`/drugs/${id}`)).data.sections.uses;

async function pickIngredient(field, name) {
  await tap(field);
  await type('Ingredient name', name);
  await tap(name);
}

async function addMajorPair(one, other) {
  await tap('Add a pair');
  await pickIngredient(/^First ingredient/, one);
  await pickIngredient(/^Second ingredient/, other);
  await tap('Major');
  await type('What can happen', 'Something serious.');
  await type('What to do', 'Ask a pharmacist.');
  await type('Source', 'A safety notice');
  await tap('Save pair');
}

async function openPair(one, other) {
  await type('Find an ingredient', one);
  await type('Together with (optional)', other);
  await tap(new RegExp(`^${one} \\+ ${other}`, 'i'));
}

test('an added pair is found by the next check', async () => {
  await openEditor();

  await addMajorPair('raloxifene', 'cetirizine');

  await screen.findByText('Pair saved');
  expect(await checked('cetirizine', 'raloxifene')).toMatchObject({ severity: 'major', note: 'Something serious.' });
});

test('adding a pair that is listed asks before replacing it', async () => {
  await givenPair('montelukast', 'raloxifene');
  await openEditor();

  await addMajorPair('raloxifene', 'montelukast');

  expect(await screen.findByText('Minor: It was listed.')).toBeOnTheScreen();
  expect(await checked('montelukast', 'raloxifene')).toMatchObject({ severity: 'minor' });
});

test('a pair’s severity can be changed', async () => {
  await givenPair('famotidine', 'raloxifene');
  await openEditor();
  await openPair('famotidine', 'raloxifene');

  await tap('Moderate');
  await tap('Save pair');

  await screen.findByText('Pair saved');
  expect(await checked('famotidine', 'raloxifene')).toMatchObject({ severity: 'moderate' });
});

test('a pair shows who last changed it', async () => {
  await givenPair('finasteride', 'raloxifene');
  await openEditor();

  await openPair('finasteride', 'raloxifene');

  expect(await screen.findByText(/^Last changed by Marta Olivera/)).toBeOnTheScreen();
});

test('a removed pair no longer warns', async () => {
  await givenPair('oseltamivir', 'raloxifene');
  await openEditor();
  await openPair('oseltamivir', 'raloxifene');

  await tap('Remove this pair');
  await tap('Remove');

  await screen.findByText('Pair removed');
  expect(await checked('oseltamivir', 'raloxifene')).toMatchObject({ severity: null });
});

test('a correction reaches the page, signed', async () => {
  await openEditor('/moderator/drugs');
  await findDrug('Raloxifene');

  await tap('Edit uses');
  await type('What patients read', 'Protects the bones.');
  await tap('Save correction');

  expect(await screen.findByText(/^Corrected by Marta Olivera/)).toBeOnTheScreen();
  expect(await usesOf('raloxifene')).toBe('Protects the bones.');
});

test('withdrawing a correction brings the original text back', async () => {
  const original = await usesOf('finasteride');
  await moderator.api.put('/drugs/finasteride/corrections/uses', { text: 'A mistake.' });
  await openEditor('/moderator/drugs/finasteride');

  await tap('Edit uses');
  await tap('Withdraw the correction');
  await tap('Withdraw');

  expect(await screen.findByText(original)).toBeOnTheScreen();
});
