import { getDocument } from 'pdfjs-dist';
// With its worker's code loaded here, PDF.js needs no second bundle.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useState, type ReactNode, type UIEvent } from 'react';
import type { PdfViewProps } from '@/src/device/files';

const PIXELS_PER_POINT = 2;

async function drawPages(uri: string): Promise<string[]> {
  const pdf = await getDocument({ data: await (await fetch(uri)).arrayBuffer(), isEvalSupported: false }).promise;
  const pictures: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    const canvasContext = canvas.getContext('2d');
    if (canvasContext) await page.render({ canvasContext, viewport }).promise;
    pictures.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return pictures;
}

export function PdfPages({ uri, zoom, onPage, onError }: PdfViewProps): ReactNode {
  const [pictures, setPictures] = useState<string[]>([]);
  const fail = useEffectEvent(onError);
  const show = useEffectEvent((drawn: string[]) => {
    setPictures(drawn);
    onPage(1, drawn.length);
  });
  useEffect(() => {
    drawPages(uri).then(show, fail);
  }, [uri]);

  function reportPage({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent): void {
    const share = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPage(1 + Math.round(share * (pictures.length - 1)), pictures.length);
  }

  return (
    <div tabIndex={0} onScroll={reportPage} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <div style={{ display: 'grid', gap: 10, width: `${zoom * 100}%` }}>
        {pictures.map((picture, place) => (
          <img key={place} src={picture} alt={`Page ${place + 1}`} style={{ width: '100%' }} />
        ))}
      </div>
    </div>
  );
}
