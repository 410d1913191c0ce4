import type { Account, Office } from '@/domain/records/directory';
import type { Source } from '@/domain/records/market';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import { isStale, type Instant } from '@/domain/time';
import { t } from '@/i18n';
import { ageLabel, namesLabel } from '../labels/format';

/** What some figures rest on. A callable's result gives it by having these fields. */
export interface Basis {
  /** When they were valued. Absent where a listener keeps them current. */
  asOf?: Instant;
  missing?: readonly string[];
  stale?: readonly string[];
  heldEvents?: number;
  /** The figures are of every account of this type, */
  accountType?: AccountTypeChoice;
  /** in these offices or, with none named, in all that the dealer sees, */
  officeIds?: readonly string[];
  /** narrowed to one group or one account, which `useTrust` looks up, */
  groupId?: string | null;
  accountId?: string;
  /** or are the prices of any trading server, */
  isMarket?: true;
  /** or else are those of these accounts. */
  accounts?: readonly Pick<
    Account,
    'officeId' | 'type' | 'source' | 'hasPositions' | 'heldEvents'
  >[];
}

/** The trading servers as they were when last looked at, by the server's clock. */
export interface Heartbeats {
  sources: readonly Source[];
  atMs: number;
}

interface Circumstances {
  isOnline: boolean;
  heartbeats: Heartbeats | null;
  /** Until they are known, any server may be theirs. */
  offices: readonly Pick<Office, 'id' | 'sources'>[] | undefined;
  /** When the server last confirmed the figures, if they may have changed since. */
  copyFromMs: number | null;
  nowMs: number;
}

export interface Doubt {
  kind: 'copy' | 'old' | 'silent' | 'held' | 'missing' | 'stale';
  brief: string;
  meaning: string;
}

/** A server that only lends its prices is not named: they show as stale. */
function feeds({ name, accountType }: Source, basis: Basis, offices: Circumstances['offices']) {
  const { accounts, isMarket, officeIds = [] } = basis;
  if (isMarket) return true;
  const servesAny = (ids: readonly string[]) =>
    offices
      ?.filter(({ id }) => ids.length === 0 || ids.includes(id))
      .some(({ sources }) => sources[accountType].includes(name)) ?? true;
  if (accounts)
    return accounts.some(({ officeId, source, type, hasPositions }) =>
      source === null
        ? hasPositions && type === accountType && servesAny([officeId])
        : source === name,
    );
  return (basis.accountType === 'all' || basis.accountType === accountType) && servesAny(officeIds);
}

const doubt = (kind: Doubt['kind'], brief: string, ...facts: string[]): Doubt => ({
  kind,
  brief,
  meaning: [...facts, t(`trust.${kind}Means`)].join(' '),
});

export const isSilent = ({ retiredAt, heartbeatAt }: Source, atMs: number): boolean =>
  !retiredAt && isStale(heartbeatAt, atMs);

function silenceOf(
  basis: Basis,
  { sources, atMs }: Heartbeats,
  offices: Circumstances['offices'],
): Doubt | false {
  const silent = sources.filter(
    (source) => isSilent(source, atMs) && feeds(source, basis, offices),
  );
  if (silent.length === 0) return false;
  const heardMs = ({ heartbeatAt }: Source) => Date.parse(heartbeatAt);
  return doubt(
    'silent',
    silent.length === sources.filter(({ retiredAt }) => !retiredAt).length
      ? t('trust.feedDown', { age: ageLabel(Math.max(...silent.map(heardMs)), atMs) })
      : t('trust.silent', { names: namesLabel(silent.map(({ name }) => name)) }),
    ...silent.map((source) =>
      t('trust.lastHeard', { name: source.name, age: ageLabel(heardMs(source), atMs) }),
    ),
  );
}

/** Every reason not to rely on some figures, the gravest first. */
export function doubtsAbout(
  basis: Basis,
  { isOnline, heartbeats, offices, copyFromMs, nowMs }: Circumstances,
): Doubt[] {
  const { missing = [], stale = [], accounts = [] } = basis;
  const count = basis.heldEvents ?? accounts.reduce((sum, { heldEvents }) => sum + heldEvents, 0);
  const aged = isOnline ? 'old' : 'copy';
  return [
    copyFromMs !== null && doubt(aged, t(`trust.${aged}`, { age: ageLabel(copyFromMs, nowMs) })),
    heartbeats !== null && silenceOf(basis, heartbeats, offices),
    count > 0 && doubt('held', t('trust.held', { count })),
    missing.length > 0 && doubt('missing', t('trust.missing', { names: missing.join(', ') })),
    stale.length > 0 && doubt('stale', t('terms.stale', { names: namesLabel(stale) })),
  ].filter((found) => found !== false);
}
