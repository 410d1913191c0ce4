/** The most entries that one step replays, and the most documents that it compares. */
export const STEP_SIZE = 500;
