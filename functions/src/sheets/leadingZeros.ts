/** Such as `0000000`, `0#####` or `"00"General`: zeros that are always there, then places for digits. */
const ZERO_FORMAT = /^((?:"0{1,4}"|\\0){0,4})([#0]{1,20}|General)$/;
const WHOLE_NUMBER_CELL =
  /(<c( [^<>]*)>(?:<f[^<>]*(?:\/>|>[^<]*<\/f>))?<v>)(\d{1,15})(?:\.0)?(?=<)/g;

const attributeOf = (tag: string, name: string) => tag.split(` ${name}="`)[1]?.split('"')[0];

/** By the index that a cell names as its style. */
function formatsIn(stylesXml: string): string[] {
  const [formatsXml = '', cellStylesXml = ''] = stylesXml.split(/<\/?cellXfs/);
  const codes = new Map(
    formatsXml
      .match(/<numFmt [^<]*/g)
      ?.map((tag) => [attributeOf(tag, 'numFmtId'), attributeOf(tag, 'formatCode')?.slice(0, 100)]),
  );
  const styles = cellStylesXml.match(/<xf\b[^<]*/g) ?? [];
  return styles.map((tag) => codes.get(attributeOf(tag, 'numFmtId')) ?? '');
}

/**
 * A workbook may store the login 0050216 as 50216, with a format that shows the zeros. The reader
 * gives no formats, so this gives a function that writes those zeros into a sheet's values.
 */
export function leadingZerosWriter(stylesXml: string) {
  const formats = formatsIn(stylesXml).map((code) =>
    ZERO_FORMAT.exec(code.replaceAll('&quot;', '"').replace(/;.*|"[- ]"|\\?[- ]/g, '')),
  );
  return (sheetXml: string): string =>
    sheetXml.replace(WHOLE_NUMBER_CELL, (cell, start: string, tag: string, digits: string) => {
      const format = formats[Number(attributeOf(tag, 's') ?? 0)];
      if (!format || (attributeOf(tag, 't') ?? 'n') !== 'n') return cell;
      const [, always = '', places = ''] = format;
      return start + (always + places.slice(0, -digits.length)).replace(/[^0]/g, '') + digits;
    });
}
