import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ZipFile } from 'yazl';
import { startTestServer } from '@/tests/support/test-server';
import { currentDirectory } from '../directory/current';
import { labelIdOf } from '../directory/drug';
import { drugLabels } from '../tables';
import { importLabelsCommand } from './import-labels';

const server = await startTestServer();
const patient = await server.newUser();

beforeEach(async () => {
  await server.db.delete(drugLabels);
});

function label(substance, { openfda = {}, ...fields } = {}) {
  return {
    set_id: randomUUID(),
    effective_time: '20250101',
    indications_and_usage: ['For testing.'],
    openfda: { substance_name: [substance], route: ['ORAL'], ...openfda },
    ...fields,
  };
}

const asDownload = (results) => JSON.stringify({ meta: { results: { total: results.length } }, results });
const asLines = (records) => records.map((record) => JSON.stringify(record)).join('\n');

function zipped(text) {
  const zip = new ZipFile();
  zip.addBuffer(Buffer.from(text), 'drug-label-0001-of-0001.json');
  zip.end();
  return buffer(zip.outputStream);
}

async function importFile(name, content, showProgress = vi.fn()) {
  const file = join(server.filesDir, name);
  await writeFile(file, await content);
  return importLabelsCommand.run(server.db, [file], showProgress);
}

async function importRecords(...records) {
  const summary = await importFile('labels.json', asDownload(records));
  // Asking for a medicine that the server has not seen waits until the import has been read.
  await currentDirectory(server.db, ['unseen']);
  return summary;
}

const find = async (text) => (await patient.get(`/drugs?q=${text}`)).body.items[0];
const fullLabelOf = async (id) => (await patient.get(`/drugs/${id}/label`)).body;

async function checkedWith(bundledId, importedName) {
  const drugIds = [bundledId, (await find(importedName)).id];
  return (await patient.post('/interactions/check', { drugIds })).body.pairs[0];
}

async function review(name, person) {
  return (await patient.post('/medicine-reviews', { medicines: [{ key: name, name }], ...person })).body;
}

describe('a file', () => {
  const records = [label('ZORBAMYCIN'), label('QUUXAZOLE')];

  test.each([
    ['labels.json', asDownload(records)],
    ['labels.json.zip', zipped(asDownload(records))],
    ['labels.jsonl.gz', gzipSync(asLines(records))],
    ['saved-on-windows.JSONL', `\ufeff${asLines(records).replace('\n', '\r\n\r\n')}`],
  ])('named %s is read', async (name, content) => {
    expect(await importFile(name, content)).toBe('Records read: 2. Skipped: 0. Medicines that gained a label: 2.');
  });

  test('imported twice changes nothing', async () => {
    await importRecords(...records);

    expect(await importRecords(...records)).toContain('Nothing changed');
  });

  test('has its bad records counted and skipped', async () => {
    const nameless = { ...label('X'), openfda: {} };
    const diluted = label('WARFARIN', { active_ingredient: ['Warfarin 30X HPUS'] });

    expect(await importFile('mixed.jsonl', `{broken\n${asLines([42, nameless, diluted, ...records])}`)).toBe(
      'Records read: 6. Skipped: 4 (1 homeopathic, 1 naming no ingredient, 2 malformed). Medicines that gained a label: 2.',
    );
  });

  test('shows its progress', async () => {
    const showProgress = vi.fn();

    await importFile('long.jsonl', asLines(Array(1000).fill(records[0])), showProgress);

    expect(showProgress).toHaveBeenCalledWith('Read 1000 records…');
  });

  test.each([
    ['other.json', '{"items": []}'],
    ['table.csv', 'name,route\naspirin,oral'],
    ['not-a.zip', 'plain text'],
    ['cut.jsonl.gz', gzipSync(asLines(records)).subarray(0, 60)],
  ])('that is not a label download, such as %s, is refused', async (name, content) => {
    await expect(importFile(name, content)).rejects.toThrow('Nothing was imported');
  });

  test('that is missing is named', async () => {
    const file = join(server.filesDir, 'missing.jsonl');

    await expect(importLabelsCommand.run(server.db, [file], vi.fn())).rejects.toThrow('no such file');
  });

  test('that breaks off halfway leaves nothing behind', async () => {
    const many = Array.from({ length: 900 }, (_, number) => label(`COMPOUND ${number}`));

    await expect(importFile('cut.json', asDownload(many).slice(0, -50))).rejects.toThrow();

    expect(await server.db.$count(drugLabels)).toBe(0);
  });
});

describe('a new medicine', () => {
  const methotrexatePen = label('METHOTREXATE', { openfda: { brand_name: ['Zorbpen'], route: ['SUBCUTANEOUS'] } });

  test('is found by its brand, without its salt', async () => {
    await importRecords(label('ZORBAMYCIN HYDROCHLORIDE', { openfda: { brand_name: ['ZORBEX'] } }));

    expect(await find('zorbex')).toMatchObject({
      ingredients: ['zorbamycin'],
      matchedName: 'Zorbex',
      isImported: true,
    });
  });

  test("has a page in its newest label's words", async () => {
    await importRecords(label('ZORBAMYCIN', { effective_time: '20260101', indications_and_usage: ['Newer.'] }));
    await importRecords(label('ZORBAMYCIN'));

    expect((await patient.get(`/drugs/${(await find('zorbamycin')).id}`)).body.sections).toEqual({ uses: 'Newer.' });
  });

  test('of a class that the rules know is checked', async () => {
    await importRecords(label('MECLOFENAMATE SODIUM'));

    expect((await checkedWith('warfarin', 'meclofenamate')).severity).toBe('major');
  });

  test('that is injected can still keep a tablet from being absorbed', async () => {
    await importRecords(label('PANTOPRAZOLE SODIUM', { openfda: { route: ['INTRAVENOUS'] } }));

    expect((await checkedWith('rilpivirine', 'pantoprazole injection')).severity).toBe('major');
  });

  test('beyond the rules says that it could not be checked', async () => {
    await importRecords(label('ZORBAMYCIN'));

    expect(await checkedWith('warfarin', 'zorbamycin')).toMatchObject({ outcome: 'not_checked', severity: null });
  });

  test('is not passed as safe in pregnancy', async () => {
    await importRecords(label('MOEXIPRIL HYDROCHLORIDE'));

    const { findings } = await review('moexipril', { isPregnant: true });

    expect(findings).toMatchObject([{ kind: 'pregnancy', note: expect.stringContaining('not rated') }]);
  });

  test('is to be avoided in pregnancy when its ingredient is', async () => {
    await importRecords(methotrexatePen);

    const { findings } = await review('Zorbpen', { isPregnant: true });

    expect(findings).toMatchObject([{ kind: 'pregnancy', severity: 'major' }]);
  });

  test('is weekly when our form of it is', async () => {
    await importRecords(methotrexatePen);

    expect(await find('Zorbpen')).toMatchObject({ isImported: true, isWeekly: true });
  });

  test.each([
    [[], 'checked'],
    [['stomach_ulcer'], 'not_covered'],
  ])('taken with the conditions %j counts as %s', async (conditions, status) => {
    await importRecords(label('MECLOFENAMATE SODIUM'));

    expect((await review('meclofenamate', { conditions })).medicines).toMatchObject([{ status }]);
  });
});

describe('while the server takes in an import', () => {
  beforeEach(async () => {
    await importRecords(label('QUUXAZOLE'));
    await importFile('more.json', asDownload([label('ZORBAMYCIN')]));
  });

  test('a search does not wait for it', async () => {
    expect((await find('zorbamycin'))?.name).not.toBe('Zorbamycin');
  });

  test('a later search finds what is new', async () => {
    await expect.poll(() => find('zorbamycin'), { timeout: 20_000 }).toMatchObject({ name: 'Zorbamycin' });
  });

  test('a new medicine that another server process offered has its page', async () => {
    expect((await patient.get(`/drugs/${labelIdOf(['zorbamycin'], 'oral')}`)).status).toBe(200);
  });
});

describe('a bundled medicine', () => {
  test('gains a full label', async () => {
    await importRecords(label('WARFARIN SODIUM', { boxed_warning: ['Bleeding.'] }));

    expect((await fullLabelOf('warfarin')).sections).toEqual([
      { title: 'Boxed warning', text: 'Bleeding.' },
      { title: 'Indications and usage', text: 'For testing.' },
    ]);
  });

  test('prefers the label that it was written from to a newer one', async () => {
    const { setId } = await find('warfarin');

    await importRecords(label('WARFARIN', { set_id: setId }), label('WARFARIN', { effective_time: '20261231' }));

    expect((await fullLabelOf('warfarin')).setId).toBe(setId);
  });

  test('does not take the label of another route', async () => {
    await importRecords(label('IBUPROFEN', { openfda: { route: ['INTRAVENOUS'] } }));

    expect((await patient.get('/drugs/ibuprofen')).body.hasFullLabel).toBe(false);
  });

  test("keeps a moderator's correction", async () => {
    const moderator = await server.newUser({ role: 'moderator' });
    await moderator.put('/drugs/warfarin/corrections/uses', { text: 'Thins the blood.' });

    await importRecords(label('WARFARIN'));

    expect((await patient.get('/drugs/warfarin')).body.sections.uses).toBe('Thins the blood.');
  });
});
