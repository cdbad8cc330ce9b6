const PLAIN = /^(\d+)(?:[.,](\d{1,2}))?$/;
const GROUPED_BY_COMMAS = /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/;
const GROUPED_BY_POINTS = /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^\d{1,3}[.,]\d{3}$/;

/** An amount of money as invoices print it. "2,400" could be thousands or decimals, so it is not guessed at. */
export function parseAmount(typed: string): number | 'ambiguous' | 'unreadable' {
  const figures = typed.replace(/[\s'’$€£¥₹]/g, '');
  if (ONE_MARK_BEFORE_THREE_DIGITS.test(figures)) return 'ambiguous';

  const [, whole, cents = '0'] =
    PLAIN.exec(figures) ?? GROUPED_BY_COMMAS.exec(figures) ?? GROUPED_BY_POINTS.exec(figures) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${cents}`) : 'unreadable';
}
