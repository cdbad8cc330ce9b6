import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveCopy, share } from './outgoing';
import { scratch } from './scratch';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function report(name) {
  const file = new File(scratch.newUri());
  file.write('%PDF');
  return { uri: file.uri, name, mime: 'application/pdf' };
}

function pickFolderHolding(name) {
  const folder = new Directory(scratch.newUri());
  folder.create();
  new File(folder, name).write('earlier');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

test('a name with brackets is shared under an address that Android accepts', async () => {
  await share(report('Glucose [fasting].pdf'));

  expect(shareAsync.mock.lastCall[0]).toMatch(/\w\/Glucose%20%5Bfasting%5D\.pdf$/);
});

test.each([
  ['a plain name', 'Invoice.pdf', 'Invoice.pdf', 'Invoice (2).pdf'],
  ['an accent as iOS lists it', 'Análisis.pdf'.normalize('NFD'), 'Análisis.pdf', 'Análisis (2).pdf'],
])('a second copy is saved beside the first: %s', async (_case, listed, name, second) => {
  const folder = pickFolderHolding(listed);

  await saveCopy(report(name));

  expect(folder.list().map((entry) => entry.name)).toEqual([listed, second]);
});
