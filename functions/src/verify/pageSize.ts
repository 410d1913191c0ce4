/** The most documents that a page reads of each stream. */
export const ROWS_PER_STREAM = 2500;
