import { chunk } from '@/domain/lists';

/** A phone converts this many in a frame or two. */
const ROWS_AT_ONCE = 100;

interface AnyPage {
  rows: readonly unknown[];
  next?: unknown;
}

interface Conversion<Page extends AnyPage> {
  first: Page;
  read: (next: NonNullable<Page['next']>, before: Page) => Promise<Page>;
  add: (rows: Page['rows'][number][]) => void;
  /** Told how many rows are done. It ends the conversion by throwing. */
  onProgress: (done: number) => void;
}

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Hands on every page's rows, a few at a time, and keeps none of them. Gives the last page. */
export async function convertPages<Page extends AnyPage>({
  first,
  read,
  add,
  onProgress,
}: Conversion<Page>): Promise<Page> {
  let done = 0;
  for (let page = first; ;) {
    for (const rows of chunk(page.rows, ROWS_AT_ONCE)) {
      if (done > 0) {
        onProgress(done);
        await letScreenDraw();
      }
      add(rows);
      done += rows.length;
    }
    if (!page.next) return page;
    onProgress(done);
    page = await read(page.next, page);
  }
}
