import type { ReactNode } from 'react';

export function BabyCards(): ReactNode {
  return null;
}
