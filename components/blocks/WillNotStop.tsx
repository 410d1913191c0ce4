import { useTakesCommands } from '@/hooks/live/useTakesCommands';
import { t } from '@/i18n';
import { Notice } from '../ui/Notice';

/** For a form that is about to block trading on this server. */
export function WillNotStop({ source }: { source: string }) {
  if (useTakesCommands(source) !== false) return null;
  return <Notice text={t('serverLink.form.willNotStop', { source })} />;
}
