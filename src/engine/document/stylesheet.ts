import type { DrawingPalette } from '@/lib/palette';

import { type Html, html } from './html';
import { PAGE_FORMAT } from './page';

export function renderStylesheet(palette: DrawingPalette): Html {
  return html`<style>
    @page {
      size: A4;
      margin: ${PAGE_FORMAT.margin}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font:
          7.5pt Roboto,
          Inter,
          Arial,
          sans-serif;
        vertical-align: top;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      font:
        8.5pt/1.35 -apple-system,
        Roboto,
        Inter,
        Arial,
        sans-serif;
      color: ${palette.text};
      overflow-wrap: anywhere;
    }
    h1 {
      margin-top: 8pt;
      font-size: 22pt;
      line-height: 1.15;
      letter-spacing: -0.4pt;
    }
    h2 {
      margin: 14pt 0 4pt;
      padding-bottom: 3pt;
      border-bottom: 2pt solid ${palette.accent};
      font-size: 13pt;
      line-height: 1.2;
      break-after: avoid;
    }
    h3 {
      margin: 10pt 0 3pt;
      font-size: 10.5pt;
      break-after: avoid;
    }
    ol,
    ul {
      padding-left: 13pt;
    }
    svg {
      display: block;
      margin: 6pt auto 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr,
    .block {
      break-inside: avoid;
    }
    th,
    td {
      padding: 2.5pt 6pt 2.5pt 0;
      border-bottom: 0.5pt solid ${palette.rule};
      text-align: left;
      vertical-align: top;
    }
    thead th,
    .overline {
      font-size: 7.5pt;
      font-weight: 700;
      letter-spacing: 0.4pt;
      text-transform: uppercase;
      white-space: nowrap;
      color: ${palette.mutedText};
    }
    .group {
      break-after: avoid;
    }
    .group th {
      padding-top: 8pt;
      font-size: 9.5pt;
      border-bottom-color: ${palette.text};
    }
    .page {
      break-before: page;
    }
    .page h2:first-child {
      margin-top: 0;
    }
    .muted {
      color: ${palette.mutedText};
    }
    .value {
      white-space: nowrap;
    }
    .tag {
      display: inline-block;
      min-width: 27pt;
      padding: 0.5pt 3pt;
      border-radius: 3pt;
      font-weight: 700;
      text-align: center;
      white-space: nowrap;
      color: ${palette.surface};
    }
    .fuse {
      background: ${palette.accent};
      color: ${palette.text};
      border: 0.75pt solid;
    }
    .notice {
      margin-top: 5pt;
      padding: 5pt 8pt;
      border-left: 3pt solid ${palette.accent};
      background: ${palette.accentTint};
      break-inside: avoid;
    }
    .error {
      background: ${palette.errorTint};
      border-color: ${palette.wires.fault};
    }
    .step {
      display: flex;
      gap: 7pt;
      padding: 4pt 0;
      border-bottom: 0.5pt solid ${palette.rule};
    }
    .checkbox {
      flex: none;
      width: 11pt;
      height: 11pt;
      border: 0.75pt solid;
      border-radius: 2pt;
      line-height: 1.1;
      text-align: center;
    }
    .cutout {
      display: inline-block;
      width: 25%;
      height: 46pt;
      padding: 4pt 5pt;
      outline: 0.5pt dashed ${palette.mutedText};
      outline-offset: -0.5pt;
      font-size: 8pt;
      vertical-align: top;
    }
    .single-line {
      overflow: hidden;
      white-space: nowrap;
      text-overflow: ellipsis;
    }
  </style>`;
}
