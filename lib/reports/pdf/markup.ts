export class Markup {
  constructor(readonly text: string) {}
}

type Part = string | false | Markup | readonly Part[];

function print(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (typeof part === 'string')
    return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return part ? part.map(print).join('') : '';
}

/** A template for HTML in which every string stays text. Only other templates go in as they are. */
export const markup = (source: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(source.map((piece, index) => piece + print(parts[index] ?? false)).join(''));
