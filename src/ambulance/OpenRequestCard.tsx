import type { ReactNode } from 'react';

export function OpenRequestCard(): ReactNode {
  return null;
}
