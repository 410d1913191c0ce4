import type { Cell } from './cells';

// A workbook may store the login MT00123 as 123, with the number format `"MT"00000`.

const SECTION = /(?:"[^"]*"|\\.|[^;])+/g;
const PART = /"[^"]*"|[\\_*].|\[[^\]]*\]|General|./gi;
/** Padding, colours and locales. */
const UNSEEN = /^([_*]|\[[a-z]|\[\$-)/i;
const PLACE = /^([0#?@]|General)$/i;
/** Decimals, grouping, percentages, fractions, dates, currencies and conditions. */
const NOT_FOLLOWED = /^([a-z.,%/]|\[.*)$/i;
/** Such as `#,##0.00`, which shows the number and no more. */
const PLAIN = /^ *(General|@|[#,]*0?(\.[0#]*)?)[\\ ]*$/i;
/** Other text is left alone, since a column's format also covers its header. */
const CODE = /^\S{0,64}\d\S{0,64}$/;

const ENTITIES: Record<string, string> = { quot: '"', apos: "'", lt: '<', gt: '>', amp: '&' };

export const attributeOf = (tag: string, name: string): string | undefined =>
  tag
    .split(` ${name}="`)[1]
    ?.split('"')[0]
    ?.replace(/&(\w+);/g, (entity, word: string) => ENTITIES[word] ?? entity);

/** Undefined where it adds nothing to a value. */
function partsOf(section = ''): string[] | undefined {
  const parts = (section.match(PART) ?? []).filter((part) => !UNSEEN.test(part));
  return PLAIN.test(parts.join('')) ? undefined : parts;
}

function formatOf(code = '') {
  const sections: string[] = code.slice(0, 100).match(SECTION) ?? [];
  const ofNumbers = partsOf(sections[0]);
  const ofText = partsOf(sections.find((section) => section.match(PART)?.includes('@')));
  return (ofNumbers ?? ofText) && { ofNumbers, ofText };
}
type Format = ReturnType<typeof formatOf>;

/** By the index that a cell names as its style. */
export function formatsIn(stylesXml: string): Format[] {
  const [formatsXml = '', cellStylesXml = ''] = stylesXml.split(/<\/?cellXfs/);
  const formats = new Map(
    formatsXml
      .match(/<numFmt [^<]*/g)
      ?.map((tag) => [attributeOf(tag, 'numFmtId'), formatOf(attributeOf(tag, 'formatCode'))]),
  );
  const styles = cellStylesXml.match(/<xf\b[^<]*/g) ?? [];
  return styles.map((tag) => formats.get(attributeOf(tag, 'numFmtId')));
}

/** The value fills the places from the right, and the first place takes all that is left. */
function fill(parts: string[], value: string): string {
  const first = parts.findIndex((part) => PLACE.test(part));
  const left = [...value];
  const shown = parts.reduceRight((after, part, index) => {
    if (!PLACE.test(part)) return part.replace(/^["\\]|"$/g, '') + after;
    const taken = left.splice(index === first ? 0 : -1).join('');
    return (taken || (part === '0' ? part : '')) + after;
  }, '');
  return /^[\d ]+$/.test(shown) ? shown.replaceAll(' ', '') : shown.trim();
}

export function formatted(cell: Cell, { ofNumbers, ofText }: Partial<Format> = {}): Cell {
  if (typeof cell === 'string') return ofText && CODE.test(cell) ? fill(ofText, cell) : cell;
  if (!ofNumbers) return cell;
  const isFollowed =
    /^\d+$/.test(cell.number) && !ofNumbers.some((part) => NOT_FOLLOWED.test(part));
  return { ...cell, shown: isFollowed ? fill(ofNumbers, cell.number) : null };
}
