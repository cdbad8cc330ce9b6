import { copy } from '@/src/i18n/copy';
import { PALETTES } from '@/src/ui/tokens';
import { markup, type Markup } from './markup';

export interface Report {
  title: string;
  /** Whom it is about, and the period it covers. */
  subject: string;
  sections: Markup[];
}

const { ink, secondary, caption, line, page, accent, danger } = PALETTES.light;

const STYLE = markup`<style>
  @page { size: A4; margin: 13mm; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 11px/1.4 -apple-system, Roboto, Helvetica, sans-serif; color: ${ink}; }
  header { border-bottom: 2px solid ${accent}; padding-bottom: 8px; }
  header b { color: ${accent}; }
  header p { font-size: 13px; color: ${ink}; }
  h1 { margin: 0; font-size: 24px; letter-spacing: -0.4px; }
  h2 { margin: 16px 0 6px; font-size: 14px; color: ${accent}; break-after: avoid; }
  p { margin: 4px 0; color: ${secondary}; }
  table { width: 100%; border-collapse: collapse; }
  th { text-align: left; color: ${secondary}; background: ${page}; font-weight: 600; }
  th, td { padding: 2px 6px; border-bottom: 1px solid ${line}; vertical-align: top; overflow-wrap: break-word; }
  td:first-child { font-weight: 600; }
  tr, figure, dl { break-inside: avoid; }
  dl { display: flex; flex-wrap: wrap; gap: 6px; margin: 0; }
  dl div { flex: auto; padding: 6px 10px; border-radius: 8px; background: ${page}; }
  dt, .note, footer { color: ${caption}; }
  dd { margin: 0; font-size: 14px; font-weight: 700; }
  .figures { display: flex; flex-wrap: wrap; margin: 0 -3px 6px; }
  figure { box-sizing: border-box; width: calc(99.9% / var(--per-row) - 6px); margin: 6px 3px 0; padding: 6px 8px 2px; border: 1px solid ${line}; border-radius: 8px; }
  figcaption { font-weight: 600; }
  svg { display: block; }
  .alert { color: ${danger}; }
  footer { margin-top: 16px; break-before: avoid; }
</style>`;

export function reportPage({ title, subject, sections }: Report): string {
  return markup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title>${STYLE}</head>
      <body>
        <header><b>${copy.common.appName}</b><h1>${title}</h1><p>${subject}</p></header>
        ${sections}
        <footer>${copy.common.reportFooter}</footer>
      </body>
    </html>`.source;
}
