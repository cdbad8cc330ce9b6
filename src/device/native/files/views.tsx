import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps, ScannerProps } from '../../files';

const FIT_WIDTH = 0;

export function PdfView({ uri, zoom, maxZoom, onPage, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={maxZoom}
      onLoadComplete={(pageCount) => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}

export function Scanner({ onScan }: ScannerProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={{ flex: 1 }}
    />
  );
}
