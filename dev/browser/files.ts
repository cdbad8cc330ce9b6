import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { tap } from './phone';

/** Taps a control that opens a picker, and picks these files by name. */
export async function pickFiles(page: Page, control: string | RegExp, files: Record<string, Buffer>): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, control)]);
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
}

export async function pdfSaying(text: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, { x: 60, y: 760 });
  return Buffer.from(await pdf.save());
}
