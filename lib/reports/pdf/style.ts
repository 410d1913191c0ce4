import { markup } from './markup';

/** What the style below comes to, in points. Pages are cut by these. */
export const HEIGHT = {
  line: 11,
  note: 10,
  row: 16,
  heading: 30,
  head: 15,
  fact: 21,
  factLine: 13,
};

export const STYLE = markup`
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 8.5pt/11pt -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111827; -webkit-text-size-adjust: none; }
  .page + .page { page-break-before: always; }
  .running, header { display: flex; justify-content: space-between; align-items: baseline; gap: 24pt; }
  .running { padding-bottom: 6pt; }
  .running > :last-child, h1 { white-space: nowrap; }
  header { padding: 8pt 0; border-bottom: 2pt solid #2563eb; }
  h1 { margin: 0; font-size: 19pt; line-height: 24pt; }
  h2 { margin: 0; padding: 13pt 0 3pt; font-size: 10.5pt; line-height: 14pt; }
  .issuer { font-size: 11pt; line-height: 13pt; font-weight: 700; text-align: right; }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8pt 12pt; margin: 12pt 0 0; }
  dl > :first-child { grid-column: span 2; }
  dt, th { font-size: 7pt; line-height: 10pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: #475569; }
  dd { margin: 0; font-size: 9.5pt; line-height: 13pt; font-weight: 600; }
  .totals { display: grid; grid-template-columns: repeat(3, 1fr); gap: 16pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 2pt 0 2pt 8pt; border-bottom: 0.5pt solid #cbd5e1; text-align: left; vertical-align: top; white-space: nowrap; }
  th:first-child, td:first-child { padding-left: 0; }
  .details { width: 100%; }
  .details, .number { white-space: normal; }
  .details, .number, dd, .issuer, .running { overflow-wrap: anywhere; }
  .figure { text-align: right; font-variant-numeric: tabular-nums; }
  .total, .totals tr:last-child { font-weight: 700; }
  .note, .warning, .running { font-size: 7.5pt; line-height: 10pt; color: #475569; }
  .warning { font-weight: 700; color: #b91c1c; }
  footer { padding-top: 10pt; }
  p { margin: 0; }
`;
