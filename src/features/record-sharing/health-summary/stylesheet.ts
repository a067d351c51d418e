import { colors } from '@/ui';

import { createCssString, html, type Html } from './html';

/** Uses system fonts, because the printer cannot load the app's. iOS ignores the page footers. */
export function renderStylesheet(footerText: string): Html {
  return html`<style>
    @page {
      size: A4;
      margin: 40pt;
      color: ${colors.textMuted};
      font:
        7.5pt Roboto,
        Arial,
        sans-serif;
      @bottom-left {
        content: ${createCssString(footerText)};
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
      }
    }
    * {
      margin: 0;
      box-sizing: border-box;
    }
    body {
      color: ${colors.text};
      font:
        9pt/1.35 'Helvetica Neue',
        Roboto,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
    }
    header {
      display: flex;
      align-items: center;
      gap: 10pt;
      padding-bottom: 12pt;
      border-bottom: 2pt solid ${colors.primary};
    }
    header svg {
      border-radius: 8pt;
    }
    header p {
      margin-left: auto;
      text-align: right;
    }
    h1 {
      color: ${colors.primary};
      font-size: 17pt;
    }
    h2 {
      margin-bottom: 5pt;
      color: ${colors.primary};
      font-size: 11.5pt;
      break-after: avoid;
    }
    section {
      margin-top: 14pt;
    }
    dt,
    th {
      color: ${colors.textMuted};
      font-size: 7pt;
      font-weight: 700;
      letter-spacing: 0.05em;
      text-transform: uppercase;
    }
    dl {
      display: flex;
      flex-wrap: wrap;
    }
    dl div {
      width: 33.3%;
      padding: 8pt 10pt 0 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: 4pt 7pt;
      text-align: left;
      vertical-align: top;
    }
    th {
      background: ${colors.surfaceMuted};
    }
    section > table th:first-child {
      width: 26%;
    }
    td {
      border-bottom: 0.5pt solid ${colors.inputBorder};
    }
    tr,
    footer,
    .unbroken {
      break-inside: avoid;
    }
    small {
      display: block;
      font-size: 8pt;
    }
    footer {
      margin-top: 14pt;
      font-size: 8pt;
    }
    .pet-name {
      font-size: 22pt;
      font-weight: 700;
      line-height: 1.2;
    }
    .allergies {
      padding: 8pt 10pt;
      border-left: 3pt solid;
      background: ${colors.surfaceMuted};
    }
    .allergies.danger {
      background: ${colors.dangerSoft};
      font-size: 10.5pt;
    }
    .columns {
      display: flex;
      align-items: flex-start;
      gap: 18pt;
    }
    .columns > * {
      flex: 1;
    }
    .notes {
      white-space: pre-wrap;
    }
    .primary {
      color: ${colors.primary};
    }
    .warning {
      color: ${colors.warning};
    }
    .danger {
      color: ${colors.danger};
    }
    .neutral,
    small,
    footer {
      color: ${colors.textMuted};
    }
  </style>`;
}
