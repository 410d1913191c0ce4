import { router } from 'expo-router';
import { useState } from 'react';
import { jobTotalsOf } from '@/domain/ledger/jobTotals';
import { ascending } from '@/domain/lists';
import type { Approval, MoneyRequest } from '@/domain/records/approvals';
import type { PostingType } from '@/domain/records/history';
import { useBatchDecision } from '@/hooks/imports/useBatchDecision';
import { useLiveList } from '@/hooks/live/useLive';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, minorLabel } from '@/lib/labels/format';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { JobTotals } from './JobTotals';
import { RefusalLines } from './RefusalLines';

type Waiting = Approval<MoneyRequest>;

/** More follow as these are decided. */
const MOST_SHOWN = 200;

const totalsOf = (requests: Waiting[]) =>
  jobTotalsOf(
    requests.map(({ request: { order, accountType, currency } }) => {
      return { figure: order.type as PostingType, accountType, currency, minor: order.amountMinor };
    }),
  );

function OtherPayers({ requests = [] }: { requests?: Waiting[] }) {
  const count = requests.filter(({ otherPayer }) => otherPayer).length;
  return count > 0 && <Notice text={t('imports.together.otherPayers', { count })} />;
}

function Asker({ request: { makerEmail, createdAt } }: { request: Waiting }) {
  const [staffName, { instantLabel }] = [useStaffName(), useTimeLabels()];
  return (
    <Facts
      facts={[
        { label: t('approvals.askedBy'), value: staffName(makerEmail) },
        { label: t('terms.time'), value: instantLabel(createdAt) },
      ]}
    />
  );
}

/** The waiting postings of one job. An administrator unticks any, and decides the rest together. */
export function BatchApprovalView({ id: jobId }: { id: string }) {
  const reading = useLiveList({
    from: 'approvals',
    where: { jobId, state: 'pending' },
    limit: MOST_SHOWN,
  });
  const [dealer, mayApprove] = [useDealer(), useMay('approve')];
  const { decide, refusals } = useBatchDecision();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  // It keeps the requests that were ticked when the sheet opened, so none slips in unseen.
  const [asked, setAsked] = useState<{ verb: 'approve' | 'decline'; of: Waiting[] } | null>(null);

  const waiting = (reading.data as Waiting[] | undefined)
    ?.slice()
    .sort((a, b) => ascending(a.createdAt, b.createdAt));
  const ticked = waiting?.filter(({ id }) => !unticked[id]) ?? [];
  const mayDecide = mayApprove && Boolean(waiting?.some(({ makerId }) => makerId !== dealer.id));

  const row = ({
    id,
    otherPayer,
    request: { order, accountNumber, clientName, currency },
  }: Waiting) => (
    <Card shape="row">
      <CheckRow
        label={dotted(t(`terms.entry.${order.type}`), minorLabel(order.amountMinor, currency))}
        detail={dotted(accountNumber, clientName, order.reference, order.comment)}
        checked={!unticked[id]}
        disabled={!mayDecide}
        onPress={() => setUnticked({ ...unticked, [id]: !unticked[id] })}
      />
      {otherPayer && (
        <Text variant="caption" tone="warning">
          {t('approvals.otherPayer', { payer: otherPayer })}
        </Text>
      )}
      {refusals[id] && (
        <>
          <RefusalLines refusal={refusals[id].details} />
          <Button
            kind="link"
            label={t('imports.together.alone')}
            onPress={() => router.navigate(`/approvals/${id}`)}
          />
        </>
      )}
    </Card>
  );
  const buttons = (['approve', 'decline'] as const).map((verb) => (
    <Button
      key={verb}
      writes
      kind={verb === 'approve' ? 'primary' : 'link'}
      label={t(`imports.together.${verb}`, { count: ticked.length })}
      disabled={ticked.length === 0}
      onPress={() => setAsked({ verb, of: ticked })}
    />
  ));

  async function confirm({ verb, of }: NonNullable<typeof asked>) {
    await decide(
      of.map(({ id }) => id),
      verb === 'approve',
    );
    setAsked(null);
  }

  return (
    <PushedScreen title={t('imports.together.title')}>
      <ListBody
        reading={{ ...reading, data: waiting }}
        keyOf={({ id }) => id}
        renderRow={row}
        empty={{
          icon: 'check-circle',
          title: t('imports.together.none'),
          body: t('imports.together.noneHint'),
        }}
        header={
          <>
            <JobTotals totals={totalsOf(ticked)} />
            {waiting?.[0] && <Asker request={waiting[0]} />}
            <OtherPayers requests={waiting} />
            {mayDecide && buttons}
          </>
        }
      />
      {asked && (
        <ConfirmSheet
          title={t(`imports.together.${asked.verb}`, { count: asked.of.length })}
          body={asked.verb === 'approve' ? t('imports.together.body') : undefined}
          confirm={{ label: t('imports.confirm'), onPress: () => confirm(asked) }}
          onClose={() => setAsked(null)}
        >
          <JobTotals totals={totalsOf(asked.of)} />
          <OtherPayers requests={asked.of} />
        </ConfirmSheet>
      )}
    </PushedScreen>
  );
}
