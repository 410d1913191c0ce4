import { t } from '@/i18n';
import { dotted, numberLabel } from '../../labels/format';
import { cellText, columnLabel, type Cells, type ColumnKey } from '../columns';
import { cellLabel } from '../labels';
import type { Line } from '../layout';
import { markup, type Markup } from './markup';
import { linesOf, type Block } from './pages';
import { HEIGHT } from './style';

export interface Section {
  height: number;
  wrap: (content: Markup[]) => Markup;
}

export interface Printed extends Block<Section> {
  content: Markup;
}

const FUNDS = ['amount', 'balance', 'credit'] as const;
const HOLDING = ['openPositions', 'volume', 'openPrice', 'marketPrice', 'floatingPl'] as const;
/** Characters to a line. */
const ROOM = { number: 15, type: 32, note: 42 };

export const figureCell = (value: Cells[ColumnKey]) =>
  markup`<td class="figure">${value !== undefined && numberLabel(value)}</td>`;

const tableSection = (title: string, heads: string[], figures: readonly ColumnKey[]): Section => ({
  height: HEIGHT.heading + HEIGHT.head,
  wrap: (rows) => markup`
    <h2>${title}</h2>
    <table>
      <thead><tr>
        ${heads.map((head) => markup`<th>${head}</th>`)}
        ${figures.map((key) => markup`<th class="figure">${columnLabel(key)}</th>`)}
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>`,
});

const ACTIVITY = tableSection(
  t('reports.pdf.activity'),
  [columnLabel('time'), t('reports.pdf.number'), t('reports.pdf.details')],
  FUNDS,
);
const POSITIONS = tableSection(
  t('reports.pdf.positions'),
  [columnLabel('symbol'), columnLabel('side')],
  HOLDING,
);

function particularsOf(cells: Cells): string {
  const text = (key: ColumnKey) => cellLabel(cells, key);
  const named = (key: ColumnKey, word = (value: string) => value) =>
    cells[key] && `${columnLabel(key)} ${word(text(key))}`;
  return dotted(
    cells.side &&
      `${text('side')} ${text('volume')} ${text('symbol')}, ${text('openPrice')} → ${text('closePrice')}`,
    text('reason'),
    named('swap', numberLabel),
    named('commission', numberLabel),
    named('reversesReceipt'),
    cells.otherAccount && t('terms.accountNumber', { number: text('otherAccount') }),
    cells.reference,
    named('countedOn'),
  );
}

/** A line with a label is a balance. It has no comment: those are for staff. */
export function activityRow({ label, cells }: Line): Printed {
  const number = cellLabel(cells, cells.ticket ? 'ticket' : 'receipt');
  const type = label ?? cellText(cells, 'type');
  const notes = Object.entries({
    warning: cellText(cells, 'rejection'),
    note: particularsOf(cells),
  }).filter(([, text]) => text);
  const details = notes.reduce(
    (sum, [, text]) => sum + HEIGHT.note * linesOf(text, ROOM.note),
    HEIGHT.line * linesOf(type, ROOM.type),
  );
  return {
    section: ACTIVITY,
    height:
      HEIGHT.row - HEIGHT.line + Math.max(details, HEIGHT.line * linesOf(number, ROOM.number)),
    content: markup`
      <tr class="${label ? 'total' : ''}">
        <td>${cellLabel(cells, 'time')}</td>
        <td class="number">${number}</td>
        <td class="details">${type}${notes.map(([look, text]) => markup`<div class="${look}"><bdi>${text}</bdi></div>`)}</td>
        ${FUNDS.map((key) => figureCell(cells[key]))}
      </tr>`,
  };
}

export const positionRow = ({ label, cells }: Line): Printed => ({
  section: POSITIONS,
  height: HEIGHT.row,
  content: markup`
    <tr class="${label ? 'total' : ''}">
      <td>${label ?? cellText(cells, 'symbol')}</td>
      <td>${cellText(cells, 'side')}</td>
      ${HOLDING.map((key) => figureCell(cells[key]))}
    </tr>`,
});
