// Arabic, Persian, Devanagari and Bengali. Phones in those regions type and show numbers in these digits.
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९' + '০১২৩৪৫৬৭৮৯';
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g');
const OTHER_DECIMAL_MARK = /[,\u066b]/;

/** Reads a number as people type it, with a decimal point or a decimal comma. Anything else is null. */
export function parseDecimal(typed: string): number | null {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(OTHER_DIGIT, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10))
    .replace(OTHER_DECIMAL_MARK, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}
