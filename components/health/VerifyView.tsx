import { router } from 'expo-router';
import type { Difference, Verification } from '@/domain/calls/verify';
import { useVerification } from '@/hooks/mutations/health';
import { readingOf } from '@/hooks/queries/reading';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { readFailureMessage } from '@/lib/labels/failures';
import { dayLabel, dotted, numberLabel } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

function FindingRow(difference: Difference) {
  const { subject, figure, day, leg, onRoster, currency, stored, recomputed } = difference;
  const title =
    subject.kind === 'account'
      ? t('terms.accountNumber', { number: String(subject.number ?? subject.id) })
      : subject.kind === 'office'
        ? subject.officeCode
        : dotted(subject.officeCode, subject.name, t(`terms.accountType.${subject.accountType}`));
  return (
    <EntryRow
      icon="alert-circle"
      tone="down"
      title={title}
      lines={[
        dotted(
          t(`controls.verify.figure.${figure}`),
          day && dayLabel(day),
          leg && `${t(`terms.side.${leg.side}`)} ${leg.symbol}`,
          currency,
          onRoster && t('controls.verify.onRoster'),
        ),
        t('controls.verify.values', {
          stored: numberLabel(stored),
          recomputed: numberLabel(recomputed),
        }),
      ]}
      onPress={() => router.navigate(`/${subject.kind}s/${subject.id}`)}
    />
  );
}

function Verdict({ rows, unlisted, next, asOf }: Verification) {
  const { timeLabel } = useTimeLabels();
  if (next) return <Notice text={t('controls.verify.stopped')} />;
  if (rows.length === 0)
    return <Notice tone="up" text={t('controls.verify.clean', { time: timeLabel(asOf) })} />;
  return (
    <Notice tone="down" text={t('controls.verify.differs', { count: rows.length + unlisted })} />
  );
}

export function VerifyView() {
  const { start, stop, isBusy, error, progress } = useVerification();
  const { done = 0, total = 0 } = progress ?? {};
  const label = progress
    ? t('controls.verify.progress', { done: numberLabel(done), total: numberLabel(total) })
    : t('common.loading');
  const header = (
    <Column gap="md">
      <Text tone="muted">{t('controls.verify.about')}</Text>
      <Button
        writes
        disabled={isBusy}
        label={t('controls.verify.start')}
        onPress={() => start(false)}
      />
      <Button
        writes
        kind="outline"
        disabled={isBusy}
        label={t('controls.verify.fromStart')}
        onPress={() => start(true)}
      />
      {(isBusy || progress) && <ProgressBar label={label} done={done} total={total} />}
      {/* In a place of its own, where the second of two taps cannot land on it. */}
      {isBusy && <Button kind="outline" label={t('controls.verify.stop')} onPress={stop} />}
      {error && <Notice tone="down" text={readFailureMessage(error)} />}
      {progress && !isBusy && <Verdict {...progress} />}
    </Column>
  );
  return (
    <PushedScreen title={t('controls.verify.title')}>
      <ListBody
        reading={readingOf([...(progress?.rows ?? []).entries()])}
        header={header}
        keyOf={([index]) => String(index)}
        renderRow={([, finding]) => <FindingRow {...finding} />}
      />
    </PushedScreen>
  );
}
