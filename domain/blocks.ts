import { BLOCKS, type Account, type Block } from './records/directory';
import { fieldRefusal } from './refusal';

type Blocked = Pick<Account, 'blocks' | 'blockReason'>;

/** As an edit gives them: absent keeps, and null clears. */
interface AskedBlocks {
  blocks?: Block[] | null;
  blockReason?: string | null;
}

export const hasBlock = ({ blocks }: AskedBlocks, block: Block): boolean =>
  blocks?.includes(block) ?? false;

export const isTradingBlocked = (account: Pick<Account, 'blocks' | 'status'>): boolean =>
  account.status === 'disabled' || hasBlock(account, 'trading');

export const withBlock = (account: AskedBlocks, block: Block, isOn: boolean): Block[] =>
  BLOCKS.filter((one) => (one === block ? isOn : hasBlock(account, one)));

const hasMore = (one: AskedBlocks, than: AskedBlocks) =>
  BLOCKS.some((block) => hasBlock(one, block) && !hasBlock(than, block));

export const liftsBlock = (before: Blocked, asked: AskedBlocks): boolean =>
  asked.blocks !== undefined && hasMore(before, asked);

/** Only a block that came from the trading server can stand with no reason. */
const lacksBlockReason = (before: Blocked, after: Blocked): boolean =>
  !after.blockReason && hasMore(after, before.blockReason ? {} : before);

/** What an edit stores. An account that was never blocked stays without these fields. */
export function blocksAfter(before: Blocked, asked: AskedBlocks): Blocked {
  const { blocks: listed = before.blocks, blockReason = before.blockReason } = asked;
  const blocks = BLOCKS.filter((block) => listed?.includes(block));
  if (blocks.length === 0) return before.blocks ? { blocks, blockReason: null } : {};
  const after = { blocks, blockReason: blockReason || null };
  if (lacksBlockReason(before, after)) throw fieldRefusal('blockReason', 'required');
  return after;
}
