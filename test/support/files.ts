import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

/** A CSV's rows by column, and what follows its empty line by label. */
export function readCsv(csv) {
  const { data, errors } = Papa.parse(csv, { delimiter: ',', newline: '\r\n' });
  const [header, ...lines] = data;
  if (errors.length > 0 || lines.some(({ length }) => length !== header.length))
    throw new Error(`Not one table: ${csv}`);
  const gap = lines.findIndex((line) => line.every((field) => field === ''));
  const byColumn = (line) => Object.fromEntries(header.map((name, at) => [name, line[at]]));
  return {
    header,
    lines: lines.map(byColumn),
    rows: lines.slice(0, gap).map(byColumn),
    summary: Object.fromEntries(lines.slice(gap + 1)),
  };
}

/** The same of a workbook, through a reader that shares no code of ours. */
export async function readXlsx(bytes) {
  const [
    {
      data: [header, ...lines],
    },
    second,
  ] = await readWorkbook(new Blob([bytes]), { trim: false });
  return {
    header,
    rows: lines.map((line) => Object.fromEntries(header.map((name, at) => [name, line[at]]))),
    summary: Object.fromEntries(second.data.slice(1).filter(([label]) => label)),
  };
}
