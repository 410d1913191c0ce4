import type { AccountLedger } from '@/domain/records/directory';
import type { Entry } from '@/domain/records/journal';
import { unpackLegs } from '@/domain/records/legs';
import type { RosterLine } from '@/domain/records/rosters';

/** About 40 legs. An account with more is read itself, so that it does not swell its page. */
const MOST_LEG_CHARACTERS = 2000;

export function packLine({ accountId, type }: Entry, account: AccountLedger): string {
  const { lastSeq, balanceMinor, creditMinor, openPositions, leverage, legs, stays } = account;
  const groupId = type === 'left' ? '' : stays.at(-1)?.groupId;
  const head = [accountId, groupId, lastSeq, balanceMinor, creditMinor, openPositions, leverage];
  return head.join('\t') + (legs.length <= MOST_LEG_CHARACTERS ? legs : '');
}

export function unpackHead(number: string, line: string): Omit<RosterLine, 'legs'> {
  const [head = ''] = line.split('\n', 1);
  const [id = '', groupId = '', lastSeq, balance, credit, positions, leverage] = head.split('\t');
  return {
    id,
    number: Number(number),
    groupId,
    lastSeq: Number(lastSeq),
    balanceMinor: Number(balance),
    creditMinor: Number(credit),
    openPositions: Number(positions),
    leverage: leverage ? Number(leverage) : null,
  };
}

export const unpackLine = (number: string, line: string): RosterLine => ({
  ...unpackHead(number, line),
  legs: unpackLegs(line.replace(/^[^\n]*/, '')),
});

/** Its legs were too many for a line, and must be read from the account. */
export const lacksLegs = ({ openPositions, legs }: RosterLine): boolean =>
  openPositions > 0 && legs.length === 0;
