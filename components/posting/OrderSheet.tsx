import { useRef, useState } from 'react';
import { decideOrder } from '@/domain/ledger/decide';
import { addFunds, netMinor } from '@/domain/ledger/funds';
import type { OrderTerms } from '@/domain/ledger/orders';
import { unique } from '@/domain/lists';
import { minorText } from '@/domain/money';
import { attempt, Refusal, type Risk } from '@/domain/refusal';
import type { ValuedAccount } from '@/hooks/live/account';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { CheckRow } from '../ui/CheckRow';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BeforeAfter } from './BeforeAfter';

interface Props {
  valued: ValuedAccount;
  terms: OrderTerms;
  onConfirm: (acknowledgeRisk: boolean) => Promise<void>;
  onClose: () => void;
}

/** The last look before money moves: for a posting, a reversal and an approval alike. */
export function OrderSheet({ valued, terms, onConfirm, onClose }: Props) {
  // Once sent, the booking itself arrives by the listener, and must not be previewed a second time.
  const [sentFrom, setSentFrom] = useState<ValuedAccount | null>(null);
  const { account, accountState } = sentFrom ?? valued;
  const [serverRisks, setServerRisks] = useState<Risk[]>([]);
  const [accepted, setAccepted] = useState<Risk[]>([]);
  const isDone = useRef(false);

  const decision = attempt(() => decideOrder(accountState, terms));
  const risks = unique([...(decision instanceof Refusal ? [] : decision.risks), ...serverRisks]);
  const isAcknowledged = risks.every((risk) => accepted.includes(risk));
  const { change } = terms;

  async function confirm() {
    if (isDone.current) return;
    isDone.current = true;
    setSentFrom(valued);
    await onConfirm(risks.length > 0).catch((error: unknown) => {
      isDone.current = false;
      setSentFrom(null);
      if (error instanceof Refusal) setServerRisks(error.details.risks ?? []);
      throw error;
    });
  }

  return (
    <ConfirmSheet
      title={t('posting.confirmTitle', { type: t(`terms.entry.${terms.type}`) })}
      confirm={{ label: t('posting.confirm'), disabled: !isAcknowledged, onPress: confirm }}
      onClose={onClose}
    >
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
        {terms.comment !== '' && (
          <Text variant="small" tone="muted" align="center" numberOfLines={3}>
            {terms.comment}
          </Text>
        )}
      </Column>
      <BeforeAfter
        before={accountState}
        change={change}
        names={[change.creditMinor === 0 ? 'balance' : 'credit', 'equity', 'marginLevelPct']}
      />
      {change.balanceMinor < 0 && addFunds(accountState, change).balanceMinor < 0 && (
        <Notice text={t('posting.belowZero')} />
      )}
      {risks.map((risk) => (
        <Notice key={risk} tone="down" text={t(`problems.risk.${risk}`)} />
      ))}
      {risks.length > 0 && (
        <CheckRow
          label={t('posting.acknowledge')}
          checked={isAcknowledged}
          onPress={() => setAccepted(isAcknowledged ? [] : risks)}
        />
      )}
    </ConfirmSheet>
  );
}
