import { keysOf } from '@/domain/lists';

/** The names of the fields whose values are not the same in two states of a form. */
export const changedFields = <Values extends object>(before: Values, after: Values) =>
  keysOf(after).filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));

/** Joins two edits of one record. Where both changed a field, the one that was saved stands. */
export function mergeEdits<Values extends object>(opened: Values, typed: Values, saved: Values) {
  const theirs = changedFields(opened, saved);
  const mine = changedFields(opened, typed);
  const values = { ...typed };
  for (const name of theirs) values[name] = saved[name];
  return {
    values,
    replaced: changedFields(typed, values).map((name) => ({
      name,
      lostText: mine.includes(name) ? String(typed[name]) : '',
    })),
  };
}
