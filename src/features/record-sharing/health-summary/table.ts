import { html, type Html, type HtmlContent } from './html';

export function renderSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A null cell shows a dash. The head repeats on each page. */
export function renderTable(columnTitles: string[], rows: HtmlContent[][]): Html {
  if (rows.length === 0) return html`<p class="neutral">None recorded</p>`;

  return html`<table>
    <thead>
      <tr>
        ${columnTitles.map((title) => html`<th>${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderRow(cells: HtmlContent[]): Html {
  return html`<tr>
    ${cells.map((cell) => html`<td dir="auto">${cell ?? '–'}</td>`)}
  </tr>`;
}
