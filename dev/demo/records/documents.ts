import { Readable } from 'node:stream';
import { documentLog, type DocumentFile, type PersonalDocument } from '@halewise/core/documents/document';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import { attachFiles } from '@halewise/server/documents/attach';
import { storeUpload } from '@halewise/server/files/upload';
import { findEntries } from '@halewise/server/logs/read';
import { writeEntries } from '@halewise/server/logs/write';
import { createCanvas } from '@napi-rs/canvas';
import { demoId, type Demo } from '../demo';
import { printSheets } from './letterhead';

interface DemoDocument extends Pick<PersonalDocument, 'kind' | 'title' | 'doctorName' | 'notes'> {
  daysAgo: number;
  files: Record<string, (patient: User, date: string) => Promise<Uint8Array>>;
}

/** A prescription slip lying askew on a desk. */
function prescriptionPhoto(patient: User, date: string): Promise<Uint8Array> {
  const canvas = createCanvas(900, 1100);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#8A6A4B';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.rotate(-0.03);
  pen.fillStyle = '#FBF8EF';
  pen.fillRect(60, 90, 750, 950);
  pen.fillStyle = '#174570';
  pen.fillRect(110, 250, 650, 5);
  pen.font = 'bold 48px sans-serif';
  pen.fillText('Dr Mateo Silva', 110, 220);
  pen.font = 'italic 36px serif';
  const lines = [
    `For ${patient.name}`,
    date,
    '',
    'Metformin 500 mg',
    'One tablet twice a day, with food',
    '60 tablets',
  ];
  lines.forEach((line, place) => pen.fillText(line, 110, 340 + place * 70));
  pen.fillText('M. Silva', 560, 950);
  return canvas.encode('jpeg');
}

function dischargeLetter(patient: User, date: string): Promise<Uint8Array> {
  const facility = { name: 'Costa Azul Hospital', address: 'Rambla del Faro 120', phone: '+598 5550 0800' };
  const findings = [
    ['Admitted with', 'Palpitations and breathlessness for two days'],
    ['Diagnosis', 'Atrial fibrillation'],
    ['Echocardiogram', 'Ejection fraction 58%, left atrium mildly enlarged'],
    ['Started', 'Warfarin, aiming for an INR of 2.0 to 3.0'],
  ];
  return printSheets({ facility, patient, date, title: 'Discharge letter' }, [
    {
      heading: 'Cardiology ward',
      columns: [
        ['Item', 0],
        ['Finding', 150],
      ],
      rows: findings.map((cells) => ({ cells })),
      note: 'Please check the INR in one week, and review in the cardiology clinic in three months.',
    },
  ]);
}

const DOCUMENTS: DemoDocument[] = [
  {
    kind: 'prescription',
    title: 'Metformin repeat',
    doctorName: 'Dr Mateo Silva',
    notes: 'Two repeats left. Ask about the slow-release tablets next time.',
    daysAgo: 5,
    files: { 'Prescription.jpg': prescriptionPhoto },
  },
  {
    kind: 'history',
    title: 'Discharge letter',
    notes: 'Two nights in hospital on holiday, when the warfarin was started.',
    daysAgo: 330,
    files: { 'Discharge letter.pdf': dischargeLetter },
  },
];

export async function seedDocuments({ parts, people: { chronic: owner }, today }: Demo): Promise<void> {
  for (const { daysAgo, files: makers, ...details } of DOCUMENTS) {
    const id = demoId(`document/${details.title}`);
    if ((await findEntries(parts.db, owner.id, documentLog, [id])).has(id)) continue;

    const date = addDays(today, -daysAgo);
    const files: DocumentFile[] = [];
    for (const [name, make] of Object.entries(makers)) {
      const content = Readable.from([await make(owner, date)]);
      const { key, mime, sizeBytes } = await storeUpload(parts, owner.id, demoId(`${id}/${name}`), content);
      files.push({ key, mime, sizeBytes, name });
    }
    const document = { id, editedAt: localMoment(date).toISOString(), date, files, ...details };
    await writeEntries(parts.db, owner.id, documentLog, [document]);
    await attachFiles(parts.db, owner.id, document);
  }
}
