import { t } from '@/i18n';
import { namesLabel } from '@/lib/labels/format';
import { Notice } from '../ui/Notice';

interface Props {
  missing: readonly string[];
  stale?: readonly string[];
}

/** Names the prices and rates that some figures lack, or took from old quotes. */
export function Caveats({ missing, stale = [] }: Props) {
  return (
    <>
      {missing.length > 0 && <Notice text={t('terms.missing', { names: missing.join(', ') })} />}
      {stale.length > 0 && (
        <Notice icon="clock" text={t('terms.stale', { names: namesLabel(stale) })} />
      )}
    </>
  );
}
