import { describe, expect, onTestFinished, test } from 'vitest';
import { callerOf, START, startTestServer } from '@/tests/support/test-server';
import { buildServer } from '../../build-server';
import { connectDatabase } from '../../database/connect';
import { moderatorLog } from '../../moderator-log/tables';
import { loadBundledDrugs } from '../bundle/load';
import { drugDirectoryState } from '../tables';

const server = await startTestServer();
const patient = await server.newUser();
const moderator = await server.newUser({ role: 'moderator', name: 'Mo Derator' });

const WORDS = { note: 'It can harm.', advice: 'Ask first.', source: 'A safety letter' };

const save = (drugA, drugB, severity = 'major') => moderator.put('/interactions', { drugA, drugB, severity, ...WORDS });
const remove = (drugA, drugB) => moderator.delete(`/interactions?drugA=${drugA}&drugB=${drugB}`);
const find = async (query) => (await moderator.get(`/interactions?${query}`)).body;
const checked = async (...drugIds) => (await patient.post('/interactions/check', { drugIds })).body.pairs[0];
const pageOf = async (id) => (await patient.get(`/drugs/${id}`)).body;

async function installNewBundle() {
  await server.db.update(drugDirectoryState).set({ bundleFingerprint: 'an earlier release' });
  await loadBundledDrugs(server.db);
}

describe('finding pairs', () => {
  test('takes the starts of two names, in either order', async () => {
    expect((await find('q=warf&other=ibup')).items).toMatchObject([
      { drugA: 'ibuprofen', drugB: 'warfarin', edit: null },
    ]);
  });

  test('understands brands', async () => {
    expect((await find('q=Coumadin&other=Advil')).items).toMatchObject([{ drugA: 'ibuprofen', drugB: 'warfarin' }]);
  });

  test('goes page by page', async () => {
    const first = await find('q=warfarin&limit=3');
    const second = await find(`q=warfarin&limit=3&cursor=${first.nextCursor}`);

    expect([...first.items, ...second.items]).toEqual((await find('q=warfarin&limit=6')).items);
  });

  test('with no name lists the edited ones', async () => {
    await save('loratadine', 'docusate');

    expect((await find('')).items).toContainEqual(expect.objectContaining({ drugA: 'docusate', drugB: 'loratadine' }));
  });

  test('is helped by suggested ingredients', async () => {
    expect((await moderator.get('/ingredients?q=paracet')).body.items[0]).toEqual({ name: 'acetaminophen' });
  });
});

describe('a pair', () => {
  test('that is added shows in the next check', async () => {
    await save('Loratadine', 'paracetamol');

    expect(await checked('acetaminophen', 'loratadine')).toMatchObject({ severity: 'major', findings: [WORDS] });
  });

  test('that is changed replaces the bundled one', async () => {
    await save('warfarin', 'naproxen', 'minor');

    expect((await checked('warfarin', 'naproxen')).findings).toMatchObject([{ severity: 'minor' }]);
  });

  test('that is removed is no longer reported', async () => {
    await remove('warfarin', 'meloxicam');

    expect((await checked('warfarin', 'meloxicam')).outcome).toBe('none_known');
  });

  test('that is removed can be brought back', async () => {
    await remove('warfarin', 'celecoxib');
    const [removed] = (await find('q=warfarin&other=celecoxib')).items;

    await moderator.put('/interactions', removed);

    expect((await checked('warfarin', 'celecoxib')).severity).toBe('major');
  });

  test('that is not in the table cannot be removed', async () => {
    expect((await remove('amoxicillin', 'loratadine')).status).toBe(404);
  });

  test('keeps who edited it, and when', async () => {
    expect((await save('loratadine', 'metformin')).body.edit).toEqual({ by: 'Mo Derator', at: START });
  });

  test("is written in the moderators' log", async () => {
    await save('loratadine', 'atenolol');

    expect(await server.db.select().from(moderatorLog)).toContainEqual(
      expect.objectContaining({ action: 'saved_interaction', subject: 'atenolol with loratadine' }),
    );
  });

  test.each([
    ['a misspelt ingredient', 'warfrin'],
    ['a combination', 'Augmentin'],
    ['the same ingredient twice', 'Claritin'],
  ])('with %s is refused', async (_what, drugB) => {
    expect((await save('loratadine', drugB)).body.fields).toHaveProperty('drugB');
  });

  test('shows at once on another server process', async () => {
    const db = connectDatabase(server.databaseUrl, server.parts.logger);
    onTestFinished(() => db.$client.end());
    const elsewhere = callerOf(await buildServer({ ...server.parts, db }), patient.token);
    const drugIds = ['loratadine', 'lisinopril'];
    await elsewhere.post('/interactions/check', { drugIds });

    await save('loratadine', 'lisinopril');

    expect((await elsewhere.post('/interactions/check', { drugIds })).body.pairs[0].severity).toBe('major');
  });
});

describe('a correction', () => {
  test('shows on the drug page', async () => {
    await moderator.put('/drugs/aspirin/corrections/uses', { text: 'Eases pain.' });

    expect(await pageOf('aspirin')).toMatchObject({ sections: { uses: 'Eases pain.' }, correctedAt: START });
  });

  test('keeps who made it, and when', async () => {
    await moderator.put('/drugs/naproxen/corrections/food', { text: 'Take with food.' });

    expect((await moderator.get('/drugs/naproxen/corrections')).body.items).toEqual([
      { section: 'food', text: 'Take with food.', edit: { by: 'Mo Derator', at: START } },
    ]);
  });

  test('of the dosage hides the figures that were drawn from the old text', async () => {
    await moderator.put('/drugs/ibuprofen/corrections/dosage', { text: 'Follow the packet.' });

    expect((await pageOf('ibuprofen')).doseFacts).toEqual([]);
  });

  test('of the pregnancy text takes away the rating of low risk', async () => {
    await moderator.put('/drugs/amoxicillin/corrections/pregnancy', { text: 'Harm was found.' });

    expect((await pageOf('amoxicillin')).pregnancyRisk).toBeNull();
  });

  test('of the pregnancy text reaches those who take the medicine', async () => {
    await moderator.put('/drugs/cephalexin/corrections/pregnancy', { text: 'Harm was found.' });

    const medicines = [{ key: 'a', name: 'Cephalexin' }];
    const { body } = await patient.post('/medicine-reviews', { medicines, isPregnant: true });

    expect(body.findings).toMatchObject([{ kind: 'pregnancy', note: 'Harm was found.' }]);
  });

  test('can be withdrawn', async () => {
    const before = await pageOf('metformin');
    await moderator.put('/drugs/metformin/corrections/uses', { text: 'A slip.' });

    await moderator.delete('/drugs/metformin/corrections/uses');

    expect(await pageOf('metformin')).toEqual(before);
  });
});

describe('new bundled data', () => {
  test('does not bring back a removed pair', async () => {
    await remove('warfarin', 'etodolac');

    await installNewBundle();

    expect((await checked('warfarin', 'etodolac')).severity).toBeNull();
  });

  test('leaves a correction in place', async () => {
    await moderator.put('/drugs/atenolol/corrections/uses', { text: 'Slows the heart.' });

    await installNewBundle();

    expect((await pageOf('atenolol')).sections.uses).toBe('Slows the heart.');
  });
});
