// iOS neither repeats a table's head nor prints in a page's margins, so pages are cut here, by
// heights that are reckoned from the text, with room to spare. All sizes are points.

/** A4 within its margins, as iOS scales it. Other engines have a little more. */
const PAGE_HEIGHT = 710;

export interface Block<Section> {
  /** Its head is drawn, and takes its room, on every page that has one of its blocks. */
  section: Section;
  height: number;
  /** It never starts a page. */
  followsOn?: boolean;
}

/** How many lines some text takes, where one holds `room` ordinary characters. */
export function linesOf(text: string, room: number): number {
  const count = (kind: RegExp) => text.match(kind)?.length ?? 0;
  const extra = count(/[A-Z\u0370-\u052f]/g) * 0.3 + count(/[MWmw@%\u2e80-\uffff]/g);
  return Math.ceil((text.length + extra) / room);
}

/** `taken` is the room of what every page repeats. */
export function cutIntoPages<Each extends Block<{ height: number }>>(
  blocks: readonly Each[],
  taken: number,
): Each[][] {
  const runs: Each[][] = [];
  for (const block of blocks) {
    const run = block.followsOn ? runs.at(-1) : undefined;
    if (run) run.push(block);
    else runs.push([block]);
  }
  const heightOf = (run: Each[], above?: Each) =>
    run.reduce((sum, { section, height }, index) => {
      const isFirst = section !== (run[index - 1] ?? above)?.section;
      return sum + height + (isFirst ? section.height : 0);
    }, 0);

  const pages: Each[][] = [];
  let room = 0;
  for (const run of runs) {
    const page = pages.at(-1);
    const height = heightOf(run, page?.at(-1));
    if (page && height <= room) {
      page.push(...run);
      room -= height;
    } else {
      pages.push([...run]);
      room = PAGE_HEIGHT - taken - heightOf(run);
    }
  }
  return pages;
}
