import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { PdfViewProps, ScannerProps } from '@/src/device/files';

/** Draws nothing, and reports one page. */
export function PdfView({ onPage }: PdfViewProps): ReactNode {
  const report = useEffectEvent(() => onPage(1, 1));
  useEffect(() => report(), []);
  return null;
}

/** A test types what the camera would read. */
export function Scanner({ onScan }: ScannerProps): ReactNode {
  return <TextInput aria-label="Scanner" onChangeText={onScan} />;
}
