import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Exchange } from '../exchange';
import { newFileNamed } from './files/scratch';

const A4_POINTS = { width: 595, height: 842 };
// Android takes its margins from the page's own @page rule, which iOS ignores.
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
// Android would otherwise print at the phone's text size.
const ACTUAL_SIZE_PERCENT = 100;

export const exchange: Exchange = {
  async sharePdf(fileName, html) {
    const printed = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS, textZoom: ACTUAL_SIZE_PERCENT });
    const file = newFileNamed(fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv(fileName, text) {
    const file = newFileNamed(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async pickTable() {
    // Apps label CSV files in too many ways to filter by type.
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return null;
    const file = new File(picked.uri);
    const readText = async (): Promise<string> => new TextDecoder().decode(await file.bytes());
    return { name: picked.name, sizeBytes: file.size, readText };
  },
};
