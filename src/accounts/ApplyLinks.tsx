import type { ReactNode } from 'react';

export function ApplyLinks(): ReactNode {
  return null;
}
