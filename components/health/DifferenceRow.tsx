import { router } from 'expo-router';
import { addFunds, subtractFunds } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import type { Account, Funds, Mismatch } from '@/domain/records/directory';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, minorLabel, numberLabel } from '@/lib/labels/format';
import { mismatchLabel } from '@/lib/labels/health';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const PARTS = ['balance', 'credit'] as const;

interface PartProps {
  account: Account;
  difference: Funds;
  part: (typeof PARTS)[number];
}

function FundsDifference({ account, difference, part }: PartProps) {
  const { id, currency, undelivered } = account;
  const field = `${part}Minor` as const;
  const sides = {
    theirs: addFunds(subtractFunds(account, undelivered), difference),
    ours: account,
    unsent: undelivered,
  };

  function settle() {
    const minor = difference[field];
    const type = part === 'balance' ? 'adjustment' : minor > 0 ? 'credit_in' : 'credit_out';
    const amount = minorText(part === 'balance' ? minor : Math.abs(minor), currency);
    router.navigate(`/accounts/${id}/post?type=${type}&settles=true&amount=${amount}`);
  }

  return (
    <>
      <Facts
        facts={(['theirs', 'ours', 'unsent'] as const).map((side) => ({
          label: t(`posting.difference.${part}.${side}`),
          value: minorLabel(sides[side][field], currency),
        }))}
      />
      {account.heldEvents === 0 && (
        <Button
          writes
          compact
          kind="outline"
          label={t(`posting.difference.${part}.settle`)}
          onPress={settle}
        />
      )}
    </>
  );
}

const sidesLabel = ({ theirs, ours }: { theirs: string; ours: string }) =>
  t('controls.health.sides', { theirs: numberLabel(theirs), ours: numberLabel(ours) });

function TradeDifferences({ mismatch: { margin, positions } }: { mismatch: Mismatch }) {
  const lots = (positions?.first ?? []).map((sides) => ({
    label: t('log.ticket', { ticket: sides.ticket }),
    value: sidesLabel(sides),
  }));
  const ofMargin = { label: t('terms.figure.usedMargin'), value: margin && sidesLabel(margin) };
  return <Facts facts={[ofMargin, ...lots]} />;
}

export function DifferenceRow({ account }: { account: Account }) {
  const { timeLabel } = useTimeLabels();
  const { id, number, clientName, currency, mismatch } = account;
  if (!mismatch) return null;
  return (
    <EntryRow
      icon="git-pull-request"
      tone="warning"
      title={dotted(number, clientName)}
      lines={[dotted(mismatch.source, timeLabel(mismatch.comparedAt))]}
    >
      <Text variant="small" tone="muted">
        {t('controls.health.theirsLessOurs', { difference: mismatchLabel(mismatch, currency) })}
      </Text>
      {PARTS.filter((part) => mismatch[`${part}Minor`] !== 0).map((part) => (
        <FundsDifference key={part} account={account} difference={mismatch} part={part} />
      ))}
      {(mismatch.positions ?? mismatch.margin) && <TradeDifferences mismatch={mismatch} />}
      {account.heldEvents > 0 && (
        <Notice
          text={t('problems.refusal.events-held')}
          onPress={() => router.navigate('/health/held')}
        />
      )}
      <Button
        kind="link"
        label={t('terms.account')}
        onPress={() => router.navigate(`/accounts/${id}`)}
      />
    </EntryRow>
  );
}
