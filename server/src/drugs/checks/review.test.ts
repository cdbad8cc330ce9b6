import { describe, expect, test } from 'vitest';
import { startTestServer } from '@/tests/support/test-server';

const server = await startTestServer();
const patient = await server.newUser();

async function review(names, person = {}) {
  const medicines = names.map((name) => ({ key: name, name }));
  return (await patient.post('/medicine-reviews', { medicines, ...person })).body;
}

const severities = ({ findings }) => findings.map(({ severity }) => severity);

describe('a typed name', () => {
  test.each([
    ['Warfarin sodium 5mg', 'warfarin'],
    ['Tylenol Extra Strength', 'acetaminophen'],
    ['Tylenol PM', 'acetaminophen-diphenhydramine'],
    ['Tylenol #3', 'acetaminophen-codeine'],
    ['MTX', 'methotrexate'],
    ['Panadol', 'acetaminophen'],
    ['Panadol Extra', 'acetaminophen-caffeine'],
    ['Folic acid 400 mcg', 'folic-acid'],
    ['Vitamin D3', 'cholecalciferol'],
    ['Kenalog', 'triamcinolone-injection'],
    ['Lidocaine ointment', 'lidocaine-ointment'],
    ['Senna', 'senna'],
    ['Senna Plus', 'docusate-senna'],
    ['Amoxicillin 250 mg/5 ml', 'amoxicillin'],
    ['Warfarin 3 mg + 1 mg', 'warfarin'],
    ['diclofenac 50 mg', 'diclofenac'],
    ['Diclofenac gel 1%', 'diclofenac-gel'],
    ['Zocor (simvastatin)', 'simvastatin'],
    ['ASA', 'aspirin'],
    ['ASA 162.5 mg', 'aspirin'],
    ['5-ASA', 'mesalamine'],
  ])('%s is taken as %s', async (name, id) => {
    expect((await review([name])).medicines).toMatchObject([{ status: 'checked', drug: { id } }]);
  });

  test.each([
    ['is misspelt', 'hydroxizine'],
    ['is only the start of a name', 'metro'],
    ['fits several medicines', 'insulin'],
    ['is the brand of another medicine abroad', 'Urex'],
    ['adds something unknown', 'Tylenol Sinus Wonder'],
    ['is a form that we do not hold', 'ibuprofen gel'],
    ['is another salt of a mineral', 'potassium gluconate'],
    ['is another mineral with the same salt', 'aluminum oxide'],
    ['adds a mineral', 'aspirin with calcium carbonate'],
    ['adds a mineral in one word', 'vitamin C with zinc'],
    ['adds "Plus" to a brand', 'Nurofen Plus'],
    ['adds "Max" to a brand', 'Sudafed Max'],
    ['adds a second strength', 'Diovan 160/12.5'],
    ['adds a second strength after a hyphen', 'hydrocodone 5-325'],
    ['adds the number of a combination', 'Tylenol 3'],
    ['names no medicine', 'the little blue one'],
  ])('that %s is not guessed at', async (_why, name) => {
    expect((await review([name])).medicines).toEqual([{ key: name, status: 'not_recognised', drug: null }]);
  });

  test('gives way to a chosen medicine', async () => {
    const medicines = [{ key: 'a', name: 'Blood thinner', drugId: 'warfarin' }];

    expect((await review([], { medicines })).medicines[0].drug.id).toBe('warfarin');
  });
});

describe('medicines together', () => {
  test('are all checked, beyond the ten of the checker', async () => {
    const harmless = Array.from({ length: 20 }, (_, strength) => `Loratadine ${strength}`);

    const { findings } = await review(['warfarin', ...harmless, 'Advil']);

    expect(findings).toMatchObject([{ kind: 'interaction', severity: 'major', keys: ['warfarin', 'Advil'] }]);
  });

  test('under two names are the same ingredient twice', async () => {
    expect((await review(['Zocor', 'simvastatin'])).findings).toMatchObject([{ kind: 'same_ingredient' }]);
  });

  test('in two strengths under one name are one prescription', async () => {
    expect((await review(['Warfarin 3 mg', 'Warfarin 5 mg'])).findings).toEqual([]);
  });

  test('told apart by a note are one prescription', async () => {
    const names = ['Warfarin 3 mg (blue)', 'Warfarin 5 mg (pink)'];
    const medicines = names.map((name) => ({ key: name, name, drugId: 'warfarin' }));

    expect((await review([], { medicines })).findings).toEqual([]);
  });
});

describe('an allergy', () => {
  test.each([
    ['class', 'penicillins', 'Augmentin', ['major']],
    ['class', 'penicillins', 'ceftriaxone', ['moderate']],
    ['class', 'penicillins', 'azithromycin', []],
    ['class', 'sulfonamides', 'furosemide', ['minor']],
    ['class', 'sulfonamides', 'ferrous sulfate', []],
    ['ingredient', 'amoxicillin', 'ampicillin', ['major']],
    ['ingredient', 'aspirin', 'diclofenac gel', ['major']],
    ['ingredient', 'codeine', 'tramadol', ['moderate']],
    ['ingredient', 'metformin', 'metformin', ['major']],
    ['other', 'Penicillin', 'amoxicillin', ['major']],
    ['other', 'Penicillin (rash as a child)', 'amoxicillin', ['major']],
    ['other', 'penicilin', 'amoxicillin', ['major']],
    ['other', 'Augmentin', 'amoxicillin', ['major']],
    ['other', 'Peanuts', 'amoxicillin', []],
    ['other', 'Latex', 'Lasix', []],
  ])('to the %s %s rates %s as %j', async (kind, key, medicine, expected) => {
    expect(severities(await review([medicine], { allergies: [{ kind, key, name: key }] }))).toEqual(expected);
  });

  test.each([
    ['', { kind: 'class', key: 'penicillins' }],
    ['penic', { kind: 'class', key: 'penicillins' }],
    ['sulpha', { kind: 'class', key: 'sulfonamides' }],
    ['paracetamol', { kind: 'ingredient', key: 'acetaminophen', name: 'Paracetamol' }],
    ['Advil', { kind: 'ingredient', key: 'ibuprofen', name: 'Ibuprofen' }],
    ['Augmentin', { kind: 'ingredient', key: 'amoxicillin' }],
    ['codiene', { kind: 'ingredient', key: 'codeine' }],
  ])('is suggested for "%s"', async (text, allergen) => {
    expect((await patient.get(`/allergens?q=${text}`)).body.items[0]).toMatchObject(allergen);
  });
});

describe('the person', () => {
  test.each([
    ['lisinopril', { isPregnant: true }, [{ kind: 'pregnancy', severity: 'major' }]],
    ['lisinopril', { isPregnant: false }, []],
    ['folic acid', { isPregnant: true }, []],
    ['ezetimibe', { isPregnant: true }, [{ kind: 'pregnancy', severity: 'minor' }]],
    ['methotrexate', { isBreastfeeding: true }, [{ kind: 'breastfeeding', severity: 'major' }]],
    ['propranolol', { conditions: ['asthma'] }, [{ kind: 'condition', condition: 'asthma' }]],
    ['amoxicillin', { conditions: ['migraine'] }, []],
  ])('taking %s with %j has the findings %j', async (medicine, person, findings) => {
    expect((await review([medicine], person)).findings).toMatchObject(findings);
  });

  test('is not told to stop a prescription in pregnancy', async () => {
    const { findings } = await review(['valproate'], { isPregnant: true });

    expect(findings[0].advice).toContain('Do not stop a prescription without their advice');
  });
});
