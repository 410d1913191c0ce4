import type { DocumentData } from 'firebase-admin/firestore';
import { unique } from '@/domain/lists';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Commit } from '../database/Commit';
import { withIncrements, type Increments } from '../database/increments';

export type Address = [collection: CollectionName, id: string];

const keyOf = (...address: Address): string => address.join(':');
export const addressOf = (key: string) => key.split(':') as Address;

/** What is compared at one instant: a page of an office's accounts or, with none, its totals. */
export interface Area {
  officeId: string;
  page: number | null;
}

export const areaIdOf = ({ officeId, page }: Area): string => `${officeId} ${page}`;

/** Today's figures are compared in every check, and the others once after each change. */
const ALWAYS_DUE: CollectionName[] = ['accounts', 'rosters', 'rosterVersions', 'runningTotals'];

/** A second set of books that only the journal writes to. It is kept, so a check goes on from it. */
export class Recomputation {
  private readonly changes = new Map<
    string,
    { area: string; data: DocumentData; increments: Increments }
  >();
  private readonly agreed = new Set<string>();

  constructor(
    private readonly commit: Commit,
    readonly pass: number,
  ) {}

  async get<Name extends CollectionName>(name: Name, id: string) {
    const kept = await this.commit.get('recomputed', keyOf(name, id));
    const before = kept?.pass === this.pass ? (JSON.parse(kept.json) as DocumentData) : undefined;
    const change = this.changes.get(keyOf(name, id));
    const after = change && withIncrements({ ...before, ...change.data }, change.increments);
    return (after ?? before) as Collections[Name] | undefined;
  }

  add(area: Area, address: Address, data: DocumentData, more: Increments = {}): void {
    const earlier = this.changes.get(keyOf(...address));
    this.changes.set(keyOf(...address), {
      area: areaIdOf(area),
      data: { ...earlier?.data, ...data },
      increments: withIncrements(earlier?.increments, more),
    });
  }

  /** The first documents of an area, after a key, that have to be compared. */
  async due(area: Area, afterKey: string, most: number): Promise<string[]> {
    const query = this.commit
      .collection('recomputed')
      .where('area', '==', areaIdOf(area))
      .where('pass', '==', this.pass)
      .where('isDue', '==', true);
    const kept = await this.commit.idsAfter(query, afterKey, most);
    const changed = [...this.changes].flatMap(([key, change]) =>
      change.area === areaIdOf(area) && key > afterKey ? key : [],
    );
    return unique([...kept, ...changed])
      .sort()
      .slice(0, most);
  }

  agree(...address: Address): void {
    if (!ALWAYS_DUE.includes(address[0])) this.agreed.add(keyOf(...address));
  }

  async keep(): Promise<void> {
    const { commit, pass } = this;
    const puts = [...this.changes].map(async ([key, { area }]) => {
      const json = JSON.stringify(await this.get(...addressOf(key)));
      commit.put('recomputed', key, { pass, area, isDue: true, json });
    });
    await Promise.all(puts);
    for (const key of this.agreed) commit.patch('recomputed', key, { isDue: false });
  }
}
