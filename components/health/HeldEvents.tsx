import { router } from 'expo-router';
import { amountOf } from '@/domain/feed/amountOf';
import { unique } from '@/domain/lists';
import type { HeldEvent } from '@/domain/records/market';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useHeldRetry } from '@/hooks/mutations/health';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { dotted, numberLabel } from '@/lib/labels/format';
import { holdLabel } from '@/lib/labels/health';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Notice } from '../ui/Notice';

export function HeldRow({ held }: { held: HeldEvent }) {
  const { id, source, seq, event } = held;
  const account = useLiveRecord('accounts', held.accountId).data;
  const amount = amountOf(event);
  const size = amount ?? ('volume' in event ? event.volume : null);
  const { timeLabel } = useTimeLabels();
  const subject = dotted(
    account?.number ?? ('account' in event && (event.account ?? event.login)),
    event.kind === 'money' && t(`terms.entry.${event.type}`, { defaultValue: '' }),
    event.kind === 'charge' && t(`terms.charge.${event.category}`, { defaultValue: '' }),
    event.kind === 'account' && dotted(!account && event.login, event.group),
    'symbol' in event && event.symbol,
    timeLabel(event.time),
  );
  return (
    <EntryRow
      icon="pause-circle"
      tone="warning"
      title={dotted(t(`controls.held.kind.${event.kind}`), `${source} #${seq}`)}
      lines={[holdLabel(held), subject]}
      figure={size === null ? undefined : { value: size }}
      note={amount === null ? dotted(size && t('log.trade.volume')) : account?.currency}
      onPress={() => router.navigate(`/held-events/${id}`)}
    />
  );
}

export function RetryButtons({ held }: { held: HeldEvent[] }) {
  const retry = useHeldRetry();
  const announce = useAnnounce();
  const { run, isBusy, error } = useAttempt();

  async function retrySource(source: string) {
    const { applied, stillHeld } = await retry(source);
    announce(
      stillHeld > 0 ? 'waiting' : 'success',
      t('controls.held.retried', {
        applied: numberLabel(applied),
        stillHeld: numberLabel(stillHeld),
      }),
    );
  }
  return (
    <>
      {unique(held.map(({ source }) => source)).map((source) => (
        <Button
          key={source}
          writes
          compact
          busy={isBusy}
          label={t('controls.held.retry', { source })}
          onPress={() => run(() => retrySource(source))}
        />
      ))}
      {error && <Notice tone="down" text={writeFailureMessage(error)} />}
    </>
  );
}
