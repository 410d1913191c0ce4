import { router } from 'expo-router';
import { z } from 'zod';
import { amountOf } from '@/domain/feed/amountOf';
import { unique } from '@/domain/lists';
import type { HeldEvent } from '@/domain/records/market';
import { requiredComment } from '@/domain/schemas/fields';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useHeldRetry } from '@/hooks/mutations/health';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { dotted, numberLabel } from '@/lib/labels/format';
import { goBack } from '../common/Screen';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { FormText } from '../forms/FormText';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';

export function HeldRow({ held }: { held: HeldEvent }) {
  const { id, source, seq, event, reason } = held;
  const account = useLiveRecord('accounts', held.accountId).data;
  const amount = amountOf(event);
  const size = amount ?? ('volume' in event ? event.volume : null);
  const { timeLabel } = useTimeLabels();
  const subject = dotted(
    account?.number ?? ('account' in event && (event.account ?? event.login)),
    event.kind === 'money' && t(`terms.entry.${event.type}`, { defaultValue: '' }),
    event.kind === 'charge' && t(`terms.charge.${event.category}`, { defaultValue: '' }),
    'symbol' in event && event.symbol,
    timeLabel(event.time),
  );
  return (
    <EntryRow
      icon="pause-circle"
      tone="warning"
      title={dotted(t(`controls.held.kind.${event.kind}`), `${source} #${seq}`)}
      lines={[t(`controls.held.reason.${reason}`), subject]}
      figure={size === null ? undefined : { value: size }}
      note={amount === null ? dotted(size && t('log.trade.volume')) : account?.currency}
      onPress={() => router.push(`/held-events/${id}`)}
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

const dismissalSchema = z.object({ comment: requiredComment });

function DismissForm({ held }: { held: HeldEvent }) {
  const form = useDeskForm({ schema: dismissalSchema, initial: { comment: '' } });
  const dismiss = useCommand('dismissHeldEvent');
  const announce = useAnnounce();
  const isHeld = held.state === 'held';
  // Under the feed's own field names, which is how the connector's author knows them.
  const fields = Object.entries(held.event).map(([label, value]) => ({
    label,
    value: String(value ?? ''),
  }));

  const submit = () =>
    form.submit(async ({ comment }) => {
      await dismiss({ id: held.id, comment });
      announce('success', t('controls.held.dismissed'));
      form.leave(goBack);
    });
  return (
    <FormScreen
      title={t('controls.held.title')}
      form={form}
      submit={{
        kind: 'danger',
        label: t('controls.held.dismiss'),
        disabled: !isHeld,
        onPress: submit,
      }}
    >
      <Notice
        text={isHeld ? t(`controls.held.reason.${held.reason}`) : t('controls.held.closed')}
      />
      <Facts facts={[{ label: 'source', value: held.source }, ...fields]} />
      <FormText
        control={form.control}
        name="comment"
        multiline
        label={t('terms.comment')}
        hint={t('controls.held.dismissHint')}
      />
    </FormScreen>
  );
}

export function HeldEventView({ id }: { id: string }) {
  return (
    <FormLoader title={t('controls.held.title')} reading={useLiveRecord('heldEvents', id)}>
      {(held) => <DismissForm held={held} />}
    </FormLoader>
  );
}
