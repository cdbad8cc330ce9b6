import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import type { ScannerProps } from '../../files';

export function Scanner({ onScan }: ScannerProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={{ flex: 1 }}
    />
  );
}
