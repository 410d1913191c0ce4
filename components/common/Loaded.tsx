import type { ReactNode } from 'react';
import type { Reading } from '@/hooks/queries/reading';
import { useIsOnline } from '@/hooks/device/useConnection';
import { t } from '@/i18n';
import { readFailureMessage } from '@/lib/labels/failures';
import { TrustLine } from '../trust/TrustLine';
import { EmptyState } from '../ui/EmptyState';
import { Reveal } from '../ui/Reveal';
import { Shimmer, type ShimmerShape } from '../ui/Shimmer';

interface Props<Data> {
  reading: Reading<Data>;
  shape?: ShimmerShape;
}

/** Why there is nothing to show yet. */
export function Unloaded({ reading: { error, refresh }, shape }: Props<unknown>) {
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.connection.noCopy')}
        body={t('common.connection.noCopyHint')}
      />
    );
  if (!error) return <Shimmer shape={shape} />;
  return (
    <EmptyState
      icon="alert-circle"
      title={t('common.loadFailed')}
      body={readFailureMessage(error)}
      action={refresh && { kind: 'outline', label: t('common.retry'), onPress: refresh }}
    />
  );
}

/** Draws a reading's data, or its state: loading, failed, offline or gone. */
export function Loaded<Data>({
  reading,
  shape = 'hero',
  children,
}: Props<Data> & { children: (data: NonNullable<Data>) => ReactNode }) {
  if (reading.data === undefined) return <Unloaded reading={reading} shape={shape} />;
  if (reading.data === null)
    return <EmptyState icon="slash" title={t('common.gone')} body={t('common.goneHint')} />;
  return (
    <Reveal>
      <TrustLine reading={reading} />
      {children(reading.data)}
    </Reveal>
  );
}
