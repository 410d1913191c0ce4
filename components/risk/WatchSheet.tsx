import { router, type Href } from 'expo-router';
import type { WatchRow } from '@/domain/calls/risk';
import { decimal } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import { t } from '@/i18n';
import { asTyped } from '@/lib/forms/asTyped';
import { dotted, moneyLabel, namesLabel } from '@/lib/labels/format';
import type { LastCall } from '@/lib/risk/calls';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { CallLine } from './CallLine';
import { MarginPrices } from './MarginPrices';

interface Props {
  row: WatchRow;
  call: LastCall | undefined;
  onClose: () => void;
}

/** With the amount that ends the call, if one transaction can take it. */
function depositFormOf({ accountId: id, depositToEndCall: needed }: WatchRow): Href {
  const fits = needed !== null && decimal(needed).lte(LIMITS.postingAmount);
  const params = { id, type: 'deposit', ...(fits && { amount: asTyped(needed) }) };
  return { pathname: '/accounts/[id]/post', params };
}

/** What a dealer tells the client on the line. */
export function WatchSheet({ row, call, onClose }: Props) {
  const { accountId, currency, depositToEndCall, missing, heldEvents } = row;
  const leaveFor = (href: Href) => () => {
    onClose();
    router.navigate(href);
  };
  const unpriced = t('trust.missing', { names: namesLabel(missing) });
  return (
    <Sheet title={dotted(row.clientName, row.number)} onClose={onClose}>
      {call && <CallLine call={call} accountId={accountId} />}
      {missing.length > 0 && (
        <Notice
          text={row.state === 'unknown' ? unpriced : `${unpriced} ${t('risk.watch.byPricedPart')}`}
        />
      )}
      {heldEvents > 0 && <Notice text={t('status.held', { count: heldEvents })} />}
      <Facts
        facts={[
          { label: t('terms.figure.equity'), value: moneyLabel(row.equity, currency) },
          { label: t('terms.figure.usedMargin'), value: moneyLabel(row.usedMargin, currency) },
          {
            label: t('risk.watch.toEndCall', { level: row.marginCallPct }),
            value: depositToEndCall && moneyLabel(depositToEndCall, currency),
          },
        ]}
      />
      {row.openPositions > 0 && <MarginPrices accountId={accountId} />}
      <Button
        writes
        compact
        needs="edit-records"
        label={t('risk.call.title')}
        onPress={leaveFor(`/accounts/${accountId}/call`)}
      />
      <Row wrap justify="space-evenly">
        <Button
          kind="link"
          label={t('risk.watch.open')}
          onPress={leaveFor(`/accounts/${accountId}`)}
        />
        {row.status === 'active' && (
          <Button
            writes
            needs="post"
            kind="link"
            label={t('risk.watch.deposit')}
            onPress={leaveFor(depositFormOf(row))}
          />
        )}
      </Row>
    </Sheet>
  );
}
