import type { OrderPreview } from '@/domain/calls/postings';
import { netMinor } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import type { MoneyTerms } from '@/domain/records/history';
import type { ValuedAccount } from '@/hooks/live/account';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { dotted, moneyLabel } from '@/lib/labels/format';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BeforeAfter } from './BeforeAfter';

interface Props {
  valued: ValuedAccount;
  terms: MoneyTerms;
  /** It would change nothing, so there is no "after". */
  isRefused: boolean;
}

export function OrderSummary({ valued: { account, accountState }, terms, isRefused }: Props) {
  const { change, comment, reference } = terms;
  const funds = change.creditMinor === 0 ? 'balance' : 'credit';
  return (
    <>
      <Column gap="xs">
        <Figure
          variant="amount"
          align="center"
          fit
          signed
          value={minorText(netMinor(change), account.currency)}
          unit={account.currency}
        />
        <Text variant="input" align="center">
          {account.clientName}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {dotted(
            accountLabel(account),
            t(`terms.accountType.${account.type}`),
            terms.bookOnly && t('posting.bookOnly'),
          )}
        </Text>
        {dotted(reference, comment) !== '' && (
          <Text variant="small" tone="muted" align="center" numberOfLines={3}>
            {dotted(reference, comment)}
          </Text>
        )}
      </Column>
      <BeforeAfter
        before={accountState}
        change={isRefused ? null : change}
        names={account.hasPositions ? [funds, 'equity', 'marginLevelPct'] : [funds, 'equity']}
      />
    </>
  );
}

interface ReceivingProps {
  valued: ValuedAccount;
  paidCurrency: string;
  received: OrderPreview['received'] | undefined;
}

/** The other account of a transfer. */
export function ReceivingSummary({
  valued: { account, accountState },
  paidCurrency,
  received,
}: ReceivingProps) {
  const { currency } = account;
  const amount = received && minorText(received.change.balanceMinor, currency);
  return (
    <Column gap="xs" testID="receiving">
      <Text variant="value">
        {dotted(
          t('posting.transfer.toAccount', { number: String(account.number) }),
          amount && moneyLabel(amount, currency, { signed: true }),
        )}
      </Text>
      <BeforeAfter before={accountState} change={received?.change ?? null} names={['balance']} />
      {received?.rate && (
        <Text variant="small" tone="muted">
          {t('posting.transfer.rateNow', {
            from: paidCurrency,
            rate: moneyLabel(received.rate, currency),
          })}
        </Text>
      )}
    </Column>
  );
}
