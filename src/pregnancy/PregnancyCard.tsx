import type { ReactNode } from 'react';

export function PregnancyCard(): ReactNode {
  return null;
}
