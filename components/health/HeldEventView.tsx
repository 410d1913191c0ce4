import { useState } from 'react';
import { z } from 'zod';
import { roundingsOf } from '@/domain/feed/figures';
import type { HeldEvent } from '@/domain/records/market';
import { requiredComment } from '@/domain/schemas/fields';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { useCommand } from '@/hooks/mutations/useCommand';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { moneyLabel, numberLabel } from '@/lib/labels/format';
import { holdLabel } from '@/lib/labels/health';
import { goBack } from '../common/Screen';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { FormText } from '../forms/FormText';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';

function Rounding({ held, onApplied }: { held: HeldEvent; onApplied: () => void }) {
  const currency = useLiveRecord('accounts', held.accountId).data?.currency;
  const send = useCommand('roundHeldEvent');
  const announce = useAnnounce();
  const { run, isBusy, error } = useAttempt();
  const roundings = currency ? roundingsOf(held.event, currency) : [];
  if (!currency || roundings.length === 0) return null;

  async function round() {
    const { isApplied } = await send({ id: held.id });
    if (!isApplied) return announce('waiting', t('controls.held.roundedButHeld'));
    announce('success', t('controls.held.rounded'));
    onApplied();
  }
  return (
    <>
      <Facts
        facts={roundings.map(({ name, sent, value }) => ({
          label: name,
          value: `${numberLabel(sent)} → ${moneyLabel(value, currency)}`,
        }))}
      />
      {error && <Notice tone="down" text={writeFailureMessage(error)} />}
      <Button writes busy={isBusy} label={t('controls.held.round')} onPress={() => run(round)} />
    </>
  );
}

const dismissalSchema = z.object({ comment: requiredComment });

function HeldForm({ held }: { held: HeldEvent }) {
  const form = useDeskForm({ schema: dismissalSchema, initial: { comment: '' } });
  const dismiss = useCommand('dismissHeldEvent');
  const announce = useAnnounce();
  const [keepOpen, setKeepOpen] = useState(false);
  const isHeld = held.state === 'held';
  const isClose = held.event.kind === 'close';
  // Under the feed's own field names, which is how the connector's author knows them.
  const fields = Object.entries({
    ...held.event,
    ...('opening' in held.event && held.event.opening),
  }).map(([label, value]) => ({
    label,
    value: typeof value !== 'object' && String(value),
  }));

  const submit = () =>
    form.submit(async ({ comment }) => {
      await dismiss({ id: held.id, comment, keepOpen });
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
      <Notice text={isHeld ? holdLabel(held) : t('controls.held.closed')} />
      {isHeld && <Rounding held={held} onApplied={() => form.leave(goBack)} />}
      <Facts facts={[{ label: 'source', value: held.source }, ...fields]} />
      {isHeld && (
        <FormText
          control={form.control}
          name="comment"
          multiline
          label={t('terms.comment')}
          hint={t(`controls.held.${isClose && !keepOpen ? 'dismissCloseHint' : 'dismissHint'}`)}
        />
      )}
      {isHeld && isClose && (
        <CheckRow
          label={t('controls.held.keepOpen')}
          detail={t('controls.held.keepOpenHint')}
          checked={keepOpen}
          onPress={() => setKeepOpen(!keepOpen)}
        />
      )}
    </FormScreen>
  );
}

export function HeldEventView({ id }: { id: string }) {
  return (
    <FormLoader title={t('controls.held.title')} reading={useLiveRecord('heldEvents', id)}>
      {(held) => <HeldForm held={held} />}
    </FormLoader>
  );
}
