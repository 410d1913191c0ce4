import { hasBlock, isTradingBlocked } from '@/domain/blocks';
import type { Account } from '@/domain/records/directory';
import { linkOf } from '@/domain/serverLink';
import { useTakesCommands } from '@/hooks/live/useTakesCommands';
import { t } from '@/i18n';
import { Notice } from '../ui/Notice';

/** Trading is said to have stopped only once its server has said so. */
function tradingStateOf(account: Account, takesCommands: boolean | undefined) {
  const isBlocked = isTradingBlocked(account);
  if (linkOf(account).tradingStopped) return isBlocked ? 'stopped' : 'stillStopped';
  if (account.source === null) return hasBlock(account, 'trading') ? 'noServer' : null;
  if (!isBlocked) return null;
  return takesCommands === false ? 'untold' : 'unconfirmed';
}

export function BlockNotices({ account }: { account: Account }) {
  const { source, blockReason: reason } = account;
  const trading = tradingStateOf(account, useTakesCommands(source));
  const sentences = [
    trading && t(`serverLink.trading.${trading}`, { source: source ?? '' }),
    hasBlock(account, 'withdrawals') && t('problems.refusal.withdrawals-blocked'),
    reason && t('serverLink.blocks.because', { reason }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  const mayBeTrading = trading === 'untold' || trading === 'unconfirmed';
  return (
    <Notice icon="slash" tone={mayBeTrading ? 'down' : 'warning'} text={sentences.join(' ')} />
  );
}
