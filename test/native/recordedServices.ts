import { readFileSync } from 'node:fs';
import { definedEntries, mergeRows } from '@/lib/lists/selection';
import { textStore } from '../support/phoneStorage';

export const book = JSON.parse(readFileSync('.cache/native-book.json', 'utf8'));

function select(selection) {
  const allowed = [
    ...definedEntries(selection.where).map(([field, value]) => [field, [value]]),
    ...definedEntries(selection.anyOf),
  ];
  const ordered = (selection.orderBy ?? []).map(([path]) => path.split('.')[0]);
  const rows = Object.entries(book.collections[selection.from] ?? {})
    .filter(([id, row]) =>
      allowed.every(([field, values]) => values.includes({ ...row, id }[field])),
    )
    .map(([, row]) => row)
    .filter((row) => ordered.every((field) => row[field] !== null));
  return mergeRows([rows, []], selection);
}

const sendOnce = (send) => {
  void Promise.resolve().then(send);
  return () => {};
};

export function recordedServices(uid) {
  return {
    auth: { watchUser: (onUser) => sendOnce(() => onUser(uid)), signOut: async () => {} },
    call: jest.fn(
      async (name, input) =>
        book.answers[input?.report ?? input?.state ?? name] ?? { outcome: 'posted', id: 'new' },
    ),
    database: {
      fetch: async (selection) => select(selection),
      watchList:
        (selection) =>
        ({ onData }) =>
          sendOnce(() => onData(select(selection))),
      watchRecord:
        (from, id) =>
        ({ onData }) =>
          sendOnce(() => onData(book.collections[from]?.[id] ?? null)),
    },
    device: {
      storage: textStore(),
      cipher: { seal: async () => null },
      newId: () => book.ids.approvals,
      feel: () => {},
      watchNetwork: () => () => {},
      watchForeground: () => () => {},
    },
    phone: { canLock: async () => false, hideFromSwitcher: jest.fn(), forgetShared: () => {} },
  };
}
