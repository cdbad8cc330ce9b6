import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap, type } from '../support/phone';
import { pickFiles } from '../support/phone-records';
import { copiesOnDisk, sampleJpeg, samplePdf, samplePng } from '../support/sample-files';

const copiesOnServer = (contents) => contents.map((content) => copiesOnDisk(process.env.TEST_FILES_DIR, content));

test('a prescription with two photos and a PDF, once deleted, disappears and its files are gone', async () => {
  const { device } = await openApp({ path: '/records' });
  await tap('My documents');
  await tap('Add a document');
  await type('Title', 'Amoxicillin');
  await pickFiles(device, 'Photos', { 'front.jpg': sampleJpeg(), 'back.png': samplePng() });
  await pickFiles(device, 'Files', { 'leaflet.pdf': samplePdf() });
  await tap('Save document');
  await tap(/3 files/);
  const contents = [...device.files.held.values()];
  expect(copiesOnServer(contents)).toEqual([1, 1, 1]);

  await tap('Delete document');
  await tap('Delete');

  expect(await screen.findByText('Keep your papers here')).toBeOnTheScreen();
  await waitFor(() => expect(copiesOnServer(contents)).toEqual([0, 0, 0]));
  expect(device.files.held.size).toBe(0);
});
