import { isCurrency } from '@/domain/currency';
import { sumDecimals } from '@/domain/decimal';
import { wordsOf } from '@/domain/search/normalise';
import { filled, isFigure, type Column, type Line } from './cells';
import { holdsAmounts } from './headers';
import { readNumber } from './numbers';

const TOTAL_WORD = /^((sub)?totals?|totale|totaal|sum|summe|somme|gesamt|итого)$/;
const BESIDE_TOTAL = /^(grand|sub|all|of|accounts?|rows?|records?|\d+)$/;

/** It starts with a word, and says no more than "Total USD" and figures. */
function isLabelledTotal({ cells }: Line): boolean {
  const texts = filled(cells.map((cell) => (typeof cell === 'string' ? cell : cell.number)));
  if (isFigure(texts[0] ?? '')) return false;
  const words = texts.flatMap(wordsOf);
  const others = words.filter((word) => !TOTAL_WORD.test(word));
  return (
    others.length < words.length &&
    others.every((word) => BESIDE_TOTAL.test(word) || isCurrency(word.toUpperCase()))
  );
}

function holdsOnlySums(last: Line, above: Line[], columns: Column[]): boolean {
  return last.cells.every((cell, index) => {
    const column = columns[index];
    function valueIn({ cells }: Line) {
      const read = readNumber(cells[index] ?? '', column?.decimalMark ?? null);
      return 'value' in read ? read.value : '0';
    }
    return (
      cell === '' ||
      (holdsAmounts(column?.field) && sumDecimals(above.map(valueIn)).eq(valueIn(last)))
    );
  });
}

export function findTotals(lines: Line[], columns: Column[]): Set<Line> {
  const totals = new Set(lines.filter(isLabelledTotal));
  const [last, ...above] = lines.filter((line) => !totals.has(line)).reverse();
  return last && above.length > 0 && holdsOnlySums(last, above, columns)
    ? totals.add(last)
    : totals;
}
