import type { User } from '@halewise/core/users/user';
import { PageSizes, PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage, type RGB } from 'pdf-lib';

export interface Letterhead {
  facility: { name: string; address: string; phone: string };
  patient: User;
  title: string;
  date: string;
}

/** One page: a table under a heading, and a closing line. */
export interface Sheet {
  heading: string;
  /** Each column's name, and how far it starts from the margin. */
  columns: [name: string, offset: number][];
  rows: { cells: string[]; isStressed?: boolean }[];
  note: string;
}

const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const TABLE_TOP = 270;
const ROW_HEIGHT = 30;
const INK = rgb(0.1, 0.12, 0.14);
const GREY = rgb(0.4, 0.43, 0.46);
const NAVY = rgb(0.09, 0.27, 0.44);
const PALE = rgb(0.92, 0.95, 0.97);
const WHITE = rgb(1, 1, 1);

const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function drawSheet(page: PDFPage, bold: PDFFont, { facility, patient, title, date }: Letterhead, sheet: Sheet): void {
  const write = (
    text: string,
    left: number,
    top: number,
    look: { size?: number; font?: PDFFont; color?: RGB } = {},
  ): void => page.drawText(text, { x: MARGIN + left, y: HEIGHT - top, size: 11, color: INK, ...look });
  const band = (top: number, height: number, color: RGB, inset: number): void =>
    page.drawRectangle({ x: inset, y: HEIGHT - top - height, width: WIDTH - 2 * inset, height, color });

  band(0, 96, NAVY, 0);
  write(facility.name, 0, 50, { size: 22, font: bold, color: WHITE });
  write(`${facility.address}  ·  ${facility.phone}`, 0, 70, { color: WHITE });
  write(title, 0, 144, { size: 20, font: bold });

  const facts = {
    Patient: patient.name ?? '',
    Born: longDate.format(new Date(patient.birthDate ?? date)),
    Issued: longDate.format(new Date(date)),
  };
  Object.entries(facts).forEach(([label, value], place) => {
    write(label, place * 180, 176, { size: 9, color: GREY });
    write(value, place * 180, 192, { font: bold });
  });

  write(sheet.heading, 0, TABLE_TOP - 32, { size: 13, font: bold, color: NAVY });
  band(TABLE_TOP - 19, ROW_HEIGHT, PALE, MARGIN - 8);
  for (const [name, offset] of sheet.columns) write(name, offset, TABLE_TOP, { size: 10, font: bold });
  sheet.rows.forEach(({ cells, isStressed }, place) => {
    const top = TABLE_TOP + (place + 1) * ROW_HEIGHT;
    sheet.columns.forEach(([, offset], column) =>
      write(cells[column] ?? '', offset, top, isStressed ? { font: bold } : {}),
    );
    band(top + 11, 1, PALE, MARGIN - 8);
  });

  write(sheet.note, 0, TABLE_TOP + (sheet.rows.length + 2) * ROW_HEIGHT);
  write('Made for the Halewise demo. The facility, the person and the figures are invented.', 0, HEIGHT - 40, {
    size: 9,
    color: GREY,
  });
}

export async function printSheets(letterhead: Letterhead, sheets: Sheet[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const sheet of sheets) drawSheet(pdf.addPage(PageSizes.A4), bold, letterhead, sheet);
  return pdf.save();
}
