const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

export const backoffMs = (failures: number): number =>
  Math.min(FIRST_MS * 2 ** failures, LONGEST_MS);
