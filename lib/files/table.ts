/** Text, a plain decimal, or a `YYYY-MM-DD` with or without ` HH:MM:SS` on the brokerage's clock. */
export type Cell = string | { figure: string } | { time: string };

export interface FileTotal {
  label: string;
  value: Cell;
  currency?: string;
}

/** What a file says besides its rows. It stands apart from them, so that a column can be summed. */
export interface Summary {
  totals: FileTotal[];
  notes: [label: string, value: Cell][];
}

/** Makes a file from rows that come a few at a time. */
export interface Writer<Row, Ending, Content> {
  add: (rows: readonly Row[]) => void;
  finish: (ending: Ending) => Content;
}

export type TableWriter<Content> = (header: readonly string[]) => Writer<Cell[], Summary, Content>;

/** What is no number, such as "n/a", stays text. */
export const figureCell = (text: string): Cell =>
  /^-?\d+(\.\d+)?$/.test(text) ? { figure: text } : text;

export const textOf = (cell: Cell): string =>
  typeof cell === 'string' ? cell : 'figure' in cell ? cell.figure : cell.time;
