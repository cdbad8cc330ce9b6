import { describe, expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const patient = await server.newUser();

const search = async (text) => (await patient.get(`/drugs?q=${encodeURIComponent(text)}`)).body.items;

describe('a search', () => {
  test.each([
    ['a generic name', 'ibuprofen', 'ibuprofen'],
    ['a brand', 'Zocor', 'simvastatin'],
    ['an international name', 'paracetamol', 'acetaminophen'],
    ['accents, capitals and stray spaces', '  PARACÉTAMOL ', 'acetaminophen'],
    ['a prefix', 'atorv', 'atorvastatin'],
    ['a prefix of several, the commonest first', 'met', 'metformin'],
    ['an abbreviation', 'HCTZ', 'hydrochlorothiazide'],
    ['a misspelling', 'amoxacilin', 'amoxicillin'],
    ['a misspelling beside a word that names nothing', 'warfrin grandmother', 'warfarin'],
    ['swapped letters', 'apsirin', 'aspirin'],
    ['a name written by ear', 'fenitoin', 'phenytoin'],
    ['a wrong first letter', 'zanax', 'alprazolam'],
    ['a plain brand', 'Panadol', 'acetaminophen'],
    ['a brand with an extra ingredient', 'Panadol Extra', 'acetaminophen-caffeine'],
    ['ingredients joined by "plus"', 'paracetamol plus codeine', 'acetaminophen-codeine'],
    ['a slip in a half-typed name', 'ibupo', 'ibuprofen'],
    ['a salt', 'losartan potassium', 'losartan'],
    ['a salt that is the medicine', 'potassium chloride', 'potassium-chloride'],
    ['a strength and a form', 'Metformin HCl ER 500mg tablets', 'metformin'],
    ['a strength with no space before it', 'ibuprofen200mg', 'ibuprofen'],
    ['a name with several forms, the oral one first', 'diclofenac', 'diclofenac'],
    ['a name whose everyday form is not the oral one', 'tretinoin', 'tretinoin'],
    ['a form', 'diclofenac cream', 'diclofenac-gel'],
    ['a name split in two', 'hydro chlorothiazide', 'hydrochlorothiazide'],
    ['a name without its hyphen', 'coamoxiclav', 'amoxicillin-clavulanate'],
    ['the starts of two ingredients', 'amox clav', 'amoxicillin-clavulanate'],
  ])('understands %s', async (_kind, text, id) => {
    expect((await search(text))[0].id).toBe(id);
  });

  test('finds a combination by other names for its ingredients, in any order', async () => {
    const [best] = await search('codeine/paracetamol');

    expect(best.ingredients).toEqual(['acetaminophen', 'codeine']);
  });

  test('says which name matched', async () => {
    expect((await search('zoco'))[0]).toMatchObject({ name: 'Simvastatin', matchedName: 'Zocor', isGuess: false });
  });

  test('gives an international name its capital', async () => {
    expect((await search('paracet'))[0].matchedName).toBe('Paracetamol');
  });

  test('owns up to a guess', async () => {
    expect((await search('warfrin'))[0]).toMatchObject({ id: 'warfarin', isGuess: true });
  });

  test('offers the plain brand only as a guess at one that we lack', async () => {
    expect((await search('Imodium Plus'))[0]).toMatchObject({ id: 'loperamide', isGuess: true });
  });

  test('offers no look-alike for a real medicine that we lack', async () => {
    expect(await search('bosentan')).toEqual([]);
  });

  test.each(['qqqqzzzz', '%', '药', 'Grandmother’s tonic'])('for %s finds nothing', async (text) => {
    expect(await search(text)).toEqual([]);
  });

  test('of more than 100 characters is refused', async () => {
    expect((await patient.get(`/drugs?q=${'a'.repeat(101)}`)).status).toBe(400);
  });
});

describe('browsing', () => {
  const ids = ({ body }) => body.items.map(({ id }) => id);

  test('keeps to one category', async () => {
    const diabetes = ids(await patient.get('/drugs?category=diabetes&limit=100'));

    expect([diabetes.includes('metformin'), diabetes.includes('warfarin')]).toEqual([true, false]);
  });

  test('carries on where the last page ended', async () => {
    const first = await patient.get('/drugs?category=heart&limit=5');
    const second = await patient.get(`/drugs?category=heart&limit=5&cursor=${first.body.nextCursor}`);

    expect([...ids(first), ...ids(second)]).toEqual(ids(await patient.get('/drugs?category=heart&limit=10')));
  });
});

describe('a drug page', () => {
  test('has its sections and names its label', async () => {
    const { body } = await patient.get('/drugs/warfarin');

    expect(body).toMatchObject({
      setId: expect.stringMatching(/^[\da-f-]{36}$/),
      sections: { boxedWarning: expect.stringContaining('bleeding'), uses: expect.stringContaining('clots') },
    });
  });

  test('has no full label before an import', async () => {
    expect((await patient.get('/drugs/warfarin/label')).status).toBe(404);
  });

  test('of an unknown medicine is not found', async () => {
    expect((await patient.get('/drugs/unobtainium')).status).toBe(404);
  });
});
