import { mimeOfContent, SIGNATURE_BYTES } from '@halewise/core/files/content';
import { MAX_FILE_BYTES, type FileMime, type FileRef } from '@halewise/core/files/file';
import { fileNameFor } from '@halewise/core/files/file-name';
import type { Device } from '@/src/device/device';
import type { PickedFile, Shelf } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
import { shelfName } from './shelves';

// Six megapixels is an A4 page at 250 dots an inch, which keeps small print legible.
const PHOTO = { maxPixels: 6_000_000, quality: 0.85 };

const words = copy.files.refusals;

export type NamedFile = FileRef & { name: string };

export interface Intake {
  shelf: Shelf;
  /** How many more files there is room for. */
  room: number;
  takesPhotos: boolean;
}

async function shelve(device: Device, shelf: Shelf, uri: string, name: string, mime: FileMime): Promise<NamedFile> {
  const { sizeBytes } = await device.files.scratch.inspect(uri, SIGNATURE_BYTES);
  const file = { key: device.randomId(), mime, sizeBytes, name: fileNameFor(name, mime) };
  await device.files.shelves.keep(shelf, shelfName(file), uri);
  return file;
}

/** Answers with the file as it is now kept, or with why it was refused. */
async function takeOne(device: Device, uri: string, name: string, intake: Intake): Promise<NamedFile | string> {
  const { scratch } = device.files;
  if (intake.room <= 0) return words.tooMany(name);

  const { sizeBytes, firstBytes } = await scratch.inspect(uri, SIGNATURE_BYTES);
  if (sizeBytes > MAX_FILE_BYTES) return words.tooLarge(name);
  if (mimeOfContent(firstBytes) === 'application/pdf')
    return shelve(device, intake.shelf, uri, name, 'application/pdf');
  if (!intake.takesPhotos) return words.notPdf(name);

  // Re-encoding drops a photo's location, and makes a JPEG of a HEIC whatever it is called.
  return scratch.toJpeg(uri, PHOTO).then(
    (jpegUri) => shelve(device, intake.shelf, jpegUri, name, 'image/jpeg'),
    () => words.wrongType(name),
  );
}

/** Judges picked files by their content, and moves those that the server will take onto a shelf. */
export async function takeIn(
  device: Device,
  picked: PickedFile[],
  intake: Intake,
): Promise<{ taken: NamedFile[]; refusals: string[] }> {
  const taken: NamedFile[] = [];
  const refusals: string[] = [];
  for (const { uri, name } of picked) {
    const outcome = await takeOne(device, uri, name ?? copy.files.photo, {
      ...intake,
      room: intake.room - taken.length,
    });
    await device.files.scratch.discard(uri);
    if (typeof outcome === 'string') refusals.push(outcome);
    else taken.push(outcome);
  }
  return { taken, refusals };
}
