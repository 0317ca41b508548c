import { PALETTES } from "@constants/colors";
import { PAGE_MARGIN_POINTS } from "@constants/print";
import { markup } from "./markup";

const colors = PALETTES.light;

/** Lists are tables, because WebKit ignores CSS columns when it prints. */
export const BUILD_SHEET_STYLES = markup`
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Barlow, sans-serif; color: ${colors.text3}; }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.3 Barlow, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  b { font-weight: 600; }

  .masthead { display: flex; align-items: center; padding-bottom: 10pt; }
  .masthead svg { width: 20pt; height: 20pt; margin-right: 6pt; }
  .masthead b { flex: 1; font-size: 13pt; font-weight: 800; }
  .overline, dt { font-size: 8pt; font-weight: 600; letter-spacing: 0.8pt; text-transform: uppercase; color: ${colors.text3}; }
  .hero { display: flex; align-items: center; }
  .cover { flex: none; max-width: 56%; max-height: 210pt; margin-right: 18pt; border-radius: 10pt; }
  h1 { font-size: 30pt; font-weight: 800; line-height: 1.05; letter-spacing: -0.4pt; }
  .subtitle { margin-top: 5pt; font-size: 12pt; font-weight: 600; color: ${colors.text2}; }
  .description { margin-top: 10pt; color: ${colors.text2}; white-space: pre-line; }

  dl { display: flex; margin-top: 12pt; padding: 9pt 0; border-radius: 10pt; background: ${colors.canvas}; break-inside: avoid; }
  dl div { flex: auto; padding: 0 12pt; }
  dl div + div { border-left: 1px solid ${colors.line}; }
  dd { font-size: 16pt; font-weight: 800; white-space: nowrap; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  table.short, tr { break-inside: avoid; }
  thead { break-inside: avoid; break-after: avoid; }
  th { padding: 11pt 0 2pt; border-bottom: 1.5pt solid ${colors.accent}; text-align: left; vertical-align: bottom; }
  th.title { font-size: 13pt; font-weight: 800; }
  th.title span { margin-left: 4pt; font-size: 9pt; font-weight: 400; color: ${colors.text3}; }
  td { padding: 3pt 10pt 3pt 0; border-bottom: 1px solid ${colors.line}; vertical-align: baseline; }
  th:last-child, td:last-child { padding-right: 0; text-align: right; }
  .number { width: 92pt; }
  .date { width: 64pt; }
  .amount { width: 66pt; }
  .secondary { font-size: 9pt; color: ${colors.text2}; }
  .note { white-space: pre-line; }
  .money { font-weight: 600; color: ${colors.green}; }

  .total { display: flex; justify-content: space-between; padding-top: 8pt; font-size: 12pt; break-inside: avoid; break-before: avoid; }
  footer { padding-top: 14pt; font-size: 8pt; color: ${colors.text3}; break-before: avoid; }
`;
