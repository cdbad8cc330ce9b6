import type { Sheet } from './letterhead';
import { CURRENCY, totalOf, type Invoice, type LabReport } from './papers';

function reportSheets({ panels, comment }: LabReport): Sheet[] {
  return Object.entries(panels).map(([heading, results], page) => ({
    heading,
    columns: [
      ['Test', 0],
      ['Result', 180],
      ['Unit', 245],
      ['Reference range', 335],
      ['Flag', 465],
    ],
    rows: results.map(([test, value, unit, range, flag = '']) => ({
      cells: [test, value, unit, range, flag],
      isStressed: flag !== '',
    })),
    note: page === 0 ? comment : '',
  }));
}

function invoiceSheet(invoice: Invoice): Sheet {
  const total = { cells: ['Total', totalOf(invoice).toFixed(2)], isStressed: true };
  return {
    heading: 'Invoice',
    columns: [
      ['Service', 0],
      [`Amount (${CURRENCY})`, 420],
    ],
    rows: [...invoice.charges.map(([item, amount]) => ({ cells: [item, amount.toFixed(2)] })), total],
    note: 'Payable at the front desk within 30 days.',
  };
}

export function sheetsOf(paper: LabReport | Invoice): Sheet[] {
  return paper.type === 'invoice' ? [invoiceSheet(paper)] : reportSheets(paper);
}
