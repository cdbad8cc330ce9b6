import { copy } from '@/src/i18n/copy';
import { PALETTES } from '@/src/ui/tokens';
import { markup, type Markup } from './markup';

export interface Report {
  title: string;
  /** Whom it is about, and the period it covers. */
  subject: string;
  sections: Markup[];
}

const { ink, secondary, caption, line, accent, danger } = PALETTES.light;

const STYLE = markup`<style>
  @page { size: A4; margin: 13mm; }
  body { margin: 0; font: 11px/1.4 -apple-system, Roboto, Helvetica, sans-serif; color: ${ink}; }
  header { border-bottom: 2px solid ${accent}; padding-bottom: 8px; }
  header b { color: ${accent}; }
  h1 { margin: 0; font-size: 22px; }
  h2 { margin: 14px 0 4px; font-size: 13px; color: ${accent}; break-after: avoid; }
  p { margin: 2px 0; color: ${secondary}; }
  table { width: 100%; border-collapse: collapse; }
  th { text-align: left; color: ${caption}; font-weight: 600; }
  th, td { padding: 3px 10px 3px 0; border-bottom: 1px solid ${line}; vertical-align: top; overflow-wrap: break-word; }
  tr, figure { break-inside: avoid; }
  dl { display: flex; flex-wrap: wrap; gap: 6px 28px; margin: 4px 0; }
  dt, .note, footer { color: ${caption}; }
  dd { margin: 0; font-size: 14px; font-weight: 700; }
  .figures { display: flex; flex-wrap: wrap; justify-content: space-between; }
  figure { width: 49%; margin: 6px 0 0; }
  figcaption { font-weight: 600; }
  .alert { color: ${danger}; }
  footer { margin-top: 14px; }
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
