import { copy } from '@/src/i18n/copy';
import { formatNumber } from '@/src/i18n/format';

/** "350 m", "1.4 km", "12 km": no more precise than a phone's position. */
export function formatDistance(metres: number): string {
  const toTenMetres = Math.round(metres / 10) * 10;
  if (toTenMetres < 1000) return copy.map.metres(formatNumber(toTenMetres));
  return copy.map.kilometres(formatNumber(metres / 1000, metres < 9950 ? 1 : 0));
}
