import { may } from '@/domain/access';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { ascending, chunk } from '@/domain/lists';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Dealer } from '@/domain/records/people';

type Field<Name extends CollectionName> = keyof Collections[Name] & string;
type Path<Name extends CollectionName> = Field<Name> | `${Field<Name>}.${string}`;
type Scalar = string | number | boolean | null;

/** A row's values for a selection's `orderBy`, then its id. */
export type Place = (string | number)[];

/** A Firestore query as plain data, so that it is also its own cache key. */
export interface Selection<Name extends CollectionName> {
  from: Name;
  /** An undefined value filters nothing. */
  where?: { [Key in Path<Name> | 'id']?: Scalar };
  /** Any number of values; none selects nothing. */
  anyOf?: { [Key in Field<Name>]?: readonly string[] };
  /** Rows that hold any of these search tokens. */
  tokens?: readonly string[];
  orderBy?: readonly (readonly [Path<Name>, 'asc' | 'desc'])[];
  after?: Place;
  before?: Place;
  limit?: number;
}

const OFFICE_FIELDS: Partial<Record<CollectionName, string>> = {
  offices: 'id',
  groups: 'officeId',
  clients: 'officeId',
  notes: 'officeId',
  accounts: 'officeId',
  deletedAccounts: 'officeId',
  moneyTransactions: 'officeId',
  positions: 'officeId',
  logEvents: 'officeId',
  deliveries: 'officeId',
  approvals: 'officeId',
  jobs: 'officeId',
  auditEntries: 'officeId',
};

export const definedEntries = <Value>(fields: Record<string, Value | undefined> | undefined) =>
  Object.entries(fields ?? {}).filter((entry): entry is [string, Value] => entry[1] !== undefined);

/** Rules are not filters: a dealer's query must itself name their offices. */
export function withinOffices<Name extends CollectionName>(
  selection: Selection<Name>,
  dealer: Dealer,
): Selection<Name> {
  const field = OFFICE_FIELDS[selection.from];
  const named = definedEntries<unknown>({ ...selection.anyOf }).concat(
    definedEntries<unknown>(selection.where),
  );
  if (!field || may(dealer, 'see-all-offices') || named.some(([name]) => name === field))
    return selection;
  return { ...selection, anyOf: { ...selection.anyOf, [field]: dealer.officeIds } };
}

/** Cuts a selection into as few queries as Firestore's limit on combinations allows. */
export function splitSelection<Name extends CollectionName>(
  selection: Selection<Name>,
): Selection<Name>[] {
  const shortestFirst = definedEntries<readonly string[]>(selection.anyOf).sort(
    ([, a], [, b]) => a.length - b.length,
  );
  let room = Math.floor(QUERY_COMBINATIONS / (selection.tokens?.length ?? 1));
  let parts = [selection];
  for (const [field, values] of shortestFirst) {
    const pieces = chunk(values, room);
    parts = parts.flatMap((part) =>
      pieces.map((piece) => ({ ...part, anyOf: { ...part.anyOf, [field]: piece } })),
    );
    room = Math.floor(room / (pieces[0]?.length ?? 1));
  }
  return parts;
}

export function placeOf<Name extends CollectionName>(
  row: Collections[Name],
  { orderBy = [] }: Selection<Name>,
): Place {
  const valueAt = (path: string) =>
    path.split('.').reduce<unknown>((value, key) => (value as Record<string, unknown>)[key], row);
  const paths = [...orderBy.map(([path]) => path), ...('id' in row ? ['id'] : [])];
  return paths.map(valueAt) as Place;
}

/** Puts the answers to a split selection together, as one query would have given them. */
export function mergeRows<Name extends CollectionName>(
  parts: Collections[Name][][],
  selection: Selection<Name>,
): Collections[Name][] {
  if (parts.length === 1) return parts.flat();
  const { orderBy = [], limit } = selection;
  const compare = (a: Place, b: Place) => {
    const index = a.findIndex((value, at) => value !== b[at]);
    const direction = (orderBy[index] ?? orderBy.at(-1))?.[1];
    return ascending(a[index] ?? 0, b[index] ?? 0) * (direction === 'desc' ? -1 : 1);
  };
  return parts
    .flat()
    .map((row) => ({ row, place: placeOf(row, selection) }))
    .sort((a, b) => compare(a.place, b.place))
    .slice(0, limit)
    .map(({ row }) => row);
}
