import type { Exchange } from '@/src/device/exchange';
import { chooseFiles, offerDownload } from './browser-files';

export const exchange: Exchange = {
  // The browser's print dialog makes the PDF, as the phone's print service does.
  async sharePdf(_fileName, html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  shareCsv: async (fileName, text) => offerDownload(fileName, new Blob([text], { type: 'text/csv' })),
  async pickTable() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
