import { useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../files';

const FIT_WIDTH = 0;

export function PdfView({ uri, zoom, maxZoom, onPage, onError }: PdfViewProps): ReactNode {
  const [pageInView, setPageInView] = useState(1);
  // Any new prop makes the library read the file again and open it at `page`, so `page` changes only with the zoom.
  const [opening, setOpening] = useState({ zoom, page: 1 });
  if (opening.zoom !== zoom) setOpening({ zoom, page: pageInView });

  function report(page: number, pageCount: number): void {
    setPageInView(page);
    onPage(page, pageCount);
  }

  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      page={opening.page}
      scale={zoom}
      maxScale={maxZoom}
      enableDoubleTapZoom
      onLoadComplete={(pageCount) => report(opening.page, pageCount)}
      onPageChanged={report}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
