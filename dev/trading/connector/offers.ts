import { decimal } from '@/domain/decimal';
import type { OfferedCommand, OfferedPosting } from '@/domain/schemas/feed';
import type { TradingServer } from '../server/TradingServer';
import { markOf } from './marks';

// Nothing here answers Offdesk. Each request leaves a marked row, which becomes the `ack` in its turn.

/** One that was refused is judged afresh. */
const isApplied = ({ history }: TradingServer, mark: string) =>
  history.some((row) => (row.kind === 'money' || row.kind === 'account') && row.comment === mark);

export function applyPosting(server: TradingServer, posting: OfferedPosting, atMs: number): void {
  const { id, login = '', balanceChange, creditChange } = posting;
  const comment = markOf(id);
  if (isApplied(server, comment)) return;
  const type = decimal(creditChange).eq(0) ? 'balance' : 'credit';
  const amount = type === 'balance' ? balanceChange : creditChange;
  server.moveMoney(login, { type, amount, comment }, atMs);
}

export function applyCommand(server: TradingServer, command: OfferedCommand, atMs: number): void {
  const { id, kind, login = '', account: _number, ...terms } = command;
  const comment = markOf(id);
  if (isApplied(server, comment)) return;
  server.saveAccount(kind === 'create-account' ? null : login, terms, comment, atMs);
}
