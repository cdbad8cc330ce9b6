import type { ReactNode } from 'react';
import type { ScannerProps } from '@/src/device/files';

export function PastedScanner({ onScan }: ScannerProps): ReactNode {
  return (
    <input
      aria-label="Scanner"
      placeholder="Paste a code here"
      onChange={(event) => onScan(event.target.value)}
      style={{ margin: 'auto', width: 140, padding: 8, borderRadius: 8, font: '13px sans-serif' }}
    />
  );
}
