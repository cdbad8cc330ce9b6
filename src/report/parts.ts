import { markup, type Markup } from './markup';

export function reportSection(title: string, ...content: (Markup | false)[]): Markup {
  return markup`<section><h2>${title}</h2>${content.map((part) => markup`${part}`)}</section>`;
}

export function reportTable(headings: string[], rows: (string | Markup)[][]): Markup {
  const head = headings.map((heading) => markup`<th>${heading}</th>`);
  const body = rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`);
  return markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

/** Null when there are no rows, so that a report holds only what was recorded. */
export function tableSection(title: string, headings: string[], rows: (string | Markup)[][]): Markup | null {
  return rows.length > 0 ? reportSection(title, reportTable(headings, rows)) : null;
}

export function reportFacts(facts: { label: string; value: string }[]): Markup {
  return markup`<dl>${facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

/** Figures side by side. */
export function reportFigures(figures: { title: string; picture: Markup }[], perRow = 2): Markup {
  const each = figures.map(
    ({ title, picture }) => markup`<figure><figcaption>${title}</figcaption>${picture}</figure>`,
  );
  return markup`<div class="figures" style="--per-row: ${perRow}">${each}</div>`;
}

export function reportNote(text: string): Markup {
  return markup`<p class="note">${text}</p>`;
}

export function reportAlert(text: string): Markup {
  return markup`<strong class="alert">${text}</strong>`;
}
