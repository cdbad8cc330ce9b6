import { documentLog } from '@halewise/core/documents/document';
import { MAX_FILE_BYTES } from '@halewise/core/files/file';
import { vitalLog } from '@halewise/core/vitals/reading';
import { act, screen, waitFor } from '@testing-library/react-native';
import { testDevice } from '@/dev/stand-ins/test-device';
import { selectEntries } from '@/src/store/logs/select';
import { nodeAdapter } from '@/tests/support/accounts';
import { closeApp, goTo, newDevice, openApp, restartApp, setOnline, tap, type } from '@/tests/support/phone';
import { pickFiles, saveDocument } from '@/tests/support/phone-records';
import { sampleHeic, samplePdf, sampleText } from '@/tests/support/sample-files';
import { withFilesUploaded } from './upload';

const openForm = (options = {}) => openApp({ path: '/documents/new', ...options });

const documentOnServer = (api, title = 'Amoxicillin') =>
  waitFor(async () => {
    const [document] = (await api.get('/documents')).data.items;
    expect(document?.title).toBe(title);
    return document;
  });

async function givenSavedDocument() {
  const app = await openForm();
  await saveDocument(app.device, 'Amoxicillin', { 'slip.pdf': samplePdf(), 'leaflet.pdf': samplePdf() });
  return { ...app, document: await documentOnServer(app.api) };
}

describe('picking', () => {
  const elevenPages = Object.fromEntries(
    Array.from({ length: 11 }, (_, page) => [`page ${page + 1}.pdf`, samplePdf()]),
  );

  test.each([
    ['notes.pdf is not a photo or a PDF.', { 'notes.pdf': sampleText() }],
    ['scan.pdf is larger than 15 MB.', { 'scan.pdf': samplePdf(MAX_FILE_BYTES + 1) }],
    ['page 11.pdf does not fit: a document holds 10 files.', elevenPages],
  ])('refuses by name: %s', async (refusal, files) => {
    const { device } = await openForm();

    await pickFiles(device, 'Files', files);

    expect(await screen.findByText(refusal)).toBeOnTheScreen();
  });

  test('offers files when the camera is denied', async () => {
    const { device } = await openForm();
    device.files.isCameraAllowed.set(false);

    await tap('Camera');
    await pickFiles(device, 'Pick a file', { 'slip.pdf': samplePdf() });

    expect(await screen.findByText('slip.pdf')).toBeOnTheScreen();
  });

  test('leaves nothing on the phone when the form is abandoned', async () => {
    const { device } = await openForm();
    await pickFiles(device, 'Files', { 'slip.pdf': samplePdf(), 'notes.txt': sampleText() });

    await tap('Back');
    await tap('Discard');

    await waitFor(() => expect(device.files.held.size).toBe(0));
  });
});

describe('offline', () => {
  test('HEIC bytes named rx.jpg outlive a restart, and arrive later as a JPEG', async () => {
    const { device, api } = await openForm();
    await setOnline(device, false);
    await saveDocument(device, 'Amoxicillin', { 'rx.jpg': sampleHeic() });
    await screen.findByText('Document saved');

    await restartApp();

    const [file] = (await documentOnServer(api)).files;
    expect((await api.get(`/files/${file.key}`)).headers['content-type']).toBe('image/jpeg');
  });

  test('a file opened once on another phone stays readable there', async () => {
    const { account, document } = await givenSavedDocument();
    const path = `/documents/${document.id}/files?fileKey=${document.files[0].key}`;
    await closeApp();
    await openApp({ account, path });
    await screen.findByText('Page 1 of 1');

    await restartApp({ path, isOnline: false });

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('a queued edit sends again the files that the server has let go meanwhile', async () => {
    const { device, api, document } = await givenSavedDocument();
    await setOnline(device, false);
    await api.post('/documents', { ...document, editedAt: new Date().toISOString(), files: [] });
    await goTo(`/documents/${document.id}/edit`);
    await type('Title', 'Penicillin');
    await tap('Save document');

    await setOnline(device, true);

    expect((await documentOnServer(api, 'Penicillin')).files).toEqual(document.files);
  });
});

test('a document that a restored server lost keeps its files, though a phone without them resends it first', async () => {
  const { device, services, api } = await openForm();
  await setOnline(device, false);
  await saveDocument(device, 'Amoxicillin', { 'slip.pdf': samplePdf() });
  await screen.findByText('Document saved');
  const [lost] = selectEntries(services.store.getState(), documentLog);
  const otherPhone = { device: newDevice(), http: { request: async (config) => (await api.request(config)).data } };
  await api.post('/documents', await withFilesUploaded(otherPhone, lost));

  await setOnline(device, true);

  await waitFor(async () => expect((await documentOnServer(api)).files).toEqual(lost.files));
});

test('the viewer turns to the next file', async () => {
  const { document } = await givenSavedDocument();
  await goTo(`/documents/${document.id}`);
  await tap('Open slip.pdf');

  await tap('Next file');

  expect(await screen.findByText('leaflet.pdf · 1 KB')).toBeOnTheScreen();
});

test('a file taken out of a document leaves the phone', async () => {
  const { device, document } = await givenSavedDocument();
  await goTo(`/documents/${document.id}/edit`);

  await tap('Remove leaflet.pdf');
  await tap('Save document');

  await waitFor(() => expect([...device.files.held.keys()]).toEqual([`documents/${document.files[0].key}.pdf`]));
});

test('signing out wipes the files', async () => {
  const { device, services } = await givenSavedDocument();

  await act(services.session.signOut);

  expect(device.files.held.size).toBe(0);
});

test('a document whose upload always fails waits by itself, and holds up no reading', async () => {
  const failUploads = async (config) =>
    config.url === '/files' ? { status: 500, data: {}, config } : nodeAdapter(config);
  const { device, services, api } = await openForm({ device: testDevice(failUploads) });
  await saveDocument(device, 'Amoxicillin', { 'slip.pdf': samplePdf() });
  await screen.findByText('Document saved');
  const pulse = { type: 'hr', value1: 70, unit: 'bpm', alertLevel: 'none', takenAt: device.now().toISOString() };

  await act(() => services.logs.save(vitalLog, { id: device.randomId(), ...pulse }));
  await goTo('/unsent');

  await waitFor(async () => expect((await api.get('/vitals')).data.items).toHaveLength(1));
  expect(screen.getByText('Amoxicillin')).toBeOnTheScreen();
});
