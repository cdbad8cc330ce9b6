/** Reads a number as people type it, with a decimal point or a decimal comma. Anything else is null. */
export function parseDecimal(typed: string): number | null {
  const plain = typed.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}
