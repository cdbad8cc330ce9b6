import type { ReactNode } from 'react';

export function TodaysDoses(): ReactNode {
  return null;
}
